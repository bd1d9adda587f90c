import { sliceAtCodePoint } from '../../domain/text';

/** In UTF-16 code units. Android cannot read back a value of more than about 2 MB. */
const MAX_CHUNK_LENGTH = 200_000;

export function splitIntoChunks(text: string, maxChunkLength = MAX_CHUNK_LENGTH): string[] {
  const chunks: string[] = [];
  let offset = 0;
  while (offset < text.length) {
    const chunk = sliceAtCodePoint(text.slice(offset, offset + maxChunkLength + 1), maxChunkLength);
    chunks.push(chunk);
    offset += chunk.length;
  }
  return chunks;
}
