import { parseRupees } from '../../rules/money.js';
import { StoreError } from './errors.js';

const MAX_ROWS = 300;

export const badReply = (message) => new StoreError('bad_reply', message);

export const wrongLocation = () =>
  new StoreError('wrong_location', 'The store answered for another location.');

/** Throws unless a reply holds `what` in the expected shape. */
export function expectIn(what, holds) {
  if (!holds) throw badReply(`The reply has no readable ${what}.`);
}

export const isRecord = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const hasContent = (value) => (value instanceof Object ? Object.keys(value).length > 0 : value);

/** A reply's body, unless it reports a failure, which stores also send with status 200. */
export function successful(body) {
  const { success, is_success: isSuccess, error, errors } = body ?? {};
  const failed = [success, isSuccess].includes(false) || [error, errors].some(hasContent);
  expectIn('sign of success', isRecord(body) && !failed);
  return body;
}

/** The rows of a reply. A missing list is a failure; only an empty one means "no results". */
export function listOf(rows) {
  expectIn('list of products', Array.isArray(rows));
  return rows.slice(0, MAX_ROWS);
}

/** The rows of a reply that also counts its matches. With none, the count must not say otherwise. */
export function countedRows(rows, total) {
  if (rows == null && total === 0) return [];
  expectIn('products', listOf(rows).length > 0 || !(total > 0));
  return listOf(rows);
}

/** Reads each row into a draft listing. A row on which `read` throws becomes `{ row, error }`. */
export function readRows(rows, read) {
  return listOf(rows).map((row) => {
    try {
      return read(row);
    } catch (error) {
      return { row, error };
    }
  });
}

/** Paise from rupees. NaN marks an unreadable amount, since a null price says "there is none". */
export const fromRupees = (value) => parseRupees(value) ?? NaN;

/** A yes or no as stores write it, or undefined if the value is neither. */
export function flag(value) {
  if ([true, 1, '1'].includes(value)) return true;
  return [false, 0, '0'].includes(value) ? false : undefined;
}

/** Whether a status word is one of `words`, or undefined if there is no such word. */
export const isOneOf = (status, ...words) =>
  typeof status === 'string' && status !== '' ? words.includes(status) : undefined;

/** An id or slug that is safe as one part of a URL's path, or undefined. */
export function pathPart(value) {
  const text = Number.isSafeInteger(value) ? String(value) : value;
  const isSafe = typeof text === 'string' && /^\w[^\s/\\?#\p{C}]{0,299}$/u.test(text);
  return isSafe ? text : undefined;
}

/** `base` with a path that a store gave, or null if that is not a path. */
export const under = (base, path) =>
  typeof path === 'string' && path.startsWith('/') ? base + path : null;

export function withQuery(address, parameters) {
  // Flipkart does not read "+" as a space, and every store reads "%20".
  return `${address}?${String(new URLSearchParams(parameters)).replaceAll('+', '%20')}`;
}

/** Throws if a reply names a PIN, and it is not the one asked about. */
export function expectPin(named, place) {
  if (named != null && named !== '' && String(named) !== place.pin) throw wrongLocation();
}
