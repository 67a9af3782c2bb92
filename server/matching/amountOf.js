/**
 * What a number means. `from` and `to` are the tokens that spell it. Types: `measure` (weight or
 * volume), `count`, `times` (a multipack), `strength`, `per` (the 5 ml of "250 mg/5 ml"), `spf`,
 * `servings`, `protein` (grams a serving), `age`, `bare` (part of the name) and `noise`.
 */
export function amountOf(type, value, unit, from, to) {
  return { type, value, unit, from, to, firm: false };
}
