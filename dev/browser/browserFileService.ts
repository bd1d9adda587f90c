import type { FileService } from '../../app/types/services';

async function downloadFile(fileName: string, mimeType: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** A download stands in for the share sheet, and a file input for the file picker. */
export const browserFileService: FileService = {
  shareText: (text) => downloadFile('shared.txt', 'text/plain', text),
  shareFile: ({ fileName, mimeType, text }) => downloadFile(fileName, mimeType, text),
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
  deleteSharedFiles: async () => {},
};
