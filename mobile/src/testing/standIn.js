import { AxiosError, CanceledError } from 'axios';
import { STORES, storeSearchUrl } from '../../../rules/stores.js';
import { api } from '../services/api';
import { useNetworkStore } from '../state/networkStore';
import { GUIDE_ANSWER, PARACETAMOL, PLACES, VITAMIN_C, VITAMIN_D, fixedOffers } from './fixedData';

const PAGE_SIZE = 20;
const NOT_FOUND = { status: 404, data: { error: 'not_found', message: 'Not found.' } };
const UNSERVICEABLE = { status: 422, data: { error: 'unserviceable', message: 'No prices.' } };

const found = (data) => (data ? { status: 200, data } : NOT_FOUND);
const priced = (product) => ({
  ...product,
  lowestPrice: 199,
  lowestPriceAt: new Date().toISOString(),
});

const pageOf = (products, { page = 1 }) =>
  found({
    items: products.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map(priced),
    page,
    hasMore: products.length > page * PAGE_SIZE,
    snapshot: 'first',
  });

/** The lines of `/offers` for these offers. Every other store has `otherStatus`. */
export function offerLines(offers, otherStatus = 'not_listed') {
  const lines = STORES.map(({ id }) => {
    const offer = offers.find(({ storeId }) => storeId === id);
    const status = offer ? 'offer' : otherStatus;
    return { storeId: id, status, offer, searchUrl: storeSearchUrl(id, 'acme') };
  });
  return [...lines, { done: true, offers }];
}

export const asStream = (lines) => lines.map((line) => `${JSON.stringify(line)}\n`).join('');

function fixedReply({ products, offers }, { url, params }) {
  const last = url.split('/').pop();
  const where = (test) => products.filter(test);
  if (url === '/guide') return found(GUIDE_ANSWER);
  if (url === '/outbound') return { status: 204 };
  if (url === '/offers') return found(asStream(offerLines(offers(params.productId, params.pin))));
  if (url.startsWith('/pins/')) return PLACES[last] ? found(PLACES[last]) : UNSERVICEABLE;
  if (url === '/products')
    return pageOf(
      where((p) => p.categoryId === params.category),
      params,
    );
  if (url === '/products/search') {
    return pageOf(
      where((p) => p.name.toLowerCase().includes(params.q.toLowerCase())),
      params,
    );
  }
  if (url === '/products/prices') {
    return found({ items: where((p) => params.ids.split(',').includes(p.id)).map(priced) });
  }
  if (url.includes('/by-barcode/')) return found(where((p) => p.barcodes.includes(last))[0]);
  const [product] = where((p) => p.id === last);
  return found(product && { ...product, otherPacks: [] });
}

const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * Answers the app's API calls from fixed data, in place of the server.
 *
 * Set `delayMs` for a slow server (past a call's timeout, it times out), `setOffline(true)` for no
 * connection, `setUnreachable(true)` for the same without the system saying so, and
 * `on(path, reply)` for any other answer, such as `{ status: 429 }`. A reply may be a function of
 * the call, and may be async. PINs other than those in `PLACES` are unserviceable.
 */
export function installStandIn() {
  const replies = new Map();
  let unreachable = false;
  const standIn = {
    products: [VITAMIN_C, VITAMIN_D, PARACETAMOL],
    offers: fixedOffers,
    delayMs: 0,
    calls: [],
    callsTo: (url) => standIn.calls.filter((call) => call.url === url),
    on: (url, reply) => replies.set(url, reply),
    setUnreachable: (value) => (unreachable = value),
    setOffline(value) {
      unreachable = value;
      useNetworkStore.setState({ online: !value, reconnectedAt: 0 });
    },
  };

  api.defaults.adapter = async (config) => {
    if (unreachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { url, params = {}, data: body } = config;
    const call = { url, params, body: body && JSON.parse(body), config };
    standIn.calls.push(call);

    const { delayMs } = standIn;
    if (delayMs) await wait(Math.min(delayMs, config.timeout));
    if (delayMs >= config.timeout) throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);

    const reply = replies.get(url) ?? fixedReply(standIn, call);
    const { status = 200, data } = typeof reply === 'function' ? await reply(call) : reply;
    if (config.signal?.aborted) throw new CanceledError();
    const response = { status, data, headers: {}, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
  standIn.setOffline(false);
  return standIn;
}
