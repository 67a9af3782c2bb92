import { FLUIDS } from './vocabulary/forms.js';
import { MEASURES } from './vocabulary/units.js';

const round = (value, places) => Number(value.toFixed(places));

const plural = (unit) => unit.replace(/y$/, 'ie').replace(/ch$/, 'che') + 's';

/** A bare number in a pack field takes its unit from the form. */
function unitOf({ pack, form }) {
  if (pack.size.counted) return form.dose || form.portion || pack.size.unit || 'piece';
  const forms = form.textures.length > 0 ? form.textures : form.uses;
  return pack.size.unit || (FLUIDS.has(forms.at(-1)) ? 'ml' : 'g');
}

function describeSize({ amount, counted, exact }, unit) {
  if (counted) return `${amount} ${amount === 1 ? unit : plural(unit)}`;
  if (!exact && unit === 'g' && amount >= MEASURES.lb.factor / 5) {
    return `${round(amount / MEASURES.lb.factor, 2)} lb`;
  }
  if (!exact) {
    const [name, { factor }] = unit === 'g' ? ['oz', MEASURES.oz] : ['fl oz', MEASURES.floz];
    return `${round(amount / factor, 2)} ${name}`;
  }
  if (amount < 1000) return `${amount} ${unit}`;
  return `${round(amount / 1000, 6)} ${unit === 'g' ? 'kg' : 'L'}`;
}

/** The pack for people, such as "15 tablets" or "2 x 100 ml"; empty when it is unknown. */
export function describePack(parts) {
  const { size, times } = parts.pack;
  if (parts.bundle) return parts.bundle.length > 0 ? 'Combo' : '';
  if (!size) return '';
  return `${times > 1 ? `${times} x ` : ''}${describeSize(size, unitOf(parts))}`;
}

/** The total over a multipack, or null. */
export function quantityOf(parts) {
  const { size, times } = parts.pack;
  if (!size || parts.bundle) return null;
  return { amount: round(size.amount * times, size.exact ? 3 : 0), unit: unitOf(parts) };
}
