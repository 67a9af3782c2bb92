/** The areas that a price can hold in. A store's own city is "city:<its name for it>". */
export const COUNTRY = 'country';

export const pinArea = (pin) => `pin:${pin}`;
