import { useCallback, useEffect, useState } from 'react';
import { useArrivingPrices } from './useArrivingPrices';
import { useRequest } from './useRequest';

const DISCOVERY_WAIT_MS = 1500;
const MAX_DISCOVERY_ROUNDS = 12;
const NO_ITEMS = [];

const startOf = (fetchPage, round = 0) => ({ fetchPage, page: 1, round });

function append(items, more) {
  const shown = new Set(items.map((item) => item.id));
  return [...items, ...more.filter((item) => !shown.has(item.id))];
}

/**
 * A list that grows a page at a time from `fetchPage({ page, snapshot }, signal)`, a memoised
 * function. When that changes, the old rows stay until the new first page replaces them, so the
 * component that calls this must be keyed by PIN.
 */
export function useProductPages(fetchPage, pin) {
  const [cursor, setCursor] = useState(() => startOf(fetchPage));
  const [list, setList] = useState({ items: NO_ITEMS, loadNumber: 0 });
  if (cursor.fetchPage !== fetchPage) setCursor(startOf(fetchPage));

  const { loading, failure, retry } = useRequest(
    useCallback(
      async (signal) => {
        const { page, snapshot } = cursor;
        const reply = await cursor.fetchPage({ page, snapshot }, signal);
        if (signal.aborted) return;
        setList((last) => ({
          ...reply,
          items: append(page === 1 ? [] : last.items, reply.items),
          fetchPage: cursor.fetchPage,
          loadNumber: last.loadNumber + (page === 1 ? 1 : 0),
        }));
      },
      [cursor],
    ),
  );

  const isCurrent = list.fetchPage === fetchPage;
  const settled = isCurrent && !loading && !failure;
  const discovering =
    isCurrent && Boolean(list.discovering) && cursor.round < MAX_DISCOVERY_ROUNDS && !failure;

  useEffect(() => {
    if (!discovering || !settled) return undefined;
    const next = startOf(cursor.fetchPage, cursor.round + 1);
    const timer = setTimeout(() => setCursor(next), DISCOVERY_WAIT_MS);
    return () => clearTimeout(timer);
  }, [discovering, settled, cursor]);

  return {
    // Another query's rows may stand in while this one loads, but not once it has failed.
    ...useArrivingPrices(failure && !isCurrent ? NO_ITEMS : list.items, pin),
    /** Goes up each time the list starts again from its first page. */
    loadNumber: list.loadNumber,
    /** The `fetchPage` that the rows came from. */
    source: list.fetchPage,
    loading,
    loadingMore: loading && cursor.page > 1,
    discovering,
    failure,
    retry,
    refresh: () => setCursor(startOf(fetchPage)),
    loadMore: () => {
      if (!settled || !list.hasMore) return;
      setCursor({ ...cursor, page: cursor.page + 1, snapshot: cursor.snapshot ?? list.snapshot });
    },
  };
}
