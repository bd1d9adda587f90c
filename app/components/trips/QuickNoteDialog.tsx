import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useShowToast } from '../../contexts/ToastContext';
import { appendNote } from '../../domain/trips/tripNotes';
import { useDraft } from '../../hooks/useDraft';
import { useUpdateTrip } from '../../hooks/trips/useUpdateTrip';
import { MAX_LENGTHS, type Trip } from '../../types/userData';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

interface QuickNoteDialogProps {
  trip: Trip;
  onClose: () => void;
}

export function QuickNoteDialog({ trip, onClose }: QuickNoteDialogProps) {
  const { t } = useTranslation();
  const { saveTripFieldsSilently } = useUpdateTrip(trip.id);
  const showToast = useShowToast();
  const draft = useDraft(`trip-quick-note:${trip.id}`, v.string(), '');
  const [error, setError] = useState<string>();

  function validateNote(): string | undefined {
    if (draft.value.trim() === '') return t('planning.nextTrip.noteRequired');
    const isTooLong = appendNote(trip.notes, draft.value).length > MAX_LENGTHS.tripNotes;
    return isTooLong ? t('planning.nextTrip.notesFull') : undefined;
  }

  async function saveNote() {
    if (!(await saveTripFieldsSilently(({ notes }) => ({ notes: appendNote(notes, draft.value) }))))
      return false;
    draft.discardDraft();
    showToast({ message: t('planning.notes.saved') });
    return true;
  }

  function submitNote() {
    const validationError = validateNote();
    setError(validationError);
    return validationError ? undefined : saveNote();
  }

  function changeText(text: string) {
    setError(undefined);
    draft.setValue(text);
  }

  return (
    <Dialog
      title={t('planning.nextTrip.addNote')}
      message={t('planning.nextTrip.noteHint')}
      confirmLabel={t('common.save')}
      onConfirm={submitNote}
      onCancel={draft.discardDraft}
      onClose={onClose}
    >
      <TextField
        label={t('planning.nextTrip.noteLabel')}
        value={draft.value}
        onChangeText={changeText}
        error={error}
        multiline
        autoFocus
      />
    </Dialog>
  );
}
