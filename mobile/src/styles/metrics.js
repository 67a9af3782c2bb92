/** A 4 dp grid. `side` is a screen's side margin and `md` the gap between cards. */
export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, side: 20, xl: 24, xxl: 32 };

export const radius = { field: 8, card: 12, bar: 16, pill: 999 };

export const sizes = { touch: 44, control: 48, tablet: 768, column: 640, page: 1120 };

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.06)' },
  floating: { boxShadow: '0 6px 16px rgba(17, 24, 39, 0.22)' },
};

const centred = (maxWidth) => ({ width: '100%', maxWidth, alignSelf: 'center' });

/** Content stays this wide at most, in the middle of a large screen. */
export const widths = { column: centred(sizes.column), page: centred(sizes.page) };
