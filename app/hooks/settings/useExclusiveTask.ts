import { useState } from 'react';
import { useTaskLock } from '../useTaskLock';

/** `useTaskLock` with `isRunning` state, for a button that shows progress while a system sheet is open. */
export function useExclusiveTask() {
  const runWithLock = useTaskLock();
  const [isRunning, setIsRunning] = useState(false);

  function runTask(task: () => Promise<void>): Promise<void> {
    return runWithLock(() => {
      setIsRunning(true);
      return task().finally(() => setIsRunning(false));
    });
  }

  return { isRunning, runTask };
}
