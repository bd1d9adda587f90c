import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { FileService } from '../../types/services';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

export const fileService: FileService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, uti, text }) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: uti });
  },

  async pickFile() {
    // No MIME filter: a renamed backup must stay selectable.
    const { canceled, result: file } = await File.pickFileAsync();
    return canceled ? null : { byteCount: file.size, readText: () => file.text() };
  },

  async deleteSharedFiles() {
    const exportDirectory = getExportDirectory();
    if (exportDirectory.exists) exportDirectory.delete();
  },
};
