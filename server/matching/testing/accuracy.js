import { verdictOf } from './listing.js';

/** Precision and recall of the verdict `same` over labelled pairs. */
export function scorePairs(pairs) {
  const judged = pairs.map((pair) => ({ ...pair, verdict: verdictOf(pair.a, pair.b) }));
  const count = (test) => judged.filter(test).length;
  const labelled = count(({ label }) => label === 'same');
  const found = count(({ verdict }) => verdict === 'same');
  const right = count(({ label, verdict }) => label === 'same' && verdict === 'same');
  const agreed = count(({ label, verdict }) => label === verdict);
  return { labelled, found, right, agreed, precision: right / found, recall: right / labelled };
}
