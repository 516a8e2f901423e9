import { useEffect, useState } from 'react';

/** The time in milliseconds, renewed on each tick, for what changes with the clock alone. */
export function useNow(tickMs = 15_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return now;
}
