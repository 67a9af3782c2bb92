import { HOUR_MS } from '../../../rules/time.js';
import { readDelivery } from '../delivery.js';
import { cleanText } from '../listing.js';
import {
  countedRows,
  expectIn,
  expectPin,
  flag,
  fromRupees,
  isOneOf,
  pathPart,
  readRows,
  under,
  withQuery,
} from '../reply.js';
import { createTokenCache } from '../transport/token.js';
import { withToken } from '../withToken.js';

const GATEWAY = 'https://apigateway.apollo247.in';
const SITE = 'https://www.apollopharmacy.in';
const IMAGES = 'https://images.apollo247.in/pub/media';
const SEARCH_PATH = '/search-service/v5/fullSearch';
const TOKEN_MS = 11 * HOUR_MS;

export const hosts = ['apigateway.apollo247.in'];

function readProduct(product) {
  const labels = product.additionalDetails?.labels ?? [];
  const packLabels = labels.filter((label) => label !== 'Rx' && label !== 'AD');
  const prescription = flag(product.isPrescriptionRequired) || labels.includes('Rx');
  const slug = pathPart(product.urlKey);
  // The name of the service ("EXPRESS") says nothing about the time.
  const promised = cleanText(product.tatResponse?.value);
  return {
    id: product.sku,
    title: product.name,
    brand: product.brand,
    pack: packLabels.join(', ') || product.unitSize,
    // `price` is the MRP.
    price: fromRupees(product.specialPrice === null ? product.price : product.specialPrice),
    mrp: fromRupees(product.price),
    inStock: isOneOf(product.status, 'in-stock'),
    url: slug && `${SITE}/${prescription ? 'medicine' : 'otc'}/${slug}`,
    imageUrl: under(IMAGES, product.thumbnail),
    prescription,
    sponsored: product.merchandisingText === 'AD' || labels.includes('AD'),
    delivery: promised && readDelivery(promised, Date.now()),
  };
}

export function connect({ http, state, options: { searchPath = SEARCH_PATH } }) {
  async function fetchToken() {
    const url = `${GATEWAY}/auth-service/accessToken`;
    const { accessToken } = (await http.request(url, { priority: 'shopper' })).json();
    expectIn('guest token', typeof accessToken === 'string' && accessToken);
    return { value: accessToken, ttlMs: TOKEN_MS };
  }

  const tokens = createTokenCache({ state, key: 'apollo:token', fetchToken });

  async function locate(place, call) {
    const url = withQuery(`${GATEWAY}/serviceability-api/v1/geocode/serviceable`, {
      pincode: place.pin,
    });
    // The token is fetched alongside to have it ready. The search reports it if that failed.
    const [reply] = await Promise.all([http.request(url, call), tokens.get().catch(() => {})]);
    const { success, data } = reply.json();
    const served = flag(data?.data?.isServiceable);
    expectIn('word on delivery to the PIN', served === false || (served && success === true));
    expectPin(data.data.pincode, place);
    return { served };
  }

  async function search(query, { place }, call) {
    const reply = await withToken(tokens, call, (token, options) =>
      http.request(GATEWAY + searchPath, {
        method: 'POST',
        headers: { authorization: token, 'x-source-service': 'PHARMA_AP_IN' },
        json: {
          query,
          page: 1,
          productsPerPage: 24,
          selSortBy: 'relevance',
          filters: [],
          pincode: place.pin,
        },
        accept: [401],
        ...options,
      }),
    );
    const { errorCode, data } = reply.json();
    expectIn('sign of success', errorCode === 0);
    const products = data.productDetails?.products;
    return readRows(countedRows(products, data.totalProducts), readProduct);
  }

  return { locate, search };
}
