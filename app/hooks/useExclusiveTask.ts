import { useRef, useState } from 'react';

/** Runs one task at a time and ignores a call made during it, so that a double tap opens one system sheet. */
export function useExclusiveTask() {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    await task().finally(() => {
      isLocked.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runTask };
}
