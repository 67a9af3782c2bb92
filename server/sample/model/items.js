import { STARTER_PRODUCTS } from '../../catalogue/starter/index.js';
import { between, roll } from './dice.js';
import { readTable } from './table.js';

const MULTIPACK_BELOW_PAISE = 50_000;

const makers = new Map(
  readTable('makers').flatMap(({ maker, brands }) =>
    brands.split(';').map((brand) => [brand, maker]),
  ),
);

function toItem(product, { reach, mrp, flavour, prescription }) {
  const [amount, unit] = product.packSize.split(' ');
  return {
    ...product,
    line: flavour ? product.name.slice(0, -flavour.length - 1) : product.name,
    flavour,
    maker: makers.get(product.brand) ?? product.brand,
    amount: Number(amount),
    unit,
    count: 1,
    reach,
    mrp: Math.round(Number(mrp) * 100),
    prescription: prescription === 'yes',
  };
}

const starterRows = new Map(readTable('starter').map((row) => [row.id, row]));

const starterItems = STARTER_PRODUCTS.filter(({ id }) => starterRows.has(id)).map((product) => ({
  ...toItem(product, starterRows.get(product.id)),
  isStarter: true,
}));

const otherItems = readTable('others').map((row) =>
  toItem({ ...row, servings: null, barcodes: [], ingredients: row.ingredients.split(';') }, row),
);

const isSoldInMultipacks = (item) =>
  item.mrp < MULTIPACK_BELOW_PAISE &&
  !item.prescription &&
  (item.reach === 'wide' || roll('multipack', item.id) < 0.25);

function toMultipack(item) {
  const count = between([2, 3], 'count', item.id);
  return {
    ...item,
    id: `${item.id}-x${count}`,
    count,
    reach: 'fair',
    mrp: item.mrp * count,
    barcodes: [],
    servings: null,
    isStarter: false,
  };
}

/**
 * Everything that any store may sell: the starter products, real products outside the starter
 * catalogue, and multipacks. `line` is the name without its flavour, `mrp` is in paise, and `reach`
 * (wide, fair or narrow) says how many stores list the item.
 */
export const ITEMS = [
  ...starterItems,
  ...otherItems,
  ...starterItems.filter(isSoldInMultipacks).map(toMultipack),
];
