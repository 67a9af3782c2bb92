import { useCallback, useEffect, useState } from 'react';
import { failureOf } from '../services/api';
import { useOnline } from './useOnline';

/**
 * Runs `request(signal)`, a memoised function or null, and again on `retry` or when the connection
 * changes. An answer is only ever given for the current `request`, so a late one cannot show.
 */
export function useRequest(request) {
  const online = useOnline();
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
  }, [request, attempt, online]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);

  const isCurrent = outcome.request === request;
  const settled = isCurrent && outcome.attempt === attempt;
  return {
    data: isCurrent ? outcome.data : undefined,
    failure: settled ? outcome.failure : undefined,
    loading: Boolean(request) && !settled,
    retry,
  };
}
