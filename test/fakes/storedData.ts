import { Repository } from '../../app/services/storage/repository';
import { FakeStore } from './FakeStore';
import { createId, createUserData } from './records';

export async function createStoreWithData(collections) {
  const store = new FakeStore();
  await new Repository(store, createId).update(() => createUserData(collections));
  return store;
}

export async function loadRepository(store) {
  const repository = new Repository(store, createId);
  await repository.load();
  return repository;
}

/** Returns what a restart would load. It reads a copy, so `store` is left as it is. */
export async function readStoredData(store) {
  return (await loadRepository(new FakeStore(store.values))).getSnapshot().data;
}

export function findChunkKey(store, collectionName) {
  return [...store.values.keys()].find((key) => key.startsWith(`moodway:${collectionName}:`));
}
