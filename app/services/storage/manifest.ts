import * as v from 'valibot';
import { parseJson } from '../../domain/json';
import type { Store } from '../../types/services';
import { COLLECTION_NAMES, type CollectionName } from '../../types/userData';
import { getChunkKey, MANIFEST_KEY } from './keys';

const FORMAT_VERSION = 1;

const versionSchema = v.object({ formatVersion: v.number() });
const revisionSchema = v.object({
  revisionId: v.string(),
  chunkCount: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(10_000)),
});
const manifestSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  collections: v.record(v.picklist(COLLECTION_NAMES), revisionSchema),
});

export type Revision = v.InferOutput<typeof revisionSchema>;
export type Revisions = Partial<Record<CollectionName, Revision>>;
export type ManifestFault = 'unreadable' | 'newerFormat';

export async function readManifest(
  store: Store,
): Promise<{ revisions: Revisions } | { fault: ManifestFault }> {
  let text: string | null;
  try {
    text = await store.get(MANIFEST_KEY);
  } catch {
    return { fault: 'unreadable' };
  }
  if (text === null) return { revisions: {} };

  const manifest = parseJson(text);
  if (v.is(versionSchema, manifest) && manifest.formatVersion > FORMAT_VERSION)
    return { fault: 'newerFormat' };
  return v.is(manifestSchema, manifest) ? { revisions: manifest.collections } : { fault: 'unreadable' };
}

/** This one write commits a change. It must stay within 1,024 characters to be atomic on iOS. */
export function writeManifest(store: Store, revisions: Revisions): Promise<void> {
  return store.set(MANIFEST_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, collections: revisions }));
}

export function getChunkKeys(collectionName: CollectionName, revision: Revision | undefined): string[] {
  if (!revision) return [];
  return Array.from({ length: revision.chunkCount }, (_, chunkIndex) =>
    getChunkKey(collectionName, revision.revisionId, chunkIndex),
  );
}
