import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { failureOf } from '../services/api';
import { streamOffers } from '../services/offers';
import { findCached, useOfferCacheStore } from '../state/offerCacheStore';
import { mergeAnswers, nextExpiry } from '../utils/answers';
import { useDebounced } from './useDebounced';
import { useOnline } from './useOnline';
import { useRequest } from './useRequest';

const SLOW_MS = 3000;

const isRefusal = (failure) => failure === 'refused' || failure === 'unserviceable';

async function compare({ productId, pin, signal, onAnswers }) {
  const cache = useOfferCacheStore.getState;
  try {
    const answers = await streamOffers({ productId, pin, signal, onAnswers });
    if (signal.aborted) return;
    const last = findCached(cache(), productId, pin)?.answers ?? [];
    onAnswers(answers);
    cache().keep({ productId, pin, answers: mergeAnswers(last, answers) });
  } catch (error) {
    if (isRefusal(failureOf(error))) cache().forget(productId);
    throw error;
  }
}

/**
 * The stores' answers for a product at a PIN: the cached ones at once, each replaced as its store
 * answers. The component that calls this must be keyed by product and PIN.
 */
export function useComparison(productId, pin, now) {
  const online = useOnline();
  const focused = useIsFocused();
  const cached = useOfferCacheStore((cache) => findCached(cache, productId, pin));
  const [heard, setHeard] = useState({ answers: [], count: 0 });

  const { loading, failure, retry } = useRequest(
    useCallback(
      (signal) => {
        const onAnswers = (answers) =>
          setHeard((last) => ({
            answers: mergeAnswers(last.answers, answers),
            count: answers.length,
          }));
        setHeard((last) => (last.count > 0 ? { ...last, count: 0 } : last));
        return compare({ productId, pin, signal, onAnswers });
      },
      [productId, pin],
    ),
  );

  // Once only: after a failure it is the shopper, or the connection's return, that asks again.
  const due = focused && !loading && !failure && Boolean(cached) && nextExpiry(cached) <= now;
  useEffect(() => {
    if (due) retry();
  }, [due, retry]);

  const silent = loading && heard.count === 0;
  const slow = useDebounced(silent, SLOW_MS, false) && silent;

  const answers = useMemo(
    () => (isRefusal(failure) ? [] : mergeAnswers(cached?.answers ?? [], heard.answers)),
    [failure, cached, heard.answers],
  );

  return {
    answers,
    answered: heard.count,
    loading,
    failure,
    online,
    /** Some store has never been heard, so a better offer may yet come. */
    partial: !cached,
    outdated: !online || slow || (failure === 'unreachable' && Boolean(cached)),
    refresh: retry,
  };
}
