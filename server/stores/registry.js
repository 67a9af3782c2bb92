const AMAZON_DISCLOSURE = 'As an Amazon Associate we earn from qualifying purchases.';
const AMAZON_NOTICES = [
  'Product prices and availability are accurate as of the date/time indicated and are subject to ' +
    'change. Any price and availability information displayed on Amazon.in at the time of ' +
    'purchase will apply to the purchase of this product.',
  'CERTAIN CONTENT THAT APPEARS IN THIS APPLICATION COMES FROM AMAZON. THIS CONTENT IS PROVIDED ' +
    '‘AS IS’ AND IS SUBJECT TO CHANGE OR REMOVAL AT ANY TIME.',
];

/**
 * What is known of a store even while it is switched off. Its wire format is in
 * `connectors/<id>.js`, which is loaded only when the store is on.
 *
 * - `scope`: what a price depends on. `sites`: where its links may lead, with or without "www.".
 * - `confirmsCoverage`: the store itself says whether it serves a PIN.
 * - `credentials`: settings that its route needs, by the name the connector reads them under.
 * - `options`: settings that it can do without. Either kind may have a `pattern` with an
 *   `example`, and a `sample` value if the sample market needs a particular one.
 * - `tag`: the link parameter that carries one of the credentials as the affiliate tag.
 * - `keepMs`, `notices`, `disclosure`: what its terms require of API content and of tagged links.
 * - `advice`: what to tell the operator about a kind of failure, where advice.js would mislead.
 */
const entry = (id, scope, sites, more) => ({
  id,
  scope,
  sites,
  budget: { perSecond: 1, burst: 10, queue: 3 },
  confirmsCoverage: scope !== 'country',
  credentials: {},
  options: {},
  keepMs: null,
  notices: [],
  ...more,
});

export const REGISTRY = [
  entry('amazon', 'country', ['amazon.in'], {
    budget: { perSecond: 1, burst: 1, queue: 3, perDay: 8640 },
    credentials: {
      id: { name: 'AMAZON_CREDENTIAL_ID' },
      secret: { name: 'AMAZON_CREDENTIAL_SECRET' },
      version: {
        name: 'AMAZON_CREDENTIAL_VERSION',
        pattern: /^[23]\.2$/,
        example: '3.2 or 2.2',
        sample: '3.2',
      },
      partnerTag: { name: 'AMAZON_PARTNER_TAG' },
    },
    tag: { parameter: 'tag', credential: 'partnerTag' },
    keepMs: 3_600_000,
    notices: AMAZON_NOTICES,
    disclosure: AMAZON_DISCLOSURE,
    advice: { blocked: 'API access needs 10 qualifying sales in 30 days. See Associates Central.' },
  }),
  entry('flipkart', 'country', ['flipkart.com', 'dl.flipkart.com'], {
    budget: { perSecond: 20, burst: 20, queue: 60 },
    credentials: {
      affiliateId: { name: 'FLIPKART_AFFILIATE_ID' },
      token: { name: 'FLIPKART_AFFILIATE_TOKEN' },
    },
    tag: { parameter: 'affid', credential: 'affiliateId' },
    advice: { blocked: 'Check FLIPKART_AFFILIATE_TOKEN. Making a new token disables the old one.' },
  }),
  entry('tata1mg', 'city', ['1mg.com']),
  entry('pharmeasy', 'pin', ['pharmeasy.in']),
  entry('netmeds', 'country', ['netmeds.com']),
  entry('apollo', 'pin', ['apollopharmacy.in', 'apollo247.com'], {
    options: {
      searchPath: {
        name: 'APOLLO_SEARCH_PATH',
        pattern: /^(\/[\w.-]+)+$/,
        example: '/search-service/v5/fullSearch',
      },
    },
  }),
  entry('blinkit', 'pin', ['blinkit.com']),
  entry('zepto', 'pin', ['zepto.com', 'zeptonow.com'], {
    confirmsCoverage: false,
    advice: { credentials: 'Sign in with "login zepto", using the same database as the server.' },
  }),
  entry('bigbasket', 'pin', ['bigbasket.com']),
  entry('healthkart', 'country', ['healthkart.com']),
];
