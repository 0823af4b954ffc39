import { useEffect, useEffectEvent } from 'react';

/** Calls callback every intervalMs while isEnabled, and with `runsAtOnce` also at the start. */
export function useInterval(callback, intervalMs, { isEnabled = true, runsAtOnce = false } = {}) {
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    if (runsAtOnce) {
      runCallback();
    }
    const timer = setInterval(() => runCallback(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isEnabled, runsAtOnce]);
}
