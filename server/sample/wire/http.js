import { parse } from 'node:querystring';

export const cookiesOf = (request) => parse(request.get('cookie') ?? '', '; ');

export const isText = (value) => typeof value === 'string' && value.trim() !== '';

/** A whole number within the range, or undefined. */
export function wholeNumber(value, least, most) {
  const number = /^\d+$/.test(value) ? Number(value) : NaN;
  return number >= least && number <= most ? number : undefined;
}

/** The spot at a request's coordinates, or undefined if they are not numbers. */
export function spotAt(geography, latitude, longitude) {
  const point = [latitude, longitude].map((value) => Number.parseFloat(value));
  return point.every(Number.isFinite) ? geography.atPoint(...point) : undefined;
}

/** A script element that holds JSON. No text in the data can close it. */
export const jsonScript = (attributes, data) =>
  `<script ${attributes}>${JSON.stringify(data).replaceAll('<', '\\u003c')}</script>`;

export const nextData = (page, pageProps) =>
  jsonScript('id="__NEXT_DATA__" type="application/json"', { props: { pageProps }, page });

export const htmlPage = (body) =>
  `<!doctype html><html><head><title>Sample market</title></head><body>${body}</body></html>`;
