import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useRepository } from '../../contexts/UserDataContext';
import {
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
  type Backup,
  type BackupFault,
} from '../../domain/backup/backupFile';
import { mergeBackup, summarizeRestore, type CollectionSummary } from '../../domain/backup/mergeBackup';
import { useExclusiveTask } from './useExclusiveTask';
import { useSilentSave } from '../useSave';

export type PickedBackup =
  { backup: Backup; summaries: CollectionSummary[] } | { fault: BackupFault | 'unreadable' };

export function useRestoreBackup() {
  const { t } = useTranslation();
  const { files } = useServices();
  const repository = useRepository();
  const save = useSilentSave();
  const showToast = useShowToast();
  const { isRunning, runTask } = useExclusiveTask();
  const [pickedBackup, setPickedBackup] = useState<PickedBackup | null>(null);

  /** Resolves to null when the user cancels the picker. */
  async function readPickedBackup(): Promise<PickedBackup | null> {
    const file = await files.pickFile();
    if (!file) return null;
    if (file.byteCount > MAX_BACKUP_BYTE_COUNT) return { fault: 'tooLarge' };
    const result = parseBackup(await file.readText());
    if ('fault' in result) return result;
    return {
      backup: result.backup,
      summaries: summarizeRestore(repository.getSnapshot().data, result.backup),
    };
  }

  async function pickBackup(): Promise<void> {
    const { manifestFault, documentFaults } = repository.getSnapshot();
    if (manifestFault || Object.values(documentFaults).includes('unreadable')) {
      return showToast({ message: t('settings.restore.unavailable'), isError: true });
    }
    const result = await readPickedBackup().catch(() => ({ fault: 'unreadable' as const }));
    // A cancelled picker leaves an open dialog as it is: iOS cannot close a modal that is presenting the picker.
    if (result) setPickedBackup(result);
  }

  async function restoreBackup(backup: Backup): Promise<boolean> {
    const isSaved = await save((data) => mergeBackup(data, backup));
    if (isSaved) showToast({ message: t('settings.restore.done') });
    return isSaved;
  }

  return {
    isPicking: isRunning,
    pickedBackup,
    pickBackup: () => void runTask(pickBackup),
    discardPickedBackup: () => setPickedBackup(null),
    restoreBackup,
  };
}
