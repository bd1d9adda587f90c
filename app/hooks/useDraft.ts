import { useSyncExternalStore } from 'react';
import * as v from 'valibot';
import { useRepository } from '../contexts/UserDataContext';
import { parseJson } from '../domain/json';

interface Draft<Value> {
  value: Value;
  /** For use after an await, when `value` may be stale. */
  getLatestValue: () => Value;
  setValue: (value: Value) => void;
  /** Returns to `savedValue`. Call it after a successful save, and when the user cancels. */
  discardDraft: () => void;
}

/**
 * Form state that survives Back and a killed process. `draftId` contains the id of the record that it
 * belongs to, so that it is removed with that record.
 */
export function useDraft<Value>(
  draftId: string,
  schema: v.GenericSchema<Value>,
  savedValue: Value,
): Draft<Value> {
  const { drafts } = useRepository();
  const draftText = useSyncExternalStore(drafts.subscribe, () => drafts.get(draftId));

  function parseValue(text: string | undefined): Value {
    const storedValue = text === undefined ? undefined : parseJson(text);
    return v.is(schema, storedValue) ? storedValue : savedValue;
  }

  return {
    value: parseValue(draftText),
    getLatestValue: () => parseValue(drafts.get(draftId)),
    setValue: (value) => drafts.set(draftId, JSON.stringify(value)),
    discardDraft: () => drafts.remove(draftId),
  };
}
