import { useEffect } from 'react';
import { sendQueuedEvents } from '../services/outbound';
import { useOnline } from './useOnline';

// The system can report a connection before it carries requests, so the first try may fail.
const RETRY_MS = 10_000;

/** Sends waiting events at start-up, on coming back online, and then at intervals. */
export function useOutboundDelivery() {
  const online = useOnline();

  useEffect(() => {
    if (!online) return undefined;
    sendQueuedEvents();
    const timer = setInterval(sendQueuedEvents, RETRY_MS);
    return () => clearInterval(timer);
  }, [online]);
}
