import { useRef, useState } from 'react';

/**
 * Shows a new value in the frame of the tap, while `saveValue` writes it. After a failed write the
 * result is `savedValue` again.
 */
export function useOptimisticSave<Value>(
  savedValue: Value,
  saveValue: (value: Value) => Promise<unknown>,
): [Value, (value: Value) => void] {
  const [pending, setPending] = useState<{ value: Value } | null>(null);
  const pendingWriteCount = useRef(0);

  async function setValue(value: Value) {
    setPending({ value });
    pendingWriteCount.current += 1;
    await saveValue(value);
    pendingWriteCount.current -= 1;
    if (pendingWriteCount.current === 0) setPending(null);
  }

  return [pending ? pending.value : savedValue, setValue];
}
