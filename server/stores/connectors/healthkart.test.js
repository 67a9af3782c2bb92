import assert from 'node:assert/strict';
import { test } from 'node:test';
import { healthkartVariant as variant } from './testing/courierScripts.js';
import { assertHas, failsAs, standIn } from './testing/standIn.js';

const resultsOf = (replies) => replies.search.props.pageProps.catL2ResultsSSRData;

test('1 kg and 2 kg on one page each get their own price and link', async (t) => {
  const { replies, search } = await standIn(t, 'healthkart');
  resultsOf(replies).variants = [variant(1, '1 kg', 2399), variant(2, '2 kg', 4499)];
  const [small, large] = await search();
  assertHas(small, { pack: '1 kg', price: 239900, servings: 30 });
  assertHas(large, {
    pack: '2 kg',
    price: 449900,
    url: 'https://www.healthkart.com/sv/sunvita-whey/SP-7?navKey=VRNT-2',
  });
});

test('a sold-out whey gets no price from the shaker beside it', async (t) => {
  const { replies, search } = await standIn(t, 'healthkart');
  resultsOf(replies).variants = [
    variant(1, '2 kg', 0, { oos: true }),
    variant(2, '1 kg', 2399, { ordrEnbld: false }),
    variant(3, '500 ml', 299, { nm: 'Sunvita Shaker' }),
  ];
  const [soldOut, notOrderable] = await search();
  assertHas(soldOut, { price: null, inStock: false });
  assertHas(notOrderable, { price: 239900, inStock: false });
});

test('a bundle links to /pk, and a prefix is never doubled', async (t) => {
  const { replies, search } = await standIn(t, 'healthkart');
  resultsOf(replies).variants = [
    variant(1, '1 kg', 99, { pk_type: 1 }),
    variant(2, '1 kg', 99, { urlFragment: '/sv/whey/SP-8' }),
  ];
  const [bundle, single] = await search();
  assert.deepEqual([new URL(bundle.url).pathname, bundle.pack], ['/pk/sunvita-whey/SP-7', null]);
  assert.equal(new URL(single.url).pathname, '/sv/whey/SP-8');
});

test('an empty list is no results, unless it comes with a count or an exception', async (t) => {
  const { replies, search } = await standIn(t, 'healthkart');
  resultsOf(replies).variants = [];
  assert.deepEqual(await search(), []);
  for (const more of [{ total_variants: 3 }, { total_variants: 0, exception: true }]) {
    Object.assign(resultsOf(replies), more);
    await failsAs('bad_reply', search());
  }
});
