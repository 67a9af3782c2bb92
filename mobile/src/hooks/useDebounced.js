import { useEffect, useState } from 'react';

/** `value`, once it has stayed the same for `delayMs`. Until the first time, `initial`. */
export function useDebounced(value, delayMs, initial = value) {
  const [settled, setSettled] = useState(initial);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return settled;
}
