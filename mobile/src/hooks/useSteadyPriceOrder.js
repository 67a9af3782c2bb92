import { useMemo, useState } from 'react';
import { byLowestPrice } from '../utils/listPrice';

/**
 * Keeps a list from `useProductPages` in order of price while its prices arrive, until `hold` is
 * called: from the shopper's first touch, rows keep their places and may end up `outOfOrder`.
 */
export function useSteadyPriceOrder({ items, loadNumber }, enabled) {
  const [held, setHeld] = useState(null);
  const places = held?.loadNumber === loadNumber ? held.places : null;

  const ordered = useMemo(() => {
    if (!enabled) return items;
    if (!places) return [...items].sort(byLowestPrice);
    const placeOf = ({ id }) => places.get(id) ?? places.size;
    return [...items].sort((a, b) => placeOf(a) - placeOf(b));
  }, [items, enabled, places]);

  return {
    items: ordered,
    outOfOrder:
      enabled &&
      ordered.some((item, index) => index > 0 && byLowestPrice(ordered[index - 1], item) > 0),
    hold: () => {
      if (places) return;
      setHeld({ loadNumber, places: new Map(ordered.map(({ id }, index) => [id, index])) });
    },
  };
}
