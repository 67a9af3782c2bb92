import { useEffect } from 'react';
import { MINUTE_MS } from '../../../rules/time.js';
import { useOfferCacheStore } from '../state/offerCacheStore';

/** Erases cached offers once their store's terms forbid keeping them. */
export function useOfferExpiry() {
  useEffect(() => {
    const { dropExpired } = useOfferCacheStore.getState();
    dropExpired();
    const timer = setInterval(dropExpired, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
}
