import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportBackup } from '../../hooks/settings/useExportBackup';
import { useLastExportDate } from '../../hooks/settings/useLastExportDate';
import { ActionCard } from '../common/ActionCard';
import { Dialog } from '../common/Dialog';
import { Notice } from '../common/Notice';

export function ExportCard() {
  const { t } = useTranslation();
  const { isExporting, incompleteCollectionNames, exportBackup } = useExportBackup();
  const lastExportDate = useLastExportDate();
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  const statusText = lastExportDate
    ? t('settings.export.last', { date: lastExportDate })
    : t('settings.export.never');
  const collections = incompleteCollectionNames
    .map((name) => t(`storage.collections.${name}`))
    .join(t('common.listSeparator'));

  return (
    <>
      <ActionCard
        icon="share-outline"
        gradient="secondary"
        title={t('settings.export.title')}
        subtitle={isExporting ? t('settings.export.busy') : statusText}
        onPress={incompleteCollectionNames.length > 0 ? () => setIsWarningOpen(true) : exportBackup}
      />
      {isWarningOpen && (
        <Dialog
          icon="warning"
          title={t('settings.export.incompleteTitle')}
          message={t('settings.export.incompleteMessage')}
          confirmLabel={t('settings.export.incompleteConfirm')}
          // The dialog closes after either outcome, which a toast then reports.
          onConfirm={() => exportBackup().then(() => true)}
          onClose={() => setIsWarningOpen(false)}
        >
          <Notice tone="warning" icon="alert-circle" message={t('storage.affected', { collections })} />
        </Dialog>
      )}
    </>
  );
}
