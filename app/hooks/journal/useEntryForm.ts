import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findPrompt } from '../../catalog/prompts';
import { useServices } from '../../contexts/ServicesContext';
import { useRepository } from '../../contexts/UserDataContext';
import { toCalendarDate } from '../../domain/calendarDate';
import {
  applyPrompt,
  createBlankDraft,
  createDraftFromEntry,
  getEntryDraftId,
  parseEntryDraft,
} from '../../domain/journal/drafts';
import { findEntry } from '../../domain/journal/entries';
import type { RootStackParamList } from '../../navigation/routes';
import { EntryForm } from './entryForm';

/** `entryId` opens that entry's draft, else the saved entry. Without either, the form holds a new entry. */
export function useEntryForm({
  entryId,
  tripId,
  promptId,
}: RootStackParamList['EntryEditor'] = {}): EntryForm {
  const { t } = useTranslation();
  const repository = useRepository();
  const { createId, getNow } = useServices();

  function createNewDraft(id: string) {
    const draft = { ...createBlankDraft(id, toCalendarDate(getNow())), tripId: tripId ?? null };
    const prompt = findPrompt(promptId);
    return prompt ? applyPrompt(draft, prompt, t(`journal.prompts.${prompt.id}.question`)) : draft;
  }

  const [form] = useState(() => {
    const id = entryId ?? createId();
    const savedEntry = findEntry(repository.getSnapshot().data, id);
    const values =
      parseEntryDraft(repository.drafts.get(getEntryDraftId(id))) ??
      (savedEntry ? createDraftFromEntry(savedEntry) : createNewDraft(id));
    return new EntryForm(repository.drafts, values, savedEntry);
  });
  return form;
}
