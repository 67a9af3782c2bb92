import { nextData } from '../html.js';
import { countedRows, expectIn, flag, fromRupees, readRows, under, withQuery } from '../reply.js';

const SITE = 'https://www.healthkart.com';

export const hosts = ['www.healthkart.com'];

function attribute({ grps }, key) {
  const values = Array.isArray(grps) ? grps.flatMap((group) => group?.values) : [];
  return values.find((value) => value?.nm === key)?.val;
}

/** One page serves every size and flavour. Without `navKey` it would open on another one. */
function productUrl({ urlFragment: path, navKey, pk_type: isPack }) {
  const prefix = /^\/(sv|pk)\//.test(path) ? '' : isPack ? '/pk' : '/sv';
  const page = under(SITE + prefix, path);
  return page && navKey ? withQuery(page.split('?')[0], { navKey }) : null;
}

function isInStock({ oos, ordrEnbld }) {
  const [soldOut, canOrder] = [flag(oos), flag(ordrEnbld)];
  if (soldOut || canOrder === false) return false;
  return (soldOut === false && canOrder) || undefined;
}

function readVariant(variant) {
  // The attributes of a bundle may describe just one of the things in it.
  const single = variant.pk_type ? {} : variant;
  const weight = attribute(single, 'gen-pro-siz');
  return {
    id: variant.id,
    title: variant.nm,
    brand: variant.brName,
    pack: /\d\s?[a-z]/i.test(weight) ? weight : null,
    price: fromRupees(variant.offer_pr),
    mrp: fromRupees(variant.mrp),
    inStock: isInStock(variant),
    url: productUrl(variant),
    imageUrl: variant.m_img?.m_link,
    servings: Number(attribute(single, 'gen-pro-ser-pck')),
    categoryHint: variant.catName,
  };
}

export function connect({ http }) {
  async function search(text, location, call) {
    const reply = await http.request(withQuery(`${SITE}/search`, { txtQ: text }), call);
    const results = nextData(reply.text)?.props?.pageProps?.catL2ResultsSSRData;
    expectIn('search results', results && !results.exception);
    return readRows(countedRows(results.variants, results.total_variants), readVariant);
  }

  return { search };
}
