import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { PRICES_PER_CALL, fetchLowestPrices } from '../services/catalogue';
import { useOnline } from './useOnline';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 20_000;

/**
 * List items with the prices that the server was still fetching filled in as they come, and
 * `recheck(id)`, which has one item's price asked for again. The order never changes.
 */
export function useArrivingPrices(items, pin) {
  const active = [useIsFocused(), useOnline()].every(Boolean);
  // Keyed by the item itself, so that an item loaded afresh drops what was learnt of the old one.
  const [updates, setUpdates] = useState(() => new Map());
  const priced = useMemo(() => items.map((item) => updates.get(item) ?? item), [items, updates]);

  const update = (changeOf) =>
    setUpdates(
      (last) =>
        new Map(
          items.map((item) => {
            const current = last.get(item) ?? item;
            const change = changeOf(item.id);
            return [item, change ? { ...current, ...change } : current];
          }),
        ),
    );

  const takePrices = useEffectEvent((ids, prices) =>
    update(
      (id) => ids.includes(id) && (prices.find((one) => one.id === id) ?? { pricePending: false }),
    ),
  );

  // The last rows loaded are the ones on screen.
  const waiting = priced
    .filter((item) => item.pricePending)
    .slice(-PRICES_PER_CALL)
    .map((item) => item.id)
    .join(' ');

  useEffect(() => {
    if (!active || !waiting) return undefined;
    const ids = waiting.split(' ');
    const controller = new AbortController();
    let timer;
    const pollAfter = (waitMs) => {
      timer = setTimeout(async () => {
        const prices = await fetchLowestPrices(ids, pin, controller.signal).catch(() => null);
        if (controller.signal.aborted) return;
        if (prices) takePrices(ids, prices);
        pollAfter(Math.min(waitMs * 1.5, LONGEST_WAIT_MS));
      }, waitMs);
    };
    pollAfter(FIRST_WAIT_MS);
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [active, waiting, pin]);

  const recheck = (productId) => update((id) => id === productId && { pricePending: true });

  return { items: priced, recheck };
}
