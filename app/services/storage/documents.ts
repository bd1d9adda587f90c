import * as v from 'valibot';
import { parseJson } from '../../domain/json';
import type { Store } from '../../types/services';
import {
  EMPTY_USER_DATA,
  RECORD_SCHEMAS,
  settingsSchema,
  type CollectionName,
  type UserData,
} from '../../types/userData';
import { splitIntoChunks } from './chunks';
import { getChunkKey, getQuarantineKey } from './keys';
import { getChunkKeys, type Revision } from './manifest';

/**
 * - `unreadable`: the store failed to read the document. Writes are refused until a read succeeds.
 * - `damaged`: a chunk is missing, the JSON is malformed or a record is invalid. Valid records load.
 */
export type DocumentFault = 'unreadable' | 'damaged';

type DocumentValue = UserData[CollectionName];

interface LoadedDocument {
  value: DocumentValue;
  fault?: DocumentFault;
}

export function validateDocument(collectionName: CollectionName, document: unknown): LoadedDocument {
  const damagedDocument: LoadedDocument = { value: EMPTY_USER_DATA[collectionName], fault: 'damaged' };
  if (collectionName === 'settings') {
    const result = v.safeParse(settingsSchema, document);
    return result.success ? { value: result.output } : damagedDocument;
  }
  if (!Array.isArray(document)) return damagedDocument;

  const schema: v.GenericSchema = RECORD_SCHEMAS[collectionName];
  const records = document.flatMap((record) => {
    const result = v.safeParse(schema, record);
    return result.success ? [result.output] : [];
  }) as DocumentValue & unknown[];
  return records.length === document.length ? { value: records } : { value: records, fault: 'damaged' };
}

/** Throws if `value` holds a record that the next load would drop. Records of `storedValue` are not checked again. */
export function assertValidDocument(
  collectionName: CollectionName,
  value: DocumentValue,
  storedValue: DocumentValue,
): void {
  const storedRecords = new Set<unknown>(Array.isArray(storedValue) ? storedValue : []);
  const changedPart = Array.isArray(value) ? value.filter((record) => !storedRecords.has(record)) : value;
  if (validateDocument(collectionName, changedPart).fault) {
    throw new Error(`Write refused: collection "${collectionName}" has an invalid record`);
  }
}

export async function readDocument(
  store: Store,
  collectionName: CollectionName,
  revision: Revision | undefined,
): Promise<LoadedDocument> {
  const emptyValue = EMPTY_USER_DATA[collectionName];
  if (!revision) return { value: emptyValue };

  let chunks: (string | null)[];
  try {
    chunks = await Promise.all(getChunkKeys(collectionName, revision).map((key) => store.get(key)));
  } catch {
    return { value: emptyValue, fault: 'unreadable' };
  }
  if (chunks.includes(null)) return { value: emptyValue, fault: 'damaged' };
  return validateDocument(collectionName, parseJson(chunks.join('')));
}

/** Writes new chunks only. They become the collection once the manifest refers to the returned revision. */
export async function writeDocument(
  store: Store,
  collectionName: CollectionName,
  revisionId: string,
  value: DocumentValue,
): Promise<Revision> {
  const chunks = splitIntoChunks(JSON.stringify(value));
  for (const [chunkIndex, chunk] of chunks.entries()) {
    await store.set(getChunkKey(collectionName, revisionId, chunkIndex), chunk);
  }
  return { revisionId, chunkCount: chunks.length };
}

export async function quarantineDocument(
  store: Store,
  collectionName: CollectionName,
  revision: Revision | undefined,
): Promise<void> {
  for (const chunkKey of getChunkKeys(collectionName, revision)) {
    const chunk = await store.get(chunkKey);
    if (chunk !== null) await store.set(getQuarantineKey(chunkKey), chunk);
  }
}
