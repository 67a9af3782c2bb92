const UNPRINTABLE = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}\p{Surrogate}\s]+/gu;
const MAY_NEED_CARE = /[^ -~]| {2}/;

/** Stores' text on one line, with nothing that a terminal or PostgreSQL would act on. */
export const plainText = (text) =>
  (MAY_NEED_CARE.test(text) ? text.replace(UNPRINTABLE, ' ') : text).trim();

/** The three fields that describe a listing, as they are stored and compared. */
export const listingText = ({ title, brand, pack }) => ({
  title: plainText(title),
  brand: (brand && plainText(brand)) || null,
  pack: (pack && plainText(pack)) || null,
});

/** Equal for two listings of one store that are worded alike. */
export const wordingOf = (storeId, { title, brand, pack }) =>
  `${storeId}\n${title}\n${brand ?? ''}\n${pack ?? ''}`.toLowerCase();
