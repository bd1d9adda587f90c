import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../contexts/LanguageContext';
import { MAX_BACKUP_MEGABYTES, type Backup } from '../../domain/backup/backupFile';
import type { PickedBackup } from '../../hooks/settings/useRestoreBackup';
import { Dialog } from '../common/Dialog';
import { Notice } from '../common/Notice';
import { BackupContents } from './BackupContents';

interface RestoreDialogProps {
  pickedBackup: PickedBackup;
  onRestore: (backup: Backup) => Promise<boolean>;
  onPickAnother: () => void;
  onClose: () => void;
}

/** Shows what a picked file holds, or why it cannot be restored. */
export function RestoreDialog({ pickedBackup, onRestore, onPickAnother, onClose }: RestoreDialogProps) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();

  if ('fault' in pickedBackup) {
    return (
      <Dialog
        icon="alert-circle"
        title={t(`settings.restore.faults.${pickedBackup.fault}.title`)}
        message={t(`settings.restore.faults.${pickedBackup.fault}.message`, { limit: MAX_BACKUP_MEGABYTES })}
        confirmLabel={t('settings.restore.chooseAnother')}
        onConfirm={() => void onPickAnother()}
        onClose={onClose}
      >
        <Notice tone="success" icon="shield-checkmark" message={t('settings.restore.unchanged')} />
      </Dialog>
    );
  }

  const { backup, summaries } = pickedBackup;
  return (
    <Dialog
      icon="download-outline"
      title={t('settings.restore.previewTitle')}
      message={t('settings.restore.previewMessage', {
        date: formatDate(new Date(backup.exportedAt), 'full'),
      })}
      confirmLabel={t('settings.restore.confirm')}
      onConfirm={() => onRestore(backup)}
      onClose={onClose}
    >
      <BackupContents summaries={summaries} />
    </Dialog>
  );
}
