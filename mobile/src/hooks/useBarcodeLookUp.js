import { useEffect, useRef, useState } from 'react';
import { normaliseBarcode } from '../../../rules/barcode.js';
import { findByBarcode } from '../services/catalogue';
import { feelSuccess } from '../services/haptics';

const SCANNING = { status: 'scanning' };

/**
 * Turns the camera's reads into one look-up. `status` is 'scanning', 'misread' (still scanning),
 * 'looking', 'unknown' (with the barcode's `name`, if the server has one) or 'failed'.
 */
export function useBarcodeLookUp(onFound) {
  const [state, setState] = useState(SCANNING);
  // A ref, because the camera repeats a read faster than the screen is drawn.
  const taken = useRef(null);

  useEffect(
    () => () => {
      taken.current = null;
    },
    [],
  );

  const lookUp = async (code) => {
    taken.current = code;
    setState({ status: 'looking' });
    const result = await findByBarcode(code).catch(() => null);
    if (taken.current !== code) return;
    if (result?.product) {
      feelSuccess();
      onFound(result.product);
    } else {
      setState(result ? { status: 'unknown', name: result.name } : { status: 'failed' });
    }
  };

  return {
    ...state,
    handleRead: (read) => {
      if (taken.current || !read?.data) return;
      const code = normaliseBarcode(read.data);
      if (code) lookUp(code);
      else setState({ status: 'misread' });
    },
    retry: () => lookUp(taken.current),
    scanAgain: () => {
      taken.current = null;
      setState(SCANNING);
    },
  };
}
