import { useTranslation } from 'react-i18next';
import { useRestoreBackup } from '../../hooks/settings/useRestoreBackup';
import { ListRow } from '../common/ListRow';
import { RestoreDialog } from './RestoreDialog';

export function RestoreRow() {
  const { t } = useTranslation();
  const { isPicking, pickedBackup, pickBackup, discardPickedBackup, restoreBackup } = useRestoreBackup();
  return (
    <>
      <ListRow
        icon="download-outline"
        tone="link"
        title={t('settings.restore.title')}
        subtitle={t(isPicking ? 'settings.restore.busy' : 'settings.restore.description')}
        onPress={pickBackup}
      />
      {pickedBackup && (
        <RestoreDialog
          pickedBackup={pickedBackup}
          onRestore={restoreBackup}
          onPickAnother={pickBackup}
          onClose={discardPickedBackup}
        />
      )}
    </>
  );
}
