import { useCallback, useEffect, useState } from 'react';
import { failureOf } from '../services/api';
import { useNetworkStore } from '../state/networkStore';

// The system reports a connection before it carries requests, so the first tries may fail.
const SETTLING_MS = 10_000;
const SETTLING_RETRY_MS = 2000;

/**
 * Runs `request(signal)`, a memoised function or null, and again on `retry` or, after a failure,
 * when the connection returns. An answer is only given for the current `request`, so a late one
 * cannot show.
 */
export function useRequest(request) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    if (!request) return undefined;
    const controller = new AbortController();
    const settle = (result) => {
      if (controller.signal.aborted) return;
      setOutcome((last) => ({
        data: last.request === request ? last.data : undefined,
        ...result,
        request,
        attempt,
      }));
    };
    request(controller.signal).then(
      (data) => settle({ data }),
      (error) => settle({ failure: failureOf(error) }),
    );
    return () => controller.abort();
  }, [request, attempt]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);

  const isCurrent = outcome.request === request;
  const settled = isCurrent && outcome.attempt === attempt;
  const failure = settled ? outcome.failure : undefined;

  useEffect(() => {
    if (failure !== 'unreachable') return undefined;
    const { online, reconnectedAt } = useNetworkStore.getState();
    if (online && Date.now() - reconnectedAt < SETTLING_MS) {
      const timer = setTimeout(retry, SETTLING_RETRY_MS);
      return () => clearTimeout(timer);
    }
    return useNetworkStore.subscribe((network) => network.online && retry());
  }, [failure, retry]);

  return {
    data: isCurrent ? outcome.data : undefined,
    failure,
    loading: Boolean(request) && !settled,
    retry,
  };
}
