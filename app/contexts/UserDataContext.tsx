import { createContext, useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { Repository, type RepositorySnapshot } from '../services/storage/repository';
import type { UserData } from '../types/userData';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const RepositoryContext = createContext<Repository | null>(null);

export function UserDataProvider({ children }: PropsWithChildren) {
  const { store, createId } = useServices();
  const [repository] = useState(() => new Repository(store, createId));
  useEffect(() => {
    void repository.load();
  }, [repository]);
  return <RepositoryContext value={repository}>{children}</RepositoryContext>;
}

export function useRepository(): Repository {
  return useRequiredContext(RepositoryContext, 'RepositoryContext');
}

/** `select` must return a primitive or an object that already exists in the snapshot, never a new one. */
export function useRepositorySnapshot<Value>(select: (snapshot: RepositorySnapshot) => Value): Value {
  const repository = useRepository();
  return useSyncExternalStore(repository.subscribe, () => select(repository.getSnapshot()));
}

/** Re-renders only when the selected value changes. `select` has the same rule as in useRepositorySnapshot. */
export function useUserData<Value>(select: (data: UserData) => Value): Value {
  return useRepositorySnapshot((snapshot) => select(snapshot.data));
}
