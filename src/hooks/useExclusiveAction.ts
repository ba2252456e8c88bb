import {useRef, useState} from 'react';

/** Wraps `action` so that calls are ignored until the promise of the previous call settles. */
export function useExclusiveAction(action: () => unknown): {
  runAction(): Promise<void>;
  isRunning: boolean;
} {
  // State alone would admit a second tap that arrives before the re-render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    const result = action();
    if (!(result instanceof Promise)) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {runAction, isRunning};
}
