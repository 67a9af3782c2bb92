import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

const askFirst = (event) => event.preventDefault();

/** Holds back any way out of a screen while it has `unsaved` changes, so that it can ask first. */
export function useDiscardQuestion(unsaved) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const finished = useRef(false);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (finished.current) navigation.dispatch(action);
    else setHeldAction(action);
  });

  // Reloading or closing a browser tab passes the navigator by, so there the browser asks.
  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return undefined;
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [unsaved]);

  return {
    asking: heldAction !== null,
    stay: () => setHeldAction(null),
    discard: () => {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
    /** Leaves without the question. */
    finish: () => {
      finished.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
