import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAllData } from '../../hooks/settings/useDeleteAllData';
import { useLastExportDate } from '../../hooks/settings/useLastExportDate';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Notice } from '../common/Notice';

export function DeleteAllButton() {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();
  const lastExportDate = useLastExportDate();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="soft"
        icon="trash-outline"
        label={t('settings.deleteAll.title')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          icon="trash"
          title={t('settings.deleteAll.dialogTitle')}
          message={t('settings.deleteAll.message')}
          confirmLabel={t('settings.deleteAll.confirm')}
          failureMessage={t('settings.deleteAll.failed')}
          onConfirm={deleteAllData}
          onClose={() => setIsDialogOpen(false)}
        >
          {lastExportDate ? (
            <Notice
              tone="link"
              icon="time"
              message={t('settings.deleteAll.lastBackup', { date: lastExportDate })}
            />
          ) : (
            <Notice tone="warning" icon="warning" message={t('settings.deleteAll.noBackup')} />
          )}
        </Dialog>
      )}
    </>
  );
}
