import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs `task`, a stable function, now and each time the app returns to the foreground. */
export function useWhenActive(task) {
  useEffect(() => {
    task();
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') task();
    });
    return () => listener.remove();
  }, [task]);
}
