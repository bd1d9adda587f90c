import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { findPrompt } from '../../../catalog/prompts';
import { hasEntryText } from '../../../domain/journal/drafts';
import { useEntryFormValue, type EntryForm } from '../../../hooks/journal/entryForm';
import { MAX_LENGTHS } from '../../../types/userData';
import { TextField } from '../../common/TextField';

interface BodyFieldProps {
  form: EntryForm;
  /** True after the first attempt to save. An empty entry is not an error before that. */
  isSubmitted: boolean;
  ref: Ref<TextInput>;
}

export function BodyField({ form, isSubmitted, ref }: BodyFieldProps) {
  const { t } = useTranslation();
  const body = useEntryFormValue(form, (values) => values.body);
  const prompt = findPrompt(useEntryFormValue(form, (values) => values.promptId));
  const isTextMissing = useEntryFormValue(form, (values) => isSubmitted && !hasEntryText(values));
  return (
    <TextField
      ref={ref}
      label={t('journal.editor.bodyLabel')}
      placeholder={prompt ? t(`journal.prompts.${prompt.id}.hint`) : t('journal.editor.bodyPlaceholder')}
      value={body}
      onChangeText={(text) => form.setValues({ body: text })}
      error={isTextMissing ? t('journal.editor.textRequired') : undefined}
      lengthLimit={MAX_LENGTHS.entryBody}
      hasCounter
      multiline
      // The field grows with its text, and the screen scrolls to keep the caret above the keyboard.
      scrollEnabled={false}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 156 },
});
