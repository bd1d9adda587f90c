import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { Divider } from '../components/common/Divider';
import { RoundButton } from '../components/common/RoundButton';
import { Screen } from '../components/common/screen/Screen';
import { SectionTitle } from '../components/common/SectionTitle';
import { BodyField } from '../components/journal/editor/BodyField';
import { CategoryField } from '../components/journal/editor/CategoryField';
import { EntryDateField } from '../components/journal/editor/EntryDateField';
import { RatingField } from '../components/journal/editor/RatingField';
import { TagField } from '../components/journal/editor/TagField';
import { TitleField } from '../components/journal/editor/TitleField';
import { TripField } from '../components/journal/editor/TripField';
import { SCENE_BY_ARCHETYPE } from '../constants/artwork';
import { findInvalidField } from '../domain/journal/drafts';
import { useEntryFormValue, useHasEntryDraft } from '../hooks/journal/entryForm';
import { useEntryActions } from '../hooks/journal/useEntryActions';
import { useEntryForm } from '../hooks/journal/useEntryForm';
import { useTrip } from '../hooks/trips/useTrip';
import type { ScreenProps } from '../navigation/routes';

export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>) {
  const { t } = useTranslation();
  const form = useEntryForm(route.params);
  const { submitEntry, removeEntry, discardDraft } = useEntryActions(form);
  const hasDraft = useHasEntryDraft(form);
  const trip = useTrip(useEntryFormValue(form, (values) => values.tripId));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const titleRef = useRef<TextInput>(null);
  const bodyRef = useRef<TextInput>(null);
  const { savedEntry } = form;

  function handleSave() {
    setIsSubmitted(true);
    const invalidField = findInvalidField(form.getValues());
    // Focusing the field scrolls its error into view.
    if (invalidField) (invalidField === 'title' ? titleRef : bodyRef).current?.focus();
    else void submitEntry();
  }

  return (
    <Screen
      sceneId={trip ? SCENE_BY_ARCHETYPE[trip.archetypeId] : 'coast'}
      pictureSize="small"
      title={savedEntry ? t('journal.editor.editTitle') : t('journal.newEntry')}
      subtitle={hasDraft ? t('journal.editor.draftKept') : t('journal.emptySubtitle')}
      headerAction={
        savedEntry && (
          <RoundButton
            icon="trash-outline"
            accessibilityLabel={t('journal.editor.delete')}
            onPress={() => removeEntry(savedEntry)}
          />
        )
      }
      footer={
        <Button label={t('journal.editor.save')} icon="checkmark" onPress={handleSave} style={{ flex: 1 }} />
      }
    >
      <CategoryField form={form} />
      <TitleField ref={titleRef} form={form} onSubmit={() => bodyRef.current?.focus()} />
      <BodyField ref={bodyRef} form={form} isSubmitted={isSubmitted} />
      <SectionTitle icon="pricetag" title={t('journal.editor.tag')} />
      <TagField form={form} />
      <RatingField form={form} />
      <Card>
        <TripField form={form} />
        <Divider />
        <EntryDateField form={form} />
      </Card>
      {hasDraft && (
        <Button
          label={savedEntry ? t('journal.editor.discardChanges') : t('journal.editor.discardDraft')}
          variant="plain"
          isCompact
          onPress={discardDraft}
        />
      )}
    </Screen>
  );
}
