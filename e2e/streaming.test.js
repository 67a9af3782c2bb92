import assert from 'node:assert/strict';
import { it } from 'node:test';
import { storeName } from '../rules/stores.js';
import { assertAccessible } from './support/accessibility.js';
import { describeApp, eventually, sampleServer, see } from './support/app.js';
import { withGate } from './support/gate.js';
import { DOLO, button, changePin, comparisonDone, offerStores } from './support/shopper.js';

const startServer = async () => withGate(await sampleServer());

/** A reply's lines with an offer in stock, dearest first. */
const dearestFirst = ({ lines }) =>
  lines.filter((line) => line.offer?.inStock).sort((a, b) => b.offer.price - a.offer.price);

const finish = (reply) => {
  reply.send(...reply.lines);
  reply.end();
};

describeApp('Offers as they arrive', { startServer }, (app) => {
  it('draws each answer as it comes, and does not take a cut-off reply as final', async (t) => {
    const { page } = await app.open(t, { path: DOLO });
    const reply = await app.server.next();
    await see(page, '0 of 10 stores');
    for (const [index, line] of dearestFirst(reply).slice(0, 3).entries()) {
      reply.send(line);
      await see(page, `${index + 1} of 10 stores`);
    }
    assert.equal((await offerStores(page)).length, 3);

    reply.end();
    await see(page, 'The connection dropped before every store answered');
    assert.match(await page.getByTestId('summary-bar').innerText(), /Cheapest so far/);
    await assertAccessible(page);

    await button(page, 'Try again').click();
    finish(await app.server.next());
    await eventually(async () => {
      assert.ok((await offerStores(page)).length >= 8);
      assert.doesNotMatch(await page.getByTestId('summary-bar').innerText(), /so far/);
    });
  });

  it('never moves a row from under a finger', async (t) => {
    const { page, storeVisits } = await app.open(t, { path: DOLO });
    const reply = await app.server.next();
    const [dearest] = dearestFirst(reply);
    reply.send(dearest);
    const target = button(page, `Go to store: ${storeName(dearest.storeId)}`);
    await target.hover();
    const before = await target.boundingBox();

    await page.mouse.down();
    finish(reply);
    await page.waitForFunction(() => localStorage['supplement-prices/offers']?.includes('dolo'));
    assert.deepEqual(await target.boundingBox(), before);
    await page.mouse.up();

    await eventually(() => assert.deepEqual(storeVisits, [dearest.offer.url]));
    await comparisonDone(page);
    assert.ok((await target.boundingBox()).y > before.y);
  });

  it("drops the old PIN's late reply when the PIN changes", async (t) => {
    const { page } = await app.open(t, { path: DOLO });
    const bengaluru = await app.server.next();
    bengaluru.send(bengaluru.lines.find((line) => line.storeId === 'blinkit'));
    await button(page, 'Go to store: Blinkit').waitFor();

    await changePin(page, '797112');
    const remote = await app.server.next();
    await see(page, '0 of 10 stores');
    assert.deepEqual(await offerStores(page), []);
    finish(bengaluru);
    finish(remote);

    await comparisonDone(page);
    const expected = remote.lines.at(-1).offers.map((offer) => storeName(offer.storeId));
    assert.deepEqual(await offerStores(page), expected);
    assert.ok(!expected.includes('Blinkit'));
    const cache = await page.evaluate(() => JSON.parse(localStorage['supplement-prices/offers']));
    assert.deepEqual(
      cache.state.entries.map((entry) => entry.pin),
      ['797112'],
    );
  });

  it('shows cached offers before the server answers, and warns when it is slow', async (t) => {
    const { page } = await app.open(t, { path: DOLO });
    finish(await app.server.next());
    await comparisonDone(page);
    const stores = await offerStores(page);

    await page.reload();
    const slow = await app.server.next();
    await see(page, 'Prices may be outdated');
    assert.deepEqual(await offerStores(page), stores);
    finish(slow);
    await page.getByText('Prices may be outdated').waitFor({ state: 'detached' });
  });
});
