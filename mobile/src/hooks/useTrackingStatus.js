import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getTrackingStatus } from '../services/tracking';
import { useForeground } from './useForeground';

/** Read again on each return, since it changes on other screens and in the system's settings. */
export function useTrackingStatus() {
  const [status, setStatus] = useState(null);
  const refresh = useCallback(() => {
    getTrackingStatus().then(setStatus);
  }, []);

  useFocusEffect(refresh);
  useForeground(refresh);

  return status;
}
