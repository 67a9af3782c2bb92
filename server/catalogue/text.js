const UNPRINTABLE = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}\p{Surrogate}\s]+/gu;
const TERMINAL_CODES = /\p{Cc}(?<!\s)\[[\d;]{0,20}[a-z]/giu;
const MAY_NEED_CARE = /[^ -~]| {2}/;

/** Stores' text on one line, with nothing that a terminal or PostgreSQL would act on. */
export function plainText(text) {
  if (!MAY_NEED_CARE.test(text)) return text.trim();
  return text.replace(TERMINAL_CODES, '').replace(UNPRINTABLE, ' ').trim().normalize();
}

/** The three fields that describe a listing, as they are stored and compared. */
export const listingText = ({ title, brand, pack }) => ({
  title: plainText(title),
  brand: (brand && plainText(brand)) || null,
  pack: (pack && plainText(pack)) || null,
});

/** Equal for two listings of one store that are worded alike. */
export const wordingOf = (storeId, { title, brand, pack }) =>
  `${storeId}\n${title}\n${brand ?? ''}\n${pack ?? ''}`.toLowerCase();
