import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import * as v from 'valibot';
import { getTextStyle } from '../../constants/typography';
import { useLanguage } from '../../contexts/LanguageContext';
import { useShowToast } from '../../contexts/ToastContext';
import { mergeNoteDraft } from '../../domain/trips/tripNotes';
import { useDraft } from '../../hooks/useDraft';
import { useUpdateTrip } from '../../hooks/trips/useUpdateTrip';
import { MAX_LENGTHS } from '../../types/userData';
import { Button } from '../common/Button';
import { SectionTitle } from '../common/SectionTitle';
import { Row } from '../common/Stack';
import { TextField } from '../common/TextField';

interface TripNoteSectionProps {
  tripId: string;
  field: keyof typeof NOTE_FIELDS;
  savedText: string;
}

const NOTE_FIELDS = {
  notes: { icon: 'create', preset: 'input', lengthLimit: MAX_LENGTHS.tripNotes },
  memoryNote: { icon: 'heart', preset: 'quote', lengthLimit: MAX_LENGTHS.memoryNote },
} as const;

const draftSchema = v.object({ baseText: v.string(), text: v.string() });

export function TripNoteSection({ tripId, field, savedText }: TripNoteSectionProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { saveTripFields } = useUpdateTrip(tripId);
  const showToast = useShowToast();
  const draft = useDraft(`trip-${field}:${tripId}`, draftSchema, { baseText: savedText, text: savedText });
  const text = mergeNoteDraft(draft.value, savedText);
  const isUnsaved = text !== savedText;
  const { icon, preset, lengthLimit } = NOTE_FIELDS[field];

  function changeText(nextText: string) {
    if (nextText === savedText) draft.discardDraft();
    else draft.setValue({ baseText: savedText, text: nextText });
  }

  function discardChanges() {
    const discardedValue = draft.value;
    draft.discardDraft();
    showToast({
      message: t('planning.notes.discarded'),
      action: { label: t('common.undo'), onPress: () => draft.setValue(discardedValue) },
    });
  }

  async function saveNote() {
    if (text.trim().length > lengthLimit) return;
    Keyboard.dismiss();
    if (!(await saveTripFields(() => ({ [field]: text.trim() })))) return;
    draft.discardDraft();
    showToast({ message: t('planning.notes.saved') });
  }

  return (
    <>
      <SectionTitle
        icon={icon}
        title={t(`planning.${field}.title`)}
        detail={isUnsaved ? t('planning.notes.unsaved') : undefined}
      />
      <TextField
        label={t(`planning.${field}.title`)}
        isLabelHidden
        multiline
        placeholder={t(`planning.${field}.placeholder`)}
        value={text}
        lengthLimit={lengthLimit}
        onChangeText={changeText}
        style={[getTextStyle(preset, language), styles.input]}
      />
      {isUnsaved && (
        <Row isWrapping style={styles.actions}>
          <Button label={t('common.cancel')} variant="neutral" isCompact onPress={discardChanges} />
          <Button label={t(`planning.${field}.save`)} icon="checkmark" isCompact onPress={saveNote} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 260 },
  actions: { justifyContent: 'flex-end' },
});
