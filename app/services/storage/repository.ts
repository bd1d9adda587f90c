import type { Store } from '../../types/services';
import {
  COLLECTION_NAMES,
  EMPTY_USER_DATA,
  type CollectionName,
  type UserData,
  type UserDataChange,
} from '../../types/userData';
import {
  assertValidDocument,
  quarantineDocument,
  readDocument,
  writeDocument,
  type DocumentFault,
} from './documents';
import { DraftStore } from './draftStore';
import { isChunkKey, MANIFEST_KEY } from './keys';
import { getChunkKeys, readManifest, writeManifest, type ManifestFault, type Revisions } from './manifest';
import { createTaskQueue } from './taskQueue';

type DocumentFaults = Partial<Record<CollectionName, DocumentFault>>;

export interface RepositorySnapshot {
  isLoaded: boolean;
  data: UserData;
  /** Blocks every write while it is set. */
  manifestFault: ManifestFault | null;
  documentFaults: DocumentFaults;
}

const EMPTY_SNAPSHOT: RepositorySnapshot = {
  isLoaded: true,
  data: EMPTY_USER_DATA,
  manifestFault: null,
  documentFaults: {},
};

function hasSameRecords(left: unknown, right: unknown): boolean {
  if (!Array.isArray(left) || !Array.isArray(right)) return left === right;
  return left.length === right.length && left.every((record, index) => record === right[index]);
}

/** Keeps the identity of `faults` when none is omitted, so that an ordinary save re-renders no notice. */
function omitFaults(faults: DocumentFaults, collectionNames: CollectionName[]): DocumentFaults {
  if (!collectionNames.some((name) => faults[name])) return faults;
  const remainingFaults = { ...faults };
  collectionNames.forEach((name) => delete remainingFaults[name]);
  return remainingFaults;
}

/** Holds the user's data in memory and commits each change atomically. docs/storage.md describes the format. */
export class Repository {
  readonly drafts: DraftStore;
  private readonly enqueueTask = createTaskQueue();
  private readonly listeners = new Set<() => void>();
  private snapshot: RepositorySnapshot = { ...EMPTY_SNAPSHOT, isLoaded: false };
  private revisions: Revisions = {};

  constructor(
    private readonly store: Store,
    private readonly createId: () => string,
  ) {
    this.drafts = new DraftStore(store, this.enqueueTask);
  }

  readonly getSnapshot = (): RepositorySnapshot => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads everything from the store, at launch or on Retry. It reports faults in the snapshot and never rejects. */
  load(): Promise<void> {
    return this.enqueueTask(() => this.readAll());
  }

  /** Applies `createChange` to the latest data and commits the result. On rejection nothing is published. */
  update(createChange: (data: UserData) => UserDataChange): Promise<void> {
    return this.enqueueTask(async () => {
      if (!this.snapshot.isLoaded) await this.readAll();
      await this.commitChange(createChange(this.snapshot.data));
    });
  }

  /** Quarantines each damaged document and replaces it with the records that did load. */
  replaceDamagedDocuments(): Promise<void> {
    return this.update((data) => {
      const damagedNames = COLLECTION_NAMES.filter(
        (name) => this.snapshot.documentFaults[name] === 'damaged',
      );
      return Object.fromEntries(damagedNames.map((name) => [name, data[name]]));
    });
  }

  deleteAll(): Promise<void> {
    return this.enqueueTask(async () => {
      // clearAll is not atomic on iOS. Removing the manifest first commits the deletion in one write.
      await this.store.remove(MANIFEST_KEY);
      this.revisions = {};
      this.drafts.clearMemory();
      this.publish(EMPTY_SNAPSHOT);
      await this.store.clearAll();
    });
  }

  private async readAll(): Promise<void> {
    const manifest = await readManifest(this.store);
    if ('fault' in manifest) {
      this.publish({ ...EMPTY_SNAPSHOT, manifestFault: manifest.fault });
      return;
    }
    this.revisions = manifest.revisions;

    const data = { ...EMPTY_USER_DATA };
    const documentFaults: DocumentFaults = {};
    await Promise.all(
      COLLECTION_NAMES.map(async (name) => {
        const { value, fault } = await readDocument(this.store, name, this.revisions[name]);
        Object.assign(data, { [name]: value });
        if (fault) documentFaults[name] = fault;
      }),
    );
    const storeKeys = await this.store.listKeys().catch(() => []);
    await this.drafts.load(storeKeys);
    this.publish({ ...EMPTY_SNAPSHOT, data, documentFaults });

    const referencedKeys = new Set(
      COLLECTION_NAMES.flatMap((name) => getChunkKeys(name, this.revisions[name])),
    );
    await this.removeChunks(storeKeys.filter((key) => isChunkKey(key) && !referencedKeys.has(key)));
  }

  private async commitChange(change: UserDataChange): Promise<void> {
    const { data, manifestFault, documentFaults } = this.snapshot;
    const requestedNames = COLLECTION_NAMES.filter((name) => change[name] !== undefined);
    if (manifestFault) throw new Error(`Write refused: manifestFault is "${manifestFault}"`);
    const unreadableName = requestedNames.find((name) => documentFaults[name] === 'unreadable');
    if (unreadableName) throw new Error(`Write refused: collection "${unreadableName}" is unreadable`);

    const changedNames = requestedNames.filter(
      (name) => documentFaults[name] === 'damaged' || !hasSameRecords(change[name], data[name]),
    );
    if (changedNames.length === 0) return;

    const nextData: UserData = {
      ...data,
      ...Object.fromEntries(changedNames.map((name) => [name, change[name]])),
    };
    changedNames.forEach((name) => assertValidDocument(name, nextData[name], data[name]));

    const nextRevisions = { ...this.revisions };
    const newChunkKeys: string[] = [];
    try {
      for (const name of changedNames) {
        if (documentFaults[name] === 'damaged')
          await quarantineDocument(this.store, name, this.revisions[name]);
        nextRevisions[name] = await writeDocument(this.store, name, this.createId(), nextData[name]);
        newChunkKeys.push(...getChunkKeys(name, nextRevisions[name]));
      }
    } catch (error) {
      await this.removeChunks(newChunkKeys);
      throw error;
    }
    // A manifest write that rejects may still have persisted, so its chunks stay until the next load.
    await writeManifest(this.store, nextRevisions);

    const replacedKeys = changedNames.flatMap((name) => getChunkKeys(name, this.revisions[name]));
    this.revisions = nextRevisions;
    this.publish({
      ...this.snapshot,
      data: nextData,
      documentFaults: omitFaults(documentFaults, changedNames),
    });
    await this.removeChunks(replacedKeys);
  }

  /** A chunk that cannot be removed is unreferenced, and the next load removes it. */
  private async removeChunks(chunkKeys: string[]): Promise<void> {
    await Promise.allSettled(chunkKeys.map((key) => this.store.remove(key)));
  }

  private publish(snapshot: RepositorySnapshot): void {
    this.snapshot = snapshot;
    this.listeners.forEach((listener) => listener());
  }
}
