import { expectIn, flag, fromRupees, listOf, pathPart, readRows, withQuery } from '../reply.js';

const SITE = 'https://www.netmeds.com';
const SEARCH = `${SITE}/ext/search/application/api/v1.0/products`;

export const hosts = ['www.netmeds.com'];

/** A range covers several sizes, and is the price of none in particular. */
function readRange(range) {
  const lowest = fromRupees(range?.min);
  return fromRupees(range?.max ?? range?.min) > lowest ? null : lowest;
}

function readItem({ uid, slug, name, attributes, price, sellable, medias, _custom_json: custom }) {
  const image = medias?.[0]?.url;
  return {
    id: uid,
    title: name,
    // `brand.name` is always "Netmeds", and the marketer is a company, not a brand.
    brand: custom?.brand,
    pack: attributes?.['mstar-packlabel'],
    // `mstar-bestprice` needs a coupon.
    price: readRange(price?.effective),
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
    const { items, page } = (await http.request(url, call)).json();
    if (page?.item_total === 0 && !items?.length) return [];

    const rows = listOf(items).filter((item) => !item?.type || item.type === 'product');
    expectIn('products', rows.length > 0 || !(page?.item_total > 0));
    return readRows(rows, readItem);
  }

  return { search };
}
