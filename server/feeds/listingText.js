import { quote, refuse } from './refusal.js';
import { isBlank, isYes } from './values.js';

const PACK_ATTRIBUTE = /(?:^|\|) ?(?:pack size|size|weight|volume|net quantity) ?:([^|]{1,60})/i;
const FLAVOUR_ATTRIBUTE = /(?:^|\|) ?flavou?r ?:([^|]{1,60})/i;

/** "(Pack of 3)", unless the row is for one pack or already says how many. */
function multipackNote(count, said) {
  if (!count) return null;
  if (!/^\d{1,3}$/.test(count)) refuse('unreadable multipack', quote(count));
  const stated = new RegExp(String.raw`(?:\bof|\bx|×) ?${count}\b|\b${count} ?(?:x|×|-?pack)`, 'i');
  return Number(count) > 1 && !stated.test(said) ? `(Pack of ${count})` : null;
}

/**
 * A row's `{ title, brand, pack }`. What other columns say of its variant joins the title: left
 * out, two flavours or a pack of three would pass for one product.
 */
export function readText(cell) {
  const optional = (field) => (isBlank(cell(field)) ? null : cell(field));
  const attribute = (pattern) => pattern.exec(cell('attributes'))?.[1].trim() || null;
  const title = optional('title') ?? '';
  if (!/\p{L}/u.test(title)) refuse('no title');
  const pack = optional('pack') ?? attribute(PACK_ATTRIBUTE);

  const said = `${title} ${pack ?? ''}`.toLowerCase();
  const details = [
    optional('strength'),
    optional('flavour') ?? attribute(FLAVOUR_ATTRIBUTE),
    optional('variant'),
    isYes(cell('bundle')) && 'Combo',
    multipackNote(optional('multipack'), said),
  ].filter((detail) => detail && !said.includes(detail.toLowerCase()));
  return { title: [title, ...details].join(' '), brand: optional('brand'), pack };
}
