import { useCallback, useEffect, useRef, useState } from 'react';

export interface CancellableCall {
  isPending: boolean;
  /** The failure of the last call, or null. A cancelled call has not failed. */
  error: unknown;
  /**
   * Runs `send`, which passes the signal to its request, and cancels any earlier call. Resolves with null
   * if the call failed or was cancelled.
   */
  runCall: <Result>(send: (signal: AbortSignal) => Promise<Result>) => Promise<Result | null>;
  cancelCall: () => void;
}

const IDLE_STATE: Pick<CancellableCall, 'isPending' | 'error'> = { isPending: false, error: null };

/** Tracks one server call at a time. Unmounting cancels it. */
export function useCancellableCall(): CancellableCall {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runCall = useCallback<CancellableCall['runCall']>(async (send) => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ isPending: true, error: null });
    try {
      const result = await send(signal);
      if (signal.aborted) return null;
      setState(IDLE_STATE);
      return result;
    } catch (error) {
      if (!signal.aborted) setState({ isPending: false, error });
      return null;
    }
  }, []);

  const cancelCall = useCallback(() => {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }, []);

  return { ...state, runCall, cancelCall };
}
