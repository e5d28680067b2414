import { useRef, useState } from 'react';

import { showToast } from '@/context/prompt-store';
import { describeError } from '@/i18n/problems';

/** Runs one async action at a time, so that a double tap runs it once. */
export function useAsyncAction() {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  /** If `action` rejects, `onError` receives its message, or else that of `fallbackProblem`. */
  async function runAction(
    action: () => Promise<unknown>,
    fallbackProblem: string,
    onError: (message: string) => void = showToast,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      onError(describeError(error, fallbackProblem));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runAction, isRunning };
}
