/*
 * A product's description may leave unsaid what its listings state: jar or refill, 500 or 1000 mg.
 * A listing that joins and says more than the product and its members do becomes a member,
 * `{ id, source }`, and from then on vetoes the listings that conflict with it. Members never make
 * a match, so matches cannot chain.
 *
 * `unsaved` are the members that the caller has admitted and the log does not hold yet.
 */
import { areAtOdds, saysMore } from '../matching/index.js';

export const memberOf = (storeId, { id, title, brand, pack }) => ({
  id,
  source: { storeId, title, brand, pack },
});

export const memberToRow = ({ product }, { id, source }) => ({
  product_id: product.id,
  store_id: source.storeId,
  listing_id: id,
  title: source.title,
  brand: source.brand,
  pack: source.pack,
});

export const memberFromRow = (row) => memberOf(row.store_id, { ...row, id: row.listing_id });

export function createMembers({ shelf, decisions }) {
  const recorded = new Map();

  const firstAtOdds = (parts, others) =>
    others.find((other) => areAtOdds(parts, shelf.partsOf(other)));

  function isRuledOut({ id, source }, entry) {
    const { linked, unlinked } = decisions.about(source.storeId, { id, ...source });
    return linked ? linked !== entry : unlinked.has(entry);
  }

  /** Of two members that conflict, as two processes may admit at once, the earlier one stands. */
  function standing(entry, unsaved = []) {
    const kept = [];
    for (const member of [...(recorded.get(entry) ?? []), ...unsaved]) {
      if (isRuledOut(member, entry)) continue;
      if (!firstAtOdds(shelf.partsOf(member), [entry, ...kept])) kept.push(member);
    }
    return kept;
  }

  return {
    /** Applies a row of the `product_members` table. */
    record(row) {
      const entry = shelf.find(row.product_id);
      if (entry) recorded.set(entry, (recorded.get(entry) ?? []).concat(memberFromRow(row)));
    },

    hasAny: (entry) => recorded.has(entry),

    /** The member that a listing with these parts conflicts with, if any. */
    vetoOf: (entry, parts, unsaved) => firstAtOdds(parts, standing(entry, unsaved)),

    /** Whether a listing of the product must become a member, and can. */
    isNews(entry, parts, unsaved) {
      const known = [entry, ...standing(entry, unsaved)];
      return saysMore(parts, known.map(shelf.partsOf)) && !firstAtOdds(parts, known);
    },

    /** The products with a member that does not stand, whose rows need another look. */
    contestedIds: () =>
      [...recorded]
        .filter(([entry, members]) =>
          members.length > 1
            ? standing(entry).length < members.length
            : isRuledOut(members[0], entry),
        )
        .map(([entry]) => entry.product.id),
  };
}
