import { createHash } from 'node:crypto';
import { StoreError } from '../errors.js';
import {
  badReply,
  countedRows,
  expectIn,
  fromRupees,
  isOneOf,
  listOf,
  readRows,
} from '../reply.js';
import { createTokenCache } from '../transport/token.js';
import { withToken } from '../withToken.js';

const API = 'https://creatorsapi.amazon/catalog/v1';
const MARKETPLACE = 'www.amazon.in';
const ITEMS_A_CALL = 10;

/** How each credential version signs in. India is in Amazon's European group. */
const SIGN_IN = {
  3.2: {
    url: 'https://api.amazon.co.uk/auth/o2/token',
    encode: (fields) => ({ json: { ...fields, scope: 'creatorsapi::default' } }),
    authorization: (token) => `Bearer ${token}`,
  },
  2.2: {
    url: 'https://creatorsapi.auth.eu-south-2.amazoncognito.com/oauth2/token',
    encode: (fields) => ({
      body: new URLSearchParams({ ...fields, scope: 'creatorsapi/default' }),
    }),
    authorization: (token) => `Bearer ${token}, Version 2.2`,
  },
};

const RESOURCES = [
  'itemInfo.title',
  'itemInfo.byLineInfo',
  'itemInfo.externalIds',
  'itemInfo.productInfo',
  'images.primary.large',
  'offersV2.listings.price',
  'offersV2.listings.availability',
  'offersV2.listings.condition',
  'offersV2.listings.isBuyBoxWinner',
  'offersV2.listings.type',
  'offersV2.listings.dealDetails',
];

export const hosts = [API, ...Object.values(SIGN_IN).map(({ url }) => url)].map(
  (url) => new URL(url).hostname,
);

/** New, and with no subscription, minimum basket or Prime membership attached. */
function isOpenToAll({ condition, type, dealDetails }) {
  expectIn('condition', typeof condition.value === 'string');
  return (
    condition.value === 'New' &&
    (type == null || type === 'LIGHTNING_DEAL') &&
    (dealDetails == null || dealDetails.accessType === 'ALL')
  );
}

const inRupees = (money) => (money?.currency === 'INR' ? fromRupees(money.amount) : NaN);

function readOffer({ price, availability, isBuyBoxWinner }) {
  const isListPrice = price?.savingBasis?.savingBasisType === 'LIST_PRICE';
  return {
    price: inRupees(price?.money),
    mrp: isListPrice ? inRupees(price.savingBasis.money) : null,
    inStock: isOneOf(availability.type, 'IN_STOCK', 'IN_STOCK_SCARCE'),
    featured: isBuyBoxWinner === true,
  };
}

/** The offer in stock that the link opens on, or failing that the cheapest one. */
function chooseOffer(offers) {
  const [best] = listOf(offers)
    .filter(isOpenToAll)
    .map(readOffer)
    .sort((a, b) => b.inStock - a.inStock || b.featured - a.featured || a.price - b.price);
  return best ?? { price: null, inStock: false };
}

function readItem({ asin, itemInfo, images, detailPageURL, offersV2 }) {
  const { eans, upcs } = itemInfo.externalIds ?? {};
  return {
    id: asin,
    title: itemInfo.title.displayValue,
    brand: itemInfo.byLineInfo?.brand?.displayValue,
    pack: itemInfo.productInfo?.size?.displayValue,
    barcodes: [eans?.displayValues, upcs?.displayValues].flat(),
    url: detailPageURL,
    imageUrl: images?.primary?.large?.url,
    ...chooseOffer(offersV2?.listings ?? []),
  };
}

/** Why an ASIN is missing from a reply: null if Amazon does not list it, else a failure. */
function explainMissing(asin, errors) {
  const gone = ({ code, message }) =>
    ['ItemNotAccessible', 'InvalidParameterValue', 'ItemNotFound'].includes(code) &&
    message.includes(asin);
  return errors?.some(gone) ? null : badReply('A product is missing from the reply.');
}

/** The body of a reply, or null if it is Amazon's own "nothing found". */
function readReply(reply) {
  if (reply.status === 403) {
    const why = reply.text.includes('AssociateNotEligible') ? 'too few recent sales' : 'HTTP 403';
    throw new StoreError('blocked', `Amazon refused this account (${why}).`, { status: 403 });
  }
  const body = reply.json();
  expectIn('body', body);
  if (reply.status === 200) return body;
  if (reply.status === 404 && body.type === 'ResourceNotFoundException') return null;
  if (['InvalidPartnerTag', 'InvalidAssociate'].includes(body.reason)) {
    throw new StoreError('credentials', `Amazon refused the partner tag (${body.reason}).`);
  }
  throw badReply(`The store answered with status ${reply.status}.`);
}

export function connect({ http, state, credentials }) {
  const { id, secret, version, partnerTag } = credentials;
  const signIn = SIGN_IN[version];

  async function fetchToken() {
    const fields = { grant_type: 'client_credentials', client_id: id, client_secret: secret };
    const options = { ...signIn.encode(fields), accept: [400], priority: 'shopper' };
    const reply = await http.request(signIn.url, options);
    if (reply.status === 400) throw new StoreError('credentials', 'Amazon refused the sign-in.');
    const { access_token: value, expires_in: seconds } = reply.json();
    expectIn('token', typeof value === 'string' && value && seconds > 0);
    return { value, ttlMs: seconds * 1000 };
  }

  // A stored token belongs to one set of credentials, and must not hide that new ones are wrong.
  const owner = createHash('sha256').update(`${version} ${id} ${secret}`).digest('hex');
  const tokens = createTokenCache({ state, key: `amazon:token:${owner.slice(0, 16)}`, fetchToken });

  async function ask(operation, fields, call) {
    const reply = await withToken(tokens, call, (token, options) =>
      http.request(`${API}/${operation}`, {
        method: 'POST',
        headers: { authorization: signIn.authorization(token), 'x-marketplace': MARKETPLACE },
        json: {
          ...fields,
          partnerTag,
          marketplace: MARKETPLACE,
          condition: 'New',
          resources: RESOURCES,
        },
        accept: [400, 401, 403, 404, 429],
        ...options,
      }),
    );
    if (reply.status !== 429) return readReply(reply);

    const retryAfterMs = /"retryAfterSeconds":\s?(\d{1,6})/.exec(reply.text)?.[1] * 1000;
    await http.slowDown(retryAfterMs);
    throw new StoreError('throttled', 'Amazon asked us to slow down.', { retryAfterMs });
  }

  async function search(keywords, location, call) {
    const fields = { keywords, itemCount: ITEMS_A_CALL, availability: 'IncludeOutOfStock' };
    const body = await ask('searchItems', fields, call);
    if (body === null) return [];
    const { items, totalResultCount } = body.searchResult;
    return readRows(countedRows(items, totalResultCount), readItem);
  }

  async function lookupMany(asins, call) {
    const body = await ask('getItems', { itemIds: [...new Set(asins)], itemIdType: 'ASIN' }, call);
    if (body === null) return asins.map(() => null);
    const drafts = readRows(body.itemsResult?.items ?? [], readItem);
    return asins.map(
      (asin) => drafts.find((draft) => draft.id === asin) ?? explainMissing(asin, body.errors),
    );
  }

  return { search, lookupMany, batchSize: ITEMS_A_CALL };
}
