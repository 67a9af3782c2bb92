import { compareListings } from './compare.js';
import { audiencesOf } from './compareTraits.js';

/** "jar", "refill" or undefined. */
export const containerOf = ({ traits }) => traits.find(({ group }) => group === 'container')?.word;

/**
 * What a listing states that another listing of its product may leave out. Two listings that each
 * match a plainer one can conflict only in these.
 */
export function detailsOf(parts) {
  const { traits, figures, form, spf } = parts;
  const details = [form.dose, spf, ...form.textures].filter(Boolean);
  for (const { word } of traits.concat(audiencesOf(parts))) details.push(word);
  for (const { value } of figures.named.concat(figures.told)) details.push(value);
  return details;
}

/** Whether two listings cannot be offers of one product, whatever that product leaves unsaid. */
export function areAtOdds(a, b) {
  const [ours, theirs] = [containerOf(a), containerOf(b)];
  if (ours && theirs && ours !== theirs) return true;
  const { verdict } = compareListings(a, b);
  return verdict === 'different' || verdict === 'other_pack';
}
