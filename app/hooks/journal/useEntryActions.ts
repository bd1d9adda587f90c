import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useShowToast } from '../../contexts/ToastContext';
import { deleteEntry, restoreEntry, saveEntry } from '../../domain/journal/entries';
import type { JournalEntry } from '../../types/userData';
import { useSave, useSilentSave, type Operation } from '../useSave';
import { useShowUndo } from '../useShowUndo';
import { useTaskLock } from '../useTaskLock';
import type { EntryForm } from './entryForm';

/** Each action closes the editor when it succeeds. After a failed write the form and its draft stay. */
export function useEntryActions(form: EntryForm) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSave();
  const showToast = useShowToast();
  const saveSilently = useSilentSave();
  const showUndo = useShowUndo();
  const runWithLock = useTaskLock();

  /** Resolves to false, without writing, for the second tap of a double tap. */
  async function saveOnce(operation: Operation): Promise<boolean> {
    if (!navigation.isFocused()) return false;
    const isSaved = await runWithLock(() => {
      Keyboard.dismiss();
      return save(operation);
    });
    return isSaved ?? false;
  }

  function closeEditor() {
    // The user may have pressed Back while the write was pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function submitEntry() {
    const draft = form.getValues();
    if (!(await saveOnce((data, context) => saveEntry(data, draft, context)))) return;
    form.removeDraft();
    showToast({ message: t('journal.editor.saved') });
    closeEditor();
  }

  async function removeEntry(entry: JournalEntry) {
    if (!(await saveOnce((data) => deleteEntry(data, entry.id)))) return;
    const restoreDraft = form.removeDraft();
    showUndo(t('journal.editor.deleted'), () => {
      restoreDraft();
      return saveSilently((data, context) => restoreEntry(data, entry, context));
    });
    closeEditor();
  }

  function discardDraft() {
    if (!navigation.isFocused()) return;
    const restoreDraft = form.removeDraft();
    showToast({
      message: t('journal.editor.discarded'),
      action: { label: t('common.undo'), onPress: restoreDraft },
    });
    closeEditor();
  }

  return { submitEntry, removeEntry, discardDraft };
}
