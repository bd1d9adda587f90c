import { useRef, useState } from 'react';

/** Runs `confirm` once at a time, so that a double tap saves once. */
export function useDialogSubmit(confirm: () => Promise<boolean> | undefined, close: () => void) {
  const isSubmitting = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function submit() {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setHasFailed(false);
    const isSaved = await confirm();
    isSubmitting.current = false;
    if (isSaved) close();
    else setHasFailed(isSaved === false);
  }

  return { submit, hasFailed };
}
