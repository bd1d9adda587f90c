import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRepository } from '../../contexts/UserDataContext';
import { ENTRY_DRAFT_ID_PREFIX, parseEntryDraft } from '../../domain/journal/drafts';
import type { EntryDraft } from '../../types/journal';

/** Every unsaved entry. It updates only while the screen is focused, so the editor triggers no render here. */
export function useEntryDrafts(): EntryDraft[] {
  const { drafts } = useRepository();
  const [draftTexts, setDraftTexts] = useState(() => drafts.list(ENTRY_DRAFT_ID_PREFIX));

  useFocusEffect(
    useCallback(() => {
      function readDrafts() {
        const texts = drafts.list(ENTRY_DRAFT_ID_PREFIX);
        setDraftTexts((currentTexts) => (currentTexts.join() === texts.join() ? currentTexts : texts));
      }
      readDrafts();
      return drafts.subscribe(readDrafts);
    }, [drafts]),
  );

  return draftTexts.flatMap((text) => parseEntryDraft(text) ?? []).reverse();
}
