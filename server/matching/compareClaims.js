import { against, doubt, list } from './findings.js';
import { isActive, isStrong } from './terms.js';
import * as claims from './vocabulary/claims.js';

const isBare = ({ name, labels, asides }) => name.length + labels.length + asides.length === 0;

/** "Saridon Headache Relief" is Saridon: a store has only added what the trade name is for. */
function saysOnlyItsPurpose(a, b, missing, shared) {
  if (a.isRange || !(shared.length > 0 || isBare(a) || isBare(b))) return false;
  const added = missing.flat().map(({ word }) => word);
  const { words, form } = missing[0].length > 0 ? a : b;
  const isPill = form.dose === 'tablet' || form.dose === 'capsule';
  const isLoneSymptom =
    isPill && claims.INDICATIONS.has(added[0]) && !claims.DRUG_KINDS.has(added[0]);
  return (
    added.every((word) => claims.INDICATIONS.has(word) || claims.PARTS_OF_INDICATIONS.has(word)) &&
    (added.length > 1 || (!isLoneSymptom && words.some((word) => claims.INDICATIONS.has(word))))
  );
}

/** Whether the words that both names have identify a product without the claims `alone`. */
function isAnchored(shared, alone) {
  const has = (terms, words) => terms.some(({ word }) => words.has(word));
  const isMultivitamin = shared.some(({ word }) => word === 'multivitamin');
  if (isMultivitamin && has(alone, claims.MULTIVITAMIN_LINES)) return false;
  if (shared.length > 0 && alone.every(({ word }) => word === 'moisturising')) return true;
  return shared.some(({ group, word }) => group !== 'audience' && !claims.COMMONPLACES.has(word));
}

/**
 * One title may add claims to a name that both share, but two sets of claims are two lines.
 * `missing` is, for each listing, the words of its name that the other lacks.
 */
export function compareClaims(a, b, missing, shared) {
  if (missing.every((terms) => terms.length === 0)) return null;
  const isMedicine = a.isMedicine && b.isMedicine && !shared.some(isStrong);
  const isStrict = isMedicine && !(a.isForSkin && b.isForSkin);
  // Beside the other's own word, even a purpose may be a whole name: "Energy" and "Sleep" tablets.
  const isDose = Boolean(a.form.dose || b.form.dose);
  const isTelling = (term) => !claims.PURPOSES.has(term.word);
  const isOpposed =
    missing.every((terms) => terms.length > 0) &&
    missing.flat().some((term) => isTelling(term) && (isDose || isActive(term)));
  const [ours, theirs] = missing.map((terms) =>
    terms.filter((term) => isStrict || isOpposed || isTelling(term)),
  );
  if (ours.length > 0 && theirs.length > 0) return doubt(`line: ${against(ours, theirs)}`);
  const alone = [...ours, ...theirs];
  const namesLine = alone.length === 1 && claims.LINE_NAMES.has(alone[0].word);
  const isHarmless =
    alone.length === 0 ||
    (a.isTradeName && alone.every(isActive)) ||
    saysOnlyItsPurpose(a, b, missing, shared) ||
    (!isStrict && isAnchored(shared, alone));
  return isHarmless && !namesLine ? null : doubt(`only one says ${list(alone)}`);
}
