import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amazonItem, amazonOffer } from './testing/courierScripts.js';
import { BENGALURU, answer, assertHas, failsAs, standIn } from './testing/standIn.js';

const credentials = (version) => ({ id: 'id', secret: 's3cret', version, partnerTag: 'shop-21' });

test('credential version 3.2 signs in with JSON, once, and links stay as they came', async (t) => {
  const { store, first, another, sent } = await standIn(t, 'amazon', {
    credentials: credentials('3.2'),
    affiliateQuery: { tag: 'shop-21' },
  });
  const listing = await first();
  await (await another()).search('other', BENGALURU);

  assertHas(listing, { price: 12000, mrp: 15000, pack: '60 Count', barcodes: ['0036000291452'] });
  assert.equal(store.offerUrl(listing.url), amazonItem('B000000001').detailPageURL);
  const [signIn, ...more] = sent('token');
  assert.deepEqual([signIn.url.host, more], ['api.amazon.co.uk', []]);
  assert.equal(JSON.parse(signIn.body).scope, 'creatorsapi::default');
  const [{ headers, body }] = sent('search');
  assertHas(headers, { authorization: 'Bearer token-1', 'x-marketplace': 'www.amazon.in' });
  assert.doesNotMatch(body, /560001|s3cret/);
});

test('credential version 2.2 signs in with a form and names its version', async (t) => {
  const { search, sent } = await standIn(t, 'amazon', { credentials: credentials('2.2') });
  await search();
  assert.match(sent('token')[0].url.host, /amazoncognito\.com$/);
  assert.equal(new URLSearchParams(sent('token')[0].body).get('scope'), 'creatorsapi/default');
  assert.equal(sent('search')[0].headers.authorization, 'Bearer token-1, Version 2.2');
});

test('only a new offer that is open to every shopper sets the price', async (t) => {
  const { replies, search } = await standIn(t, 'amazon');
  const closed = [
    amazonOffer(90, { type: 'SUBSCRIBE_AND_SAVE' }),
    amazonOffer(91, { type: 'HAUL' }),
    amazonOffer(92, { dealDetails: { accessType: 'PRIME_EXCLUSIVE' } }),
    amazonOffer(93, { type: 'LIGHTNING_DEAL', dealDetails: { accessType: 'PRIME_EARLY_ACCESS' } }),
    amazonOffer(94, { condition: { value: 'Used' } }),
  ];
  const wasPrice = amazonOffer(120);
  wasPrice.price.savingBasis.savingBasisType = 'WAS_PRICE';
  replies.search.searchResult.items = [
    amazonItem('A', [...closed, amazonOffer(120, { isBuyBoxWinner: false })]),
    amazonItem('B', closed),
    amazonItem('C', [
      amazonOffer(110, { type: 'LIGHTNING_DEAL', dealDetails: { accessType: 'ALL' } }),
    ]),
    amazonItem('D', [amazonOffer(120, { availability: { type: 'PREORDER' } })]),
    amazonItem('E', [wasPrice]),
    { ...amazonItem('F'), offersV2: null },
  ];
  assert.deepEqual(
    (await search()).map(({ price, mrp, inStock }) => [price, mrp, inStock]),
    [
      [12000, 15000, true],
      [null, null, false],
      [11000, 15000, true],
      [12000, 15000, false],
      [12000, null, true],
      [null, null, false],
    ],
  );
});

test('look-ups go ten to a call, and are matched by ASIN, not position', async (t) => {
  const { store, replies, sent } = await standIn(t, 'amazon');
  replies.lookup = ({ body }) => {
    const asins = JSON.parse(body).itemIds.filter((asin) => asin !== 'B3' && asin !== 'B4');
    return {
      itemsResult: {
        items: asins.reverse().map((asin) => amazonItem(asin, [amazonOffer(+asin.slice(1))])),
      },
      errors: [{ code: 'ItemNotAccessible', message: 'The ItemId B3 is not accessible.' }],
    };
  };
  const numbers = Array.from({ length: 25 }, (_, index) => index + 1);
  const found = await Promise.allSettled(numbers.map((n) => store.lookup(`B${n}`, BENGALURU)));

  const sizes = sent('lookup').map(({ body }) => JSON.parse(body).itemIds.length);
  assert.deepEqual(
    sizes.sort((a, b) => a - b),
    [5, 10, 10],
  );
  assert.equal(found[2].value, null);
  assert.equal(found[3].reason.kind, 'bad_reply');
  for (const n of numbers.filter((n) => n !== 3 && n !== 4)) {
    assert.equal(found[n - 1].value.price, n * 100);
  }
});

test("only Amazon's own 404 means that nothing was found", async (t) => {
  const { replies, search } = await standIn(t, 'amazon');
  replies.search = answer(404, { type: 'ResourceNotFoundException' });
  assert.deepEqual(await search(), []);
  replies.search = answer(404, { message: 'No such route' });
  await failsAs('bad_reply', search());
});

test('an expired token is renewed once', async (t) => {
  const { replies, search, first, sent } = await standIn(t, 'amazon');
  const results = replies.search;
  replies.token = () => ({ access_token: `token-${sent('token').length}`, expires_in: 3600 });
  replies.search = ({ headers }) => (/token-1/.test(headers.authorization) ? answer(401) : results);
  assert.equal((await first()).price, 12000);

  replies.search = answer(401);
  await failsAs('credentials', search());
  assert.equal(sent('search').length, 4);
});

test('refusals say what is wrong', async (t) => {
  const refusals = [
    ['token', answer(400, { error: 'invalid_client' }), { kind: 'credentials' }],
    ['search', answer(400, { reason: 'InvalidPartnerTag' }), { message: /partner tag/ }],
    ['search', answer(403, { reason: 'AssociateNotEligible' }), { message: /recent sales/ }],
    ['search', answer(429, { retryAfterSeconds: 40 }), { kind: 'throttled', retryAfterMs: 40_000 }],
  ];
  for (const [name, reply, expected] of refusals) {
    const { replies, search } = await standIn(t, 'amazon');
    replies[name] = reply;
    await assert.rejects(search(), expected);
  }
});
