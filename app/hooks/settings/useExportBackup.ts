import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useRepository, useRepositorySnapshot } from '../../contexts/UserDataContext';
import { getBackupFileName, MAX_BACKUP_MEGABYTES, serializeBackup } from '../../domain/backup/backupFile';
import { ENTRY_DRAFT_ID_PREFIX } from '../../domain/journal/drafts';
import { COLLECTION_NAMES } from '../../types/userData';
import { useExclusiveTask } from './useExclusiveTask';
import { useSilentSave } from '../useSave';

/** The drafts that can hold long text: journal entries, trip notes and memory notes. */
const DRAFT_ID_PREFIXES = [ENTRY_DRAFT_ID_PREFIX, 'trip-notes:', 'trip-memoryNote:'];

export function useExportBackup() {
  const { t } = useTranslation();
  const { files, getNow } = useServices();
  const repository = useRepository();
  const save = useSilentSave();
  const showToast = useShowToast();
  const { isRunning, runTask } = useExclusiveTask();
  const documentFaults = useRepositorySnapshot((snapshot) => snapshot.documentFaults);
  const incompleteCollectionNames = COLLECTION_NAMES.filter((name) => documentFaults[name]);

  const hasDrafts = useSyncExternalStore(repository.drafts.subscribe, () =>
    DRAFT_ID_PREFIXES.some((prefix) => repository.drafts.list(prefix).length > 0),
  );

  const showError = (message: string) => showToast({ message, isError: true });

  async function shareBackup(): Promise<void> {
    const { data, manifestFault } = repository.getSnapshot();
    if (manifestFault) return showError(t('settings.export.unavailable'));

    const now = getNow();
    const exportedAt = now.toISOString();
    const result = serializeBackup({ exportedAt, data });
    if ('fault' in result) {
      return showError(
        result.fault === 'tooLarge'
          ? t('settings.export.tooLarge', { limit: MAX_BACKUP_MEGABYTES })
          : t('settings.export.failed'),
      );
    }

    const isComplete = incompleteCollectionNames.length === 0;
    await files.shareFile({
      fileName: getBackupFileName(now, isComplete),
      mimeType: 'application/json',
      uti: 'public.json',
      text: result.text,
    });
    // The file is already shared, so a failure to record the date is not reported as a failed export.
    if (isComplete) await save(({ settings }) => ({ settings: { ...settings, lastExportedAt: exportedAt } }));
    showToast({ message: t('settings.export.done') });
  }

  return {
    isExporting: isRunning,
    hasDrafts,
    /** The unreadable and damaged collections, which a backup made now would lack in whole or in part. */
    incompleteCollectionNames,
    exportBackup: () => runTask(() => shareBackup().catch(() => showError(t('settings.export.failed')))),
  };
}
