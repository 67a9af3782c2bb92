import { useEffect, useRef, useState } from 'react';

const SETTLE_MS = 250;

/**
 * `[shown, touchHandlers]`. While a finger is on the view that has the handlers, and for a moment
 * after, `shown` stays the `value` it had at the touch, so nothing moves from under the finger.
 */
export function useStillUnderFinger(value) {
  const [held, setHeld] = useState(null);
  const timer = useRef(null);

  useEffect(() => () => clearTimeout(timer.current), []);

  const hold = () => {
    clearTimeout(timer.current);
    setHeld((current) => current ?? value);
  };
  const release = () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(null), SETTLE_MS);
  };

  return [
    held ?? value,
    {
      onTouchStart: hold,
      onTouchEnd: release,
      onTouchCancel: release,
      onPointerDown: hold,
      onPointerUp: release,
      onPointerLeave: release,
    },
  ];
}
