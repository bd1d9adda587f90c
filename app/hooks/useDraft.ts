import { useState } from 'react';
import * as v from 'valibot';
import { useRepository } from '../contexts/UserDataContext';
import { parseJson } from '../domain/json';

interface Draft<Value> {
  value: Value;
  /** True from the first edit until `discardDraft`, across restarts. */
  hasDraft: boolean;
  setValue: (value: Value) => void;
  /** Returns to `savedValue`. Call it after a successful save, and when the user cancels. */
  discardDraft: () => void;
}

/**
 * Form state that survives Back and a killed process. `draftId` must not change while the component is
 * mounted, and contains the id of the record that it belongs to, so that it is removed with that record.
 */
export function useDraft<Value>(
  draftId: string,
  schema: v.GenericSchema<Value>,
  savedValue: Value,
): Draft<Value> {
  const { drafts } = useRepository();
  const [draft, setDraft] = useState<{ value: Value } | null>(() => {
    const storedValue = parseJson(drafts.get(draftId) ?? '');
    return v.is(schema, storedValue) ? { value: storedValue } : null;
  });

  return {
    value: draft ? draft.value : savedValue,
    hasDraft: draft !== null,
    setValue: (value) => {
      setDraft({ value });
      drafts.set(draftId, JSON.stringify(value));
    },
    discardDraft: () => {
      setDraft(null);
      drafts.remove(draftId);
    },
  };
}
