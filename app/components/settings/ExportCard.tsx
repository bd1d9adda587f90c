import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportBackup } from '../../hooks/settings/useExportBackup';
import { useLastExportDate } from '../../hooks/settings/useLastExportDate';
import { ActionCard } from '../common/ActionCard';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

export function ExportCard() {
  const { t } = useTranslation();
  const { isExporting, hasDrafts, incompleteCollectionNames, exportBackup } = useExportBackup();
  const lastExportDate = useLastExportDate();
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  const statusText = lastExportDate
    ? t('settings.export.last', { date: lastExportDate })
    : t('settings.export.never');
  const collections = incompleteCollectionNames
    .map((name) => t(`storage.collections.${name}`))
    .join(t('common.listSeparator'));

  function exportIncompleteBackup() {
    setIsWarningOpen(false);
    void exportBackup();
  }

  return (
    <>
      <ActionCard
        icon="share-outline"
        gradient="secondary"
        title={t('settings.export.title')}
        subtitle={isExporting ? t('settings.export.busy') : statusText}
        onPress={incompleteCollectionNames.length > 0 ? () => setIsWarningOpen(true) : exportBackup}
      />
      {hasDrafts && <Notice tone="warning" icon="pencil" message={t('settings.export.draftsExcluded')} />}
      {isWarningOpen && (
        // Not a Dialog: on iOS, closing a modal would also dismiss the share sheet that it presents.
        <Sheet title={t('settings.export.incompleteTitle')} onClose={() => setIsWarningOpen(false)}>
          <AppText color="muted">{t('settings.export.incompleteMessage')}</AppText>
          <Notice tone="warning" icon="alert-circle" message={t('storage.affected', { collections })} />
          <Button label={t('settings.export.incompleteConfirm')} onPress={exportIncompleteBackup} />
        </Sheet>
      )}
    </>
  );
}
