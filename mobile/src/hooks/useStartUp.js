import Ionicons from '@expo/vector-icons/Ionicons';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { checkNetwork, watchNetwork } from '../state/networkStore';
import { followOtherTabs, loadAllStores } from '../state/persistedStore';
import { useForeground } from './useForeground';

SplashScreen.preventAutoHideAsync().catch(() => {});

/** True once storage has been read. The splash screen stays up until then. */
export function useStartUp() {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // Not awaited: on a weak connection the web app is usable before its icons arrive.
    Ionicons.loadFont().catch(() => {});
    loadAllStores().finally(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);
  useEffect(watchNetwork, []);
  useForeground(checkNetwork);
  useEffect(followOtherTabs, []);

  return ready;
}
