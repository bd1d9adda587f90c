import { useTranslation } from 'react-i18next';
import { useShowToast } from '../contexts/ToastContext';
import { useRepository, useRepositorySnapshot } from '../contexts/UserDataContext';
import { COLLECTION_NAMES, type CollectionName } from '../types/userData';

interface StorageFault {
  /** The most serious current fault. */
  fault: 'newerFormat' | 'unreadableManifest' | 'unreadable' | 'damaged' | null;
  collectionNames: CollectionName[];
  resolveFault: () => void;
}

export function useStorageFault(): StorageFault {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const repository = useRepository();
  const manifestFault = useRepositorySnapshot((snapshot) => snapshot.manifestFault);
  const documentFaults = useRepositorySnapshot((snapshot) => snapshot.documentFaults);

  const reloadRepository = () => void repository.load();
  const replaceDamagedDocuments = () =>
    void repository
      .replaceDamagedDocuments()
      .catch(() => showToast({ message: t('common.saveFailed'), isError: true }));

  if (manifestFault) {
    const fault = manifestFault === 'newerFormat' ? 'newerFormat' : 'unreadableManifest';
    return { fault, collectionNames: [], resolveFault: reloadRepository };
  }
  const unreadableNames = COLLECTION_NAMES.filter((name) => documentFaults[name] === 'unreadable');
  if (unreadableNames.length > 0)
    return { fault: 'unreadable', collectionNames: unreadableNames, resolveFault: reloadRepository };

  const damagedNames = COLLECTION_NAMES.filter((name) => documentFaults[name] === 'damaged');
  return {
    fault: damagedNames.length > 0 ? 'damaged' : null,
    collectionNames: damagedNames,
    resolveFault: replaceDamagedDocuments,
  };
}
