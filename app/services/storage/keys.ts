import { COLLECTION_NAMES, type CollectionName } from '../../types/userData';

export const MANIFEST_KEY = 'moodway:manifest';
export const DRAFT_KEY_PREFIX = 'moodway:draft:';

export function getChunkKey(collectionName: CollectionName, revisionId: string, chunkIndex: number): string {
  return `moodway:${collectionName}:${revisionId}:${chunkIndex}`;
}

export function getQuarantineKey(chunkKey: string): string {
  return chunkKey.replace('moodway:', 'moodway:quarantine:');
}

export function isChunkKey(key: string): boolean {
  return COLLECTION_NAMES.some((collectionName) => key.startsWith(`moodway:${collectionName}:`));
}
