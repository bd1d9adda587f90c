import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { toStoredTitle } from '../../domain/trips/tripTitle';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useDraft } from '../../hooks/useDraft';
import { useUpdateTrip } from '../../hooks/trips/useUpdateTrip';
import { MAX_LENGTHS, type Trip } from '../../types/userData';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

interface RenameTripDialogProps {
  trip: Trip;
  onClose: () => void;
}

export function RenameTripDialog({ trip, onClose }: RenameTripDialogProps) {
  const { t } = useTranslation();
  const { getTripTitle } = useCatalogText();
  const { saveTripFieldsSilently } = useUpdateTrip(trip.id);
  const draft = useDraft(`trip-title:${trip.id}`, v.string(), getTripTitle(trip));
  const scenarioTitle = getTripTitle({ ...trip, title: null });
  const title = toStoredTitle(draft.value, scenarioTitle);
  const isTooLong = title !== null && title.length > MAX_LENGTHS.tripTitle;

  async function saveTitle() {
    const isSaved = await saveTripFieldsSilently(() => ({ title }));
    if (isSaved) draft.discardDraft();
    return isSaved;
  }

  return (
    <Dialog
      title={t('planning.rename.title')}
      message={t('planning.rename.hint')}
      confirmLabel={t('common.save')}
      onConfirm={() => (isTooLong ? undefined : saveTitle())}
      onCancel={draft.discardDraft}
      onClose={onClose}
    >
      <TextField
        label={t('planning.rename.label')}
        placeholder={scenarioTitle}
        value={draft.value}
        onChangeText={draft.setValue}
        lengthLimit={MAX_LENGTHS.tripTitle}
        hasCounter
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
      />
    </Dialog>
  );
}
