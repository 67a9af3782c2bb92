const MAX_URL_LENGTH = 2000;

/** An https URL with no port or user name, or null. Stores' older records still say http. */
export function secureUrl(text) {
  if (typeof text !== 'string' || text.length > MAX_URL_LENGTH) return null;
  const url = URL.parse(text);
  if (!['http:', 'https:'].includes(url?.protocol)) return null;
  if (url.port || url.username || url.password) return null;
  url.protocol = 'https:';
  return url;
}

/** A URL on one of a store's own `sites`, or null. */
export function siteUrl(text, sites) {
  const url = secureUrl(text);
  return url && sites.includes(url.hostname.replace(/^www\./, '')) ? url : null;
}

/** The link that a shopper opens: on the store's own site, with the operator's parameters. */
export function offerLink(text, sites, affiliateQuery) {
  // An Admitad tracking link holds the store's own address in `ulp`.
  const url = siteUrl(text, sites) ?? siteUrl(secureUrl(text)?.searchParams.get('ulp'), sites);
  if (!url) return null;
  for (const [name, value] of Object.entries(affiliateQuery)) {
    // Setting a parameter re-encodes all of them, and Amazon's links must stay as they came.
    if (url.searchParams.getAll(name).join() !== value) url.searchParams.set(name, value);
  }
  return url.href;
}
