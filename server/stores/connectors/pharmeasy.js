import { Cookie } from 'tough-cookie';
import { istDay } from '../../../rules/time.js';
import { readDelivery } from '../delivery.js';
import { nextData } from '../html.js';
import { cleanText } from '../listing.js';
import {
  expectIn,
  expectPin,
  flag,
  fromRupees,
  isRecord,
  listOf,
  pathPart,
  readRows,
  successful,
  withQuery,
  wrongLocation,
} from '../reply.js';

const SITE = 'https://pharmeasy.in';
const PAGES = new Map([
  [1, 'online-medicine-order'],
  [2, 'health-care/products'],
]);
const SUGGESTION = 0;

// One host only: a redirect to another would lose the PIN, and be answered for Mumbai.
export const hosts = ['pharmeasy.in'];

function pageUrl({ type, slug }) {
  expectIn('product link', PAGES.has(type) && pathPart(slug));
  return `${SITE}/${PAGES.get(type)}/${slug}`;
}

function isInStock({ isAvailable, productAvailabilityFlags: flags }) {
  const answers = [flag(isAvailable), flag(flags?.isAvailable)];
  if (answers.includes(false) || flag(flags?.notifyMe)) return false;
  return answers.includes(true) || undefined;
}

/** The fields that search rows and product pages have in common. */
function readProduct(product) {
  const ref = { id: pathPart(product.productId), type: product.productType, slug: product.slug };
  const images = Array.isArray(product.damImages) ? product.damImages : [];
  return {
    id: ref.id,
    ref,
    title: product.name,
    brand: product.consumerBrandName,
    pack: product.measurementUnit,
    inStock: isInStock(product),
    url: pageUrl(ref),
    imageUrl: (images.find((image) => image?.face === 'front') ?? images[0])?.url,
    prescription: flag(product.isRxRequired),
    categoryHint: ref.type === 1 ? 'medicine' : null,
  };
}

/** A search row's price may include a coupon, and nothing in the row says whether it does. */
const readRow = (row) => ({ ...readProduct(row), price: null, mrp: fromRupees(row.mrpDecimal) });

function readPagePrice({ minQuantity, isBestOfferApplied, assuredDiscountPrice, salePrice }) {
  if (minQuantity > 1) return null;
  const hasCoupon = flag(isBestOfferApplied);
  if (hasCoupon === undefined) return NaN;
  return fromRupees(hasCoupon ? assuredDiscountPrice : salePrice);
}

/** The latest time in an estimate. Its zone is not documented, so readable wording outranks it. */
function readEstimate({ time, maxEddTime }, now) {
  const wording = cleanText(time);
  if (!wording) return null;
  const worded = readDelivery(wording, now);

  const latest = readDelivery(maxEddTime, now);
  const agrees = !worded || (worded.wholeDay && istDay(worded.by) === istDay(latest?.by));
  return latest?.by && agrees ? latest : worded;
}

export function connect({ http }) {
  async function locate(place, call) {
    const url = withQuery(`${SITE}/api/app/fetchPincodeDetails`, { pincode: place.pin });
    const { data } = successful((await http.request(url, call)).json());
    expectIn('word on delivery to the PIN', isRecord(data));
    expectPin(successful(data).pincode, place);
    if (!data.cityAttributes) return { served: false };

    const { id, isMedicine } = data.cityAttributes;
    const served = flag(isMedicine);
    expectIn('city', served !== undefined && /^\d{1,9}$/.test(id));
    return { served, cityId: id };
  }

  /** Without both cookies the site answers for Mumbai. No jar is kept, so it cannot reset them. */
  async function askAt({ place, cityId }, url, options) {
    const cookie = `X-Pincode=${place.pin}; X-Default-City=${cityId}`;
    const headers = { cookie, 'x-pincode': place.pin };
    const reply = await http.request(url, { headers, ...options });
    for (const line of [reply.headers['set-cookie'] ?? []].flat()) {
      const changed = Cookie.parse(line);
      if (changed?.key === 'X-Pincode') expectPin(changed.value, place);
    }
    return reply;
  }

  async function search(text, location, call) {
    const url = withQuery(`${SITE}/api/search/search/`, { q: text, page: 1 });
    const { data } = successful((await askAt(location, url, call)).json());
    const rows = listOf(data.products).filter((row) => row?.productType !== SUGGESTION);
    return readRows(rows, readRow);
  }

  async function lookup(ref, location, call) {
    const reply = await askAt(location, pageUrl(ref), { accept: [404, 410], ...call });
    if (reply.status !== 200) return null;

    // The page's JSON-LD has the coupon price.
    const { props } = nextData(reply.text) ?? {};
    if (props?.pincodeFailure) throw wrongLocation();
    const product = props?.pageProps?.productDetails;
    expectIn('record of the product asked for', String(product?.productId) === ref.id);
    return {
      ...readProduct({ productType: ref.type, slug: ref.slug, ...product }),
      price: readPagePrice(product),
      mrp: fromRupees(product.costPrice),
    };
  }

  async function delivery({ id }, location, call) {
    const url = `${SITE}/api/otc/fetchOtcEdd/${id}`;
    const reply = await askAt(location, url, { accept: [204, 400, 404, 422, 500], ...call });
    return reply.status === 200 ? readEstimate(reply.json().edd ?? {}, Date.now()) : null;
  }

  return { locate, search, lookup, delivery, needsConfirming: true };
}
