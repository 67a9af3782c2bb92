import { getJson } from './api';

export const fetchPlace = (pin, signal) => getJson(`/pins/${pin}`, { signal });

export const fetchProduct = (id, pin, signal) =>
  getJson(`/products/${encodeURIComponent(id)}`, { params: { pin }, signal });

/** `params`: category, sort, pin, page and, from the second page on, snapshot. */
export const fetchCategoryPage = (params, signal) => getJson('/products', { params, signal });

/** `params`: q, pin, page, and `submit: 1` when the shopper pressed Search. */
export const fetchSearchPage = (params, signal) => getJson('/products/search', { params, signal });

export const PRICES_PER_CALL = 50;

export async function fetchLowestPrices(ids, pin, signal) {
  const params = { ids: ids.join(','), pin };
  return (await getJson('/products/prices', { params, signal })).items;
}

/** `{ product }`, or for an unknown code `{ name }` with its name if the server knows one. */
export async function findByBarcode(code) {
  try {
    return { product: await getJson(`/products/by-barcode/${code}`) };
  } catch (error) {
    if (error.response?.status !== 404) throw error;
    return { name: error.response.data?.name };
  }
}
