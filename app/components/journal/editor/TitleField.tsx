import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import type { Prompt } from '../../../catalog/prompts';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout';
import { getTextStyle } from '../../../constants/typography';
import { useLanguage } from '../../../contexts/LanguageContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { applyPrompt } from '../../../domain/journal/drafts';
import { useEntryFormValue, type EntryForm } from '../../../hooks/journal/entryForm';
import { MAX_LENGTHS } from '../../../types/userData';
import { RoundButton } from '../../common/RoundButton';
import { TextField } from '../../common/TextField';
import { PromptDeckSheet } from '../PromptDeckSheet';

interface TitleFieldProps {
  form: EntryForm;
  onSubmit: () => void;
  ref: Ref<TextInput>;
}

const LINE_BREAK_PATTERN = /[\r\n]+/g;

export function TitleField({ form, onSubmit, ref }: TitleFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useLanguage();
  const title = useEntryFormValue(form, (values) => values.title);
  const [isDeckOpen, setIsDeckOpen] = useState(false);
  const { fontFamily, fontWeight } = getTextStyle('heading', language);

  function selectPrompt(prompt: Prompt) {
    form.setValues(applyPrompt(form.getValues(), prompt, t(`journal.prompts.${prompt.id}.question`)));
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t('journal.editor.titleLabel')}
        placeholder={t('journal.editor.titlePlaceholder')}
        value={title}
        onChangeText={(text) => form.setValues({ title: text.replace(LINE_BREAK_PATTERN, ' ') })}
        lengthLimit={MAX_LENGTHS.entryTitle}
        // A long title wraps. It is still one paragraph, and the return key moves to the body.
        multiline
        scrollEnabled={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        style={{ fontFamily, fontWeight, fontSize: 18, minHeight: TOUCH_TARGET_SIZE }}
        // A prompt replaces the title, so the deck is offered only while there is none.
        trailing={
          title === '' && (
            <View style={{ alignSelf: 'flex-start', marginRight: -SPACING.md }}>
              <RoundButton
                icon="albums"
                variant="plain"
                iconColor={colors.link}
                accessibilityLabel={t('journal.deck.title')}
                onPress={() => setIsDeckOpen(true)}
              />
            </View>
          )
        }
      />
      {isDeckOpen && <PromptDeckSheet onSelect={selectPrompt} onClose={() => setIsDeckOpen(false)} />}
    </>
  );
}
