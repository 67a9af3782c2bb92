import { compareNames } from './compareNames.js';
import { compareAudiences, compareTraits } from './compareTraits.js';
import { compareWording } from './compareWording.js';
import { conflict, doubt, versus } from './findings.js';
import { compareForms, describeForm } from './form.js';
import { missingFrom } from './nameWords.js';
import { comparePacks } from './pack.js';
import { describePack } from './packSize.js';
import { compareFigures, describeFigures } from './strength.js';

const PROTEIN_TOLERANCE = 2;

const result = (verdict, reason) => ({ verdict, reason });

const isSameBrand = (a, b) =>
  a.brand === b.brand || a.brand + a.spelt[0] === b.brand || b.brand + b.spelt[0] === a.brand;

/** The two readings whose brands agree, where a brand field may have named only the maker. */
function alignBrands(a, b) {
  if (isSameBrand(a, b)) {
    const areTradeNames = a.unprefixed?.isMedicine && b.unprefixed?.isMedicine;
    const agree = areTradeNames && a.unprefixed.brand === b.unprefixed.brand;
    return agree && a.isMedicine && b.isMedicine ? [a.unprefixed, b.unprefixed] : [a, b];
  }
  const viaOurs = a.unprefixed?.brand === b.brand;
  const viaTheirs = b.unprefixed?.brand === a.brand;
  if (viaOurs === viaTheirs) return null;
  return viaOurs ? [a.unprefixed, b] : [a, b.unprefixed];
}

/**
 * How many words of their names two matching listings do not share. Where a store has several
 * matches, those further off are more likely its other lines: "Deep Clean Brightening".
 */
export function wordsApart(first, second) {
  const [a, b] = alignBrands(first, second) ?? [first, second];
  return missingFrom(a, b).length + missingFrom(b, a).length;
}

function compareBundles(a, b) {
  if (!a.bundle && !b.bundle) return null;
  if (!a.bundle || !b.bundle) return conflict('only one is a bundle');
  const isEqual =
    a.words.length === b.words.length && a.words.every((word) => b.words.includes(word));
  return isEqual ? null : doubt('the bundles are worded differently');
}

/** "Naturals" only lengthens a brand's name, but after a medicine's it names another product. */
const isNaturalLine = (a, b) =>
  a.isMedicine && b.isMedicine && a.suffixes.includes('natural') && !b.suffixes.includes('natural');

function compareStated(a, b) {
  if (a.spf && b.spf && a.spf !== b.spf) {
    return conflict(`SPF ${versus(a.spf, b.spf)}`);
  }
  if (a.spf !== b.spf && (a.isSpfNamed || b.isSpfNamed)) {
    return doubt('only one has an SPF');
  }
  if (a.protein && b.protein && Math.abs(a.protein - b.protein) > PROTEIN_TOLERANCE) {
    return doubt(`grams of protein: ${versus(a.protein, b.protein)}`);
  }
  if (a.age && b.age && a.age !== b.age) {
    return doubt(`age: ${versus(a.age, b.age)}`);
  }
  if (isNaturalLine(a, b) || isNaturalLine(b, a)) return doubt('only one is the natural line');
  const areTwoHouses =
    a.suffixes.length > 0 &&
    b.suffixes.length > 0 &&
    !a.suffixes.some((s) => b.suffixes.includes(s));
  return areTwoHouses ? doubt(`brand: ${versus(a.suffixes[0], b.suffixes[0])}`) : null;
}

function finding(level, part, describe, a, b) {
  return level === 'agree'
    ? null
    : { level, reason: `${part}: ${versus(describe(a), describe(b))}` };
}

function findings(a, b) {
  return [
    compareBundles(a, b),
    finding(compareFigures(a, b), 'strength', describeFigures, a, b),
    finding(compareForms(a, b), 'form', describeForm, a, b),
    compareNames(a, b),
    compareTraits(a, b),
    compareAudiences(a, b),
    compareStated(a, b),
  ].filter(Boolean);
}

function packsOf(a, b) {
  if (!a.bundle) {
    const packs = comparePacks(a.pack, b.pack);
    // A tub may be sold by its servings alone.
    const isServedAlike = a.servings && a.servings === b.servings && a.pack.times === b.pack.times;
    return packs === 'unknown' && isServedAlike ? 'same' : packs;
  }
  if (a.bundle.length === 0 || b.bundle.length === 0) return 'unknown';
  return a.bundle.join() === b.bundle.join() ? 'same' : 'unknown';
}

/**
 * `{ verdict, reason }` for two results of `readListing`, the same in either order. A conflict in
 * any part makes them `different`; a part that only one states leaves them `unsure`, unless they
 * share a barcode.
 */
export function compareListings(first, second) {
  const sharesBarcode = first.barcodes.some((code) => second.barcodes.includes(code));
  const isUnbranded = !first.brand || !second.brand;
  const aligned = alignBrands(first, second) ?? (isUnbranded && sharesBarcode && [first, second]);
  if (!aligned) {
    const brands = versus(first.brand || 'none', second.brand || 'none');
    return result(sharesBarcode ? 'unsure' : 'different', `brand: ${brands}`);
  }
  const [a, b] = aligned;
  const found = findings(a, b);
  const veto = found.find(({ level }) => level === 'conflict');
  if (veto) return result('different', veto.reason);
  const doubted = !sharesBarcode && (found[0] ?? compareWording(a, b));
  if (doubted) return result('unsure', doubted.reason);

  const packs = packsOf(a, b);
  if (packs === 'same') {
    return result(
      'same',
      sharesBarcode ? 'one barcode' : 'brand, name, strength, form and pack agree',
    );
  }
  if (packs === 'unknown' && sharesBarcode) return result('same', 'one barcode');
  const reason = `pack: ${versus(describePack(a) || 'unknown', describePack(b) || 'unknown')}`;
  return result(packs === 'other' ? 'other_pack' : 'unsure', reason);
}
