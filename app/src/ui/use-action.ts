import { useRef, useState } from 'react';
import { describeError } from '../api/describe-error';
import { showToast } from './toast-store';

/** An event handler. It may return a promise. */
export type Action = () => unknown;

/** Runs `action` at most once at a time, and shows a toast if its promise rejects. */
export function useAction(action: Action): { runAction: () => void; isPending: boolean } {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;

    isRunningRef.current = true;
    setIsPending(true);
    void result
      .catch((error: unknown) => showToast({ message: describeError(error) }))
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return { runAction, isPending };
}
