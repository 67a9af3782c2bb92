import { useEffect } from 'react';
import { MINUTE_MS } from '../../../rules/time.js';
import { sendQueuedEvents } from '../services/outbound';
import { useOnline } from './useOnline';

/** Sends waiting events at start-up, on coming back online, and then once a minute. */
export function useOutboundDelivery() {
  const online = useOnline();

  useEffect(() => {
    if (!online) return undefined;
    sendQueuedEvents();
    const timer = setInterval(sendQueuedEvents, MINUTE_MS);
    return () => clearInterval(timer);
  }, [online]);
}
