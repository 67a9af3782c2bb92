import { after } from 'node:test';
import { loadPlaces } from '../../places/index.js';
import { startSampleMarket } from '../index.js';

export const DOLO = 'dolo-650-tablet-15';

export const places = loadPlaces();

/** A market with no delays that closes with the test file, and a way to call its stores. */
export async function openMarket(options) {
  const market = await startSampleMarket({ delayMs: 0, ...options });
  after(() => market.close());

  const call = (storeId, path, { json, headers, ...init } = {}) =>
    fetch(market.origins[storeId] + path, {
      redirect: 'manual',
      ...(json && { method: 'POST', body: JSON.stringify(json) }),
      headers: { ...(json && { 'content-type': 'application/json' }), ...headers },
      ...init,
    });

  const read = async (...request) => (await call(...request)).json();

  return { market, call, read };
}

export const paise = (rupees) => Math.round(String(rupees).replace(/[₹,]/g, '') * 100);

export const pageProps = (html) =>
  JSON.parse(/id="__NEXT_DATA__"[^>]*>(.*?)<\/script>/.exec(html)[1]).props.pageProps;
