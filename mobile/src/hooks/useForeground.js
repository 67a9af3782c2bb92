import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onReturn` whenever the shopper comes back to the app. */
export function useForeground(onReturn) {
  const handleChange = useEffectEvent((state) => state === 'active' && onReturn());

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleChange(state));
    return () => subscription?.remove();
  }, []);
}
