import {
  countedRows,
  flag,
  fromRupees,
  pathPart,
  readRows,
  successful,
  withQuery,
} from '../reply.js';

const SITE = 'https://www.netmeds.com';
const SEARCH = `${SITE}/ext/search/application/api/v1.0/products`;

export const hosts = ['www.netmeds.com'];

/** A range covers several sizes, and is the price of none in particular. */
function readRange(range) {
  const [lowest, highest] = [range?.min, range?.max ?? range?.min].map(fromRupees);
  if (highest > lowest) return null;
  return highest === lowest ? lowest : NaN;
}

function readItem(item) {
  const { uid, slug, name, attributes, price, moq, sellable, medias, _custom_json: custom } = item;
  const image = medias?.[0]?.url;
  return {
    id: uid,
    title: name,
    // `brand.name` is always "Netmeds", and the marketer is a company, not a brand.
    brand: custom?.brand,
    pack: attributes?.['mstar-packlabel'],
    // `mstar-bestprice` needs a coupon. With a minimum quantity, nobody can buy one pack.
    price: moq?.minimum > 1 ? null : readRange(price?.effective),
    mrp: readRange(price?.marked),
    inStock: flag(sellable),
    url: pathPart(slug) && `${SITE}/product/${slug}`,
    imageUrl: String(image).endsWith('noimage.jpg') ? null : image,
    prescription: attributes?.['mstar-rxrequired'] === 'Rx required',
    categoryHint: attributes?.categorynamelevel1,
  };
}

export function connect({ http }) {
  async function search(text, location, call) {
    const url = withQuery(SEARCH, { q: text, page_size: 20, page_id: '*', filters: false });
    const { items, page } = successful((await http.request(url, call)).json());
    const rows = items?.filter((item) => !item?.type || item.type === 'product');
    return readRows(countedRows(rows, page?.item_total), readItem);
  }

  return { search };
}
