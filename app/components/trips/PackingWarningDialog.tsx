import { useTranslation } from 'react-i18next';
import type { PackingWarning } from '../../hooks/trips/useStatusChange';
import { Dialog } from '../common/Dialog';

export function PackingWarningDialog({ unpackedItemCount, onConfirm, onClose }: PackingWarning) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="bag-handle"
      title={t('planning.status.warningTitle')}
      message={
        unpackedItemCount === null
          ? t('planning.status.warningEmptyMessage')
          : t('planning.status.warningMessage', { count: unpackedItemCount })
      }
      confirmLabel={t('planning.status.continue')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
