import { useRef } from 'react';

/**
 * The returned function runs one task at a time, so that a double tap has one effect. While a task is
 * pending, it resolves to undefined without calling `task`.
 */
export function useTaskLock() {
  const isLocked = useRef(false);

  return async function runWithLock<Result>(task: () => Promise<Result>): Promise<Result | undefined> {
    if (isLocked.current) return undefined;
    isLocked.current = true;
    return task().finally(() => {
      isLocked.current = false;
    });
  };
}
