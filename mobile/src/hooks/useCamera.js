import { useCallback, useState } from 'react';
import { prepareCamera } from '../services/camera';
import { useForeground } from './useForeground';
import { useRequest } from './useRequest';

/** `status` is 'starting', 'ready', 'denied' or 'broken'. */
export function useCamera() {
  const [question, setQuestion] = useState({ ask: true });
  const [broken, setBroken] = useState(false);
  const { data: granted, failure } = useRequest(
    useCallback(() => prepareCamera(question), [question]),
  );

  // Back from the system's settings. Asking here would loop, since a prompt also leaves the app.
  useForeground(() => granted === false && setQuestion({ ask: false }));

  const permitted = granted ? 'ready' : 'denied';
  const status = granted === undefined ? 'starting' : permitted;
  return {
    status: broken || failure ? 'broken' : status,
    handleError: () => setBroken(true),
    retry: () => {
      setBroken(false);
      setQuestion({ ask: true });
    },
  };
}
