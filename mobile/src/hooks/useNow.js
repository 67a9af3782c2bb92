import { useEffect, useState } from 'react';
import { useForeground } from './useForeground';

const TICK_MS = 20_000;

/** The time, kept current, so that prices age on a screen that is left open. */
export function useNow() {
  const [now, setNow] = useState(Date.now);

  useForeground(() => setNow(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return now;
}
