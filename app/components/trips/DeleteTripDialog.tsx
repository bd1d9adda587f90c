import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../contexts/ToastContext';
import { useRepository } from '../../contexts/UserDataContext';
import { deleteTrip } from '../../domain/trips/deleteTrip';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useSilentSave } from '../../hooks/useSave';
import type { Trip } from '../../types/userData';
import { Dialog } from '../common/Dialog';

interface DeleteTripDialogProps {
  trip: Trip;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteTripDialog({ trip, onDeleted, onClose }: DeleteTripDialogProps) {
  const { t } = useTranslation();
  const { getTripTitle } = useCatalogText();
  const repository = useRepository();
  const saveSilently = useSilentSave();
  const showToast = useShowToast();

  async function saveDeletion() {
    if (!(await saveSilently((data) => deleteTrip(data, trip.id)))) return false;
    repository.drafts.removeForRecord(trip.id);
    showToast({ message: t('planning.delete.done') });
    onDeleted?.();
    return true;
  }

  return (
    <Dialog
      icon="trash"
      title={t('planning.delete.title')}
      message={t('planning.delete.message', { title: getTripTitle(trip) })}
      confirmLabel={t('common.delete')}
      onConfirm={saveDeletion}
      onClose={onClose}
    />
  );
}
