export const SUFFIXES = [
  ...'Plus DS SP MR SR ER CR XR DT OD Forte Advance Max Gold Duo Trio Total Rapid Cold Kid'.split(
    ' ',
  ),
  ...'Junior Night Day Spas Met AM AT AS OR IN OF CT LB OZ CV LS DX MD HD XT NF PA Neo Mix'.split(
    ' ',
  ),
  ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
];

const FORM = /\b(?:tablet|capsule|syrup|suspension|cream|gel|drop|injection|ointment|inhaler)/i;
const STRENGTH = /\d+(?:\.\d+)?(?![\d.]|'s| ?(?:ml|gm|tablets|capsules|effervescent)\b)/gi;

const splice = (text, at, length, insert) => text.slice(0, at) + insert + text.slice(at + length);

/** Titles of other medicines: `title` with a strength or a suffix changed, added or taken away. */
export function otherMedicines(title) {
  const words = title.toLowerCase().split(/[^a-z]+/);
  const titles = [];
  for (const { 0: figure, index } of title.matchAll(STRENGTH)) {
    for (const other of [figure * 2, figure / 2, figure * 10, '']) {
      titles.push(splice(title, index, figure.length, other));
    }
  }
  const form = FORM.exec(title);
  const afterBrand = /^\S+/.exec(title)[0].length;
  const isCounted = form && /, \d+ $/.test(title.slice(0, form.index));
  const places = form && !isCounted ? [afterBrand, form.index - 1] : [afterBrand];
  for (const suffix of SUFFIXES) {
    const written = new RegExp(`(?<=[ -])${suffix}\\b`, 'i').exec(title);
    if (written) titles.push(splice(title, written.index, suffix.length, ''));
    // "Voveran-D T" is "Voveran-DT" again.
    if (
      words.some((word) =>
        word.length < 4
          ? word.includes(suffix.toLowerCase())
          : word.startsWith(suffix.toLowerCase()) && suffix.length > 2,
      )
    )
      continue;
    for (const at of places) titles.push(splice(title, at, 0, ` ${suffix}`));
    titles.push(splice(title, afterBrand, 0, `-${suffix}`), `${title} ${suffix}`);
  }
  if (form && !/\d/.test(title.slice(0, form.index))) {
    for (const strength of ['5 ', '250 ', '40mg ', '0.5% ']) {
      titles.push(splice(title, form.index, 0, strength));
    }
  }
  return titles;
}
