import { useRef, useState } from 'react';

import { showErrorToast } from '@/components/ui/Toast';

/**
 * Returns a function that starts `action`, and whether it is running. Calls made while it runs are
 * ignored. If it rejects, a toast shows `failureMessage`.
 */
export function useAsyncAction(
  action: () => Promise<void>,
  failureMessage: string,
): [startAction: () => void, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function startAction(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch {
      showErrorToast(failureMessage);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [startAction, isRunning];
}
