import { compareListings } from './compare.js';
import { audiencesOf } from './compareTraits.js';
import { isNaming } from './terms.js';
import { comparePacks } from './pack.js';

/** "jar", "refill" or undefined. */
const containerOf = ({ traits }) => traits.find(({ group }) => group === 'container')?.word;

/** What tells a product from a plainer one that it matches. */
export function detailsOf(parts) {
  const { traits, figures, form, spf } = parts;
  const details = [form.dose, spf, ...form.textures].filter(Boolean);
  for (const { word } of traits.concat(audiencesOf(parts))) details.push(word);
  for (const { value } of figures.named.concat(figures.told)) details.push(value);
  return details;
}

/** All that two listings can conflict in when both match a third, by its wording or its barcode. */
function statementsOf(parts) {
  const { name, figures, form, per, pack } = parts;
  return [
    ...detailsOf(parts),
    ...form.uses,
    ...name.filter(isNaming).map(({ word }) => `named ${word}`),
    ...figures.named.map(({ value, unit }) => `named ${value}${unit}`),
    per && `per ${per}`,
    pack.size && `${pack.times} x ${pack.size.amount}`,
  ].filter(Boolean);
}

/** Whether a listing states something that none of `others` does. */
export function saysMore(parts, others) {
  const known = others.flatMap(statementsOf);
  return statementsOf(parts).some((statement) => !known.includes(statement));
}

/** An `unsure` verdict says nothing of the packs, which may rule a match out all the same. */
export const areOtherPacks = (a, b) =>
  !a.bundle && !b.bundle && comparePacks(a.pack, b.pack) === 'other';

/** Whether two listings cannot be offers of one product, whatever that product leaves unsaid. */
export function areAtOdds(a, b) {
  const [ours, theirs] = [containerOf(a), containerOf(b)];
  if (ours && theirs && ours !== theirs) return true;
  const { verdict } = compareListings(a, b);
  return verdict === 'different' || areOtherPacks(a, b);
}
