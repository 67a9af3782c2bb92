import { useEffect, useState } from 'react';
import { QUERY_MAX_LENGTH, QUERY_MIN_LENGTH } from '../../../rules/search.js';
import { useSearchHistoryStore } from '../state/searchHistoryStore';

const DEBOUNCE_MS = 300;

const asQuery = (text) => (text.trim().length >= QUERY_MIN_LENGTH ? text.trim() : null);
const given = (params) => String(params?.q ?? '').slice(0, QUERY_MAX_LENGTH);

const submitted = (text) => ({
  text,
  search: asQuery(text) && { query: asQuery(text), submit: true },
});

/**
 * What is typed, and the `search` to send for it: `{ query, submit }`, or null while the text is
 * too short. `params` are the route's, whose `q` fills the box.
 */
export function useSearchBox(params) {
  const remember = useSearchHistoryStore((history) => history.remember);
  const [{ text, search }, setBox] = useState(() => submitted(given(params)));
  const [seenParams, setSeenParams] = useState(params);
  if (params !== seenParams) {
    setSeenParams(params);
    if (params?.q != null) setBox(submitted(given(params)));
  }

  const typed = asQuery(text);
  const waiting = typed !== null && typed !== search?.query;
  useEffect(() => {
    if (!waiting) return undefined;
    const send = () => setBox((box) => ({ ...box, search: { query: typed, submit: false } }));
    const timer = setTimeout(send, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [waiting, typed]);

  return {
    text,
    search,
    waiting,
    type: (newText) => setBox({ text: newText, search: asQuery(newText) && search }),
    submit: (newText = text) => {
      setBox(submitted(newText));
      if (asQuery(newText)) remember(asQuery(newText));
    },
    rememberQuery: () => remember(search.query),
  };
}
