import { useRef, useState } from 'react';

/** Runs an async action at most once at a time, and keeps its progress and its last error. */
export function useAction(action, { onError } = {}) {
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isRunning: false, error: null });
  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...args);
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
      onError?.(error);
    } finally {
      isRunningRef.current = false;
    }
  }
  return { ...state, run };
}
