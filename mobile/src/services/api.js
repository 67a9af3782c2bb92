import { create, isCancel } from 'axios';
import { API_URL, REQUEST_TIMEOUT_MS } from '../config/server';

/** The one client of our server. The Guide passes `timeout: GUIDE_TIMEOUT_MS`. */
export const api = create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

const TRY_LATER = [408, 429];

/**
 * What a failed call means to the shopper: 'cancelled', 'unserviceable' (the PIN), 'refused' (any
 * other 4xx) or 'unreachable' (offline, slow, busy or broken, so worth another try).
 */
export function failureOf(error) {
  if (isCancel(error)) return 'cancelled';
  const status = error.response?.status;
  if (status === 422) return 'unserviceable';
  return status >= 400 && status < 500 && !TRY_LATER.includes(status) ? 'refused' : 'unreachable';
}

/** The body of a GET. A page from a Wi-Fi log-in portal is a failure, not an answer. */
export async function getJson(url, config) {
  const { data } = await api.get(url, config);
  if (typeof data !== 'object' || data === null) throw new Error('The reply is not JSON.');
  return data;
}
