import { expectIn, flag, fromRupees, readRows, successful, withQuery } from '../reply.js';

const API = 'https://affiliate-api.flipkart.net/affiliate/1.0';
const MAX_QUERY = 80;

export const hosts = ['affiliate-api.flipkart.net'];

/** Brackets, slashes, bars and long queries are refused with status 400. */
function acceptableQuery(text) {
  const plain = text.replace(/[()[\]{}/\\|\s]+/g, ' ').trim();
  if (plain.length <= MAX_QUERY) return plain;
  const lastSpace = plain.lastIndexOf(' ', MAX_QUERY);
  return plain.slice(0, lastSpace > 0 ? lastSpace : MAX_QUERY);
}

/** Zero stands for a missing amount. */
const readAmount = (money) => (money?.currency === 'INR' && fromRupees(money.amount)) || NaN;

function readPack({ size, sizeUnit }) {
  const pack = [size, sizeUnit].filter((part) => typeof part === 'string').join(' ');
  return /\d/.test(pack) && /[a-z]/i.test(pack) ? pack : null;
}

function readProduct({ productBaseInfoV1: product, productShippingInfoV1: shipping }) {
  return {
    id: product.productId,
    title: product.title,
    brand: product.productBrand,
    pack: readPack(product.attributes ?? {}),
    // `flipkartSpecialPrice` is lower, but only after offers that not everyone can use.
    price: readAmount(product.flipkartSellingPrice),
    mrp: readAmount(product.maximumRetailPrice),
    inStock: flag(product.inStock),
    url: product.productUrl,
    imageUrl: product.imageUrls?.['400x400'],
    fee: readAmount(shipping?.shippingCharges),
    categoryHint: product.categoryPath,
  };
}

export function connect({ http, credentials }) {
  const headers = {
    'fk-affiliate-id': credentials.affiliateId,
    'fk-affiliate-token': credentials.token,
  };

  async function search(text, location, call) {
    const url = withQuery(`${API}/search.json`, { query: acceptableQuery(text), resultCount: 10 });
    const body = successful((await http.request(url, { headers, ...call })).json());
    return readRows(body.products ?? body.productInfoList, readProduct);
  }

  async function lookup(id, location, call) {
    const url = withQuery(`${API}/product.json`, { id });
    const reply = await http.request(url, { headers, accept: [404], ...call });
    if (reply.status === 404) return null;
    const draft = readProduct(reply.json());
    expectIn('record of the product asked for', draft.id === id);
    return draft;
  }

  return { search, lookup };
}
