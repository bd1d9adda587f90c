import { useState } from 'react';
import { useTaskLock } from './useTaskLock';

/** `onConfirm` resolves to whether it saved, or returns undefined when the form is invalid. */
export function useDialogSubmit(onConfirm: () => Promise<boolean> | undefined, onClose: () => void) {
  const runWithLock = useTaskLock();
  const [hasFailed, setHasFailed] = useState(false);

  function submitDialog() {
    return runWithLock(async () => {
      setHasFailed(false);
      const isSaved = await onConfirm();
      if (isSaved) onClose();
      else setHasFailed(isSaved === false);
    });
  }

  return { submitDialog, hasFailed };
}
