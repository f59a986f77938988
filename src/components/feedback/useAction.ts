import { useRef, useState } from 'react';
import { toErrorCode } from '../../errors';
import { formatError } from '../../i18n/format';
import { useToast } from './Toast';

/**
 * Wraps an asynchronous press handler: it cannot run twice at once, and its failure is shown as a
 * toast. Returns the handler and whether it is running.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [runAction: (...args: Args) => void, isRunning: boolean] {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State changes only on the next render, which a second tap can precede.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showToast(formatError(toErrorCode(error)), 'error');
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [(...args) => void runAction(...args), isRunning];
}
