import { useRef, useState } from 'react';
import { toastError } from '../stores/toastStore.js';

/** `[busy, press]` for a handler that may be slow: it runs once at a time, and a failure shows. */
export function useBusyPress(onPress, busy = false) {
  const running = useRef(false);
  const [waiting, setWaiting] = useState(false);

  const press = async () => {
    if (busy || running.current) return;
    const result = onPress();
    if (!result?.then) return;
    running.current = true;
    setWaiting(true);
    try {
      await result;
    } catch (error) {
      toastError(error);
    } finally {
      running.current = false;
      setWaiting(false);
    }
  };

  return [busy || waiting, press];
}
