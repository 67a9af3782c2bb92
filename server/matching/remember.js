const LIMIT = 50_000;

/**
 * Caches a function of one string. This sits under every word of every title, where an LRU's
 * bookkeeping costs more than starting afresh now and then.
 */
export function remember(compute) {
  const known = new Map();
  return (text) => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size >= LIMIT) known.clear();
      value = compute(text);
      known.set(text, value);
    }
    return value;
  };
}
