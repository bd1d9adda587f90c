import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useRepository } from '../../contexts/UserDataContext';
import {
  getListItems,
  parseItemLines,
  validateNewItems,
  type ChecklistId,
  type NewItemsError,
} from '../../domain/preparation/checklist';
import { useAddItems, useItemLabel } from '../../hooks/preparation/useChecklist';
import { useDraft } from '../../hooks/useDraft';
import { MAX_LENGTHS } from '../../types/userData';
import { ErrorText } from '../common/ErrorText';
import { RoundButton } from '../common/RoundButton';
import { Column, Row } from '../common/Stack';
import { TextField } from '../common/TextField';

const MAX_VISIBLE_LINE_COUNT = 4;
const draftSchema = v.string();

export function AddItemsField({ tripId, list }: ChecklistId) {
  const { t } = useTranslation();
  const repository = useRepository();
  const getLabel = useItemLabel();
  const addItems = useAddItems({ tripId, list });
  const {
    value: text,
    getLatestValue,
    setValue,
    discardDraft,
  } = useDraft(`newItems:${tripId}:${list}`, draftSchema, '');
  const [error, setError] = useState<NewItemsError | null>(null);
  const label = t(`preparation.checklist.${list}.addField`);

  function changeText(newText: string) {
    setValue(newText);
    setError(null);
  }

  async function submitItems() {
    const candidates = parseItemLines(text);
    const listItems = getListItems(repository.getSnapshot().data.checklist, { tripId, list });
    const newError = validateNewItems(candidates, listItems, getLabel);
    setError(newError);
    if (newError || !(await addItems(candidates))) return;
    // The user may have started the next item while this one was being written.
    const latestText = getLatestValue();
    if (latestText === text) discardDraft();
    else if (latestText.startsWith(text)) setValue(latestText.slice(text.length));
  }

  return (
    <Column isFlexible gap={SPACING.xs}>
      <Row gap={SPACING.md}>
        <Column isFlexible>
          {/* A single-line native TextInput drops pasted line breaks. The return key still submits. */}
          <TextField
            multiline
            numberOfLines={text === '' ? 1 : MAX_VISIBLE_LINE_COUNT}
            submitBehavior="submit"
            enterKeyHint="done"
            isLabelHidden
            label={label}
            placeholder={label}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitItems}
            style={styles.input}
          />
        </Column>
        <RoundButton
          icon="add"
          variant="primary"
          accessibilityLabel={t('preparation.checklist.add')}
          onPress={submitItems}
        />
      </Row>
      {error && (
        <ErrorText
          message={t(`preparation.checklist.errors.${error}`, { limit: MAX_LENGTHS.checklistLabel })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_TARGET_SIZE },
});
