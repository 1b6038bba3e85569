import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/shared/limits';

/** Returns the device's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
