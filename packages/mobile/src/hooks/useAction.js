import { useRef, useState } from 'react';

import { reportUnexpectedError } from '../services/errors';

/**
 * Tracks an asynchronous action that the customer starts. A second call while it runs does nothing,
 * and a cancelled passkey prompt is not an error.
 *
 * @param {(...args: any[]) => Promise<unknown>} performAction
 * @param {{onError?: (error: Error) => void}} [options]
 */
export function useAction(performAction, { onError } = {}) {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  // State updates are too late to stop a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await performAction(...args);
    } catch (actionError) {
      reportUnexpectedError(actionError);
      if (actionError.kind !== 'passkeyCancelled') {
        setError(actionError);
        onError?.(actionError);
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error, setError };
}
