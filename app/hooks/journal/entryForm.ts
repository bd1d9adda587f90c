import { useSyncExternalStore } from 'react';
import { getEntryDraftId, hasUnsavedChanges } from '../../domain/journal/drafts';
import type { DraftStore } from '../../services/storage/draftStore';
import type { EntryDraft } from '../../types/journal';
import type { JournalEntry } from '../../types/userData';

/**
 * The state of the entry editor, written to the draft store on every change. It lives outside React, and
 * each field subscribes to its own value, so that a keystroke re-renders one field.
 */
export class EntryForm {
  private readonly listeners = new Set<() => void>();
  private readonly draftId: string;

  constructor(
    private readonly drafts: DraftStore,
    private values: EntryDraft,
    /** The stored entry at the time the editor opened. Undefined for a new entry. */
    readonly savedEntry: JournalEntry | undefined,
  ) {
    this.draftId = getEntryDraftId(values.id);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getValues(): EntryDraft {
    return this.values;
  }

  hasDraft(): boolean {
    return this.drafts.get(this.draftId) !== undefined;
  }

  setValues(values: Partial<EntryDraft>): void {
    this.values = { ...this.values, ...values };
    if (hasUnsavedChanges(this.values, this.savedEntry))
      this.drafts.set(this.draftId, JSON.stringify(this.values));
    else this.drafts.remove(this.draftId);
    this.listeners.forEach((listener) => listener());
  }

  /** Returns the function that restores the removed draft. */
  removeDraft(): () => void {
    const text = this.drafts.get(this.draftId);
    this.drafts.remove(this.draftId);
    return () => {
      if (text !== undefined) this.drafts.set(this.draftId, text);
    };
  }
}

/** Re-renders only when the selected value changes. `select` must return a primitive. */
export function useEntryFormValue<Value>(form: EntryForm, select: (values: EntryDraft) => Value): Value {
  return useSyncExternalStore(form.subscribe, () => select(form.getValues()));
}

export function useHasEntryDraft(form: EntryForm): boolean {
  return useSyncExternalStore(form.subscribe, () => form.hasDraft());
}
