import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { isPin, pinSchema } from '../../../rules/pin.js';
import { UNSERVICEABLE } from '../config/wording';
import { fetchPlace } from '../services/catalogue';
import { useProfileStore } from '../state/profileStore';
import { useOnline } from './useOnline';
import { useRequest } from './useRequest';

export const PIN_LENGTH = 6;

function formatProblem(pin) {
  if (pin.length < PIN_LENGTH && !pin.startsWith('0')) return undefined;
  try {
    pinSchema.validateSync(pin);
    return undefined;
  } catch (error) {
    return error.message;
  }
}

function lookUpProblem(failure, online) {
  if (!failure) return undefined;
  if (failure !== 'unreachable') return UNSERVICEABLE;
  return online
    ? "Couldn't reach the server to check this PIN. Try again in a moment."
    : "You're offline. Connect to the internet so that we can check this PIN.";
}

/**
 * The PIN is looked up as its sixth digit is typed. `onConfirmed(place)` is called after `submit`,
 * and only with a place that the server knows.
 */
export function usePinForm(onConfirmed) {
  const online = useOnline();
  const [pin, setPin] = useState('');
  const [accepted, setAccepted] = useState(() =>
    Boolean(useProfileStore.getState().disclaimerAcceptedAt),
  );
  const [submitted, setSubmitted] = useState(false);
  const lookUp = useRequest(
    useMemo(() => (isPin(pin) ? (signal) => fetchPlace(pin, signal) : null), [pin]),
  );
  const place = lookUp.data;
  const canSubmit = isPin(pin) && accepted;

  const confirm = useEffectEvent(onConfirmed);
  useEffect(() => {
    if (submitted && canSubmit && place) confirm(place);
  }, [submitted, canSubmit, place]);

  return {
    pin,
    accepted,
    place,
    canSubmit,
    busy: submitted && lookUp.loading,
    error: formatProblem(pin) ?? lookUpProblem(!place && lookUp.failure, online),
    changePin: (text) => {
      setPin(text);
      setSubmitted(false);
    },
    toggleAccepted: () => {
      setAccepted(!accepted);
      setSubmitted(false);
    },
    submit: () => {
      if (!canSubmit) return;
      setSubmitted(true);
      if (lookUp.failure) lookUp.retry();
    },
  };
}
