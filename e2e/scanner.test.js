import assert from 'node:assert/strict';
import { it } from 'node:test';
import { STARTER_PRODUCTS } from '../server/catalogue/starter/index.js';
import { assertAccessible } from './support/accessibility.js';
import { describeApp, eventually, see } from './support/app.js';
import { fakeCamera } from './support/fakeCamera.js';
import { serverWithFeeds, writeFeed } from './support/feeds.js';
import { button, leaveBy } from './support/shopper.js';

const UNKNOWN_CODE = '8901234567890';
const NAMED_CODE = '8909876543210';

const camera = fakeCamera();
const startServer = () =>
  serverWithFeeds([writeFeed(['barcode,name', `${NAMED_CODE},Qorvex Moringa Drops`])]);

describeApp('Scanner', { startServer, browserArgs: camera.args }, (app) => {
  async function scan(t, code) {
    camera.show(code);
    const { page } = await app.open(t, { permissions: ['camera'] });
    await button(page, 'Scan a barcode').click();
    return page;
  }

  it('check 5: explains a denied camera and offers the settings', async (t) => {
    const { page } = await app.open(t, { permissions: [] });
    await button(page, 'Scan a barcode').click();
    await see(page, 'Camera access is off');
    await assertAccessible(page);
    await button(page, 'Open settings').click();
    await see(page, "browser's settings");
  });

  it("check 6: opens a catalogue barcode's product, and Back skips the scanner", async (t) => {
    const product = STARTER_PRODUCTS.find(({ barcodes }) => barcodes[0]?.length === 13);
    const page = await scan(t, product.barcodes[0]);
    await page.getByRole('heading', { name: product.name }).waitFor();
    await page.waitForURL(`**/product/${product.id}`);

    await leaveBy(page, 'Back');
    await see(page, 'Categories');
  });

  it('check 6: offers a search for an unknown barcode', async (t) => {
    const page = await scan(t, UNKNOWN_CODE);
    await see(page, 'Product not found');
    await assertAccessible(page);
    await button(page, 'Search by name').click();
    assert.equal(await page.getByRole('searchbox').inputValue(), '');
  });

  it('fills in the name of a barcode that has one but no product', async (t) => {
    const page = await scan(t, NAMED_CODE);
    await button(page, 'Search by name').click();
    await eventually(async () =>
      assert.equal(await page.getByRole('searchbox').inputValue(), 'Qorvex Moringa Drops'),
    );
  });

  it('keeps looking at stripes that are no barcode', async (t) => {
    const page = await scan(t, '8901234567891');
    await see(page, 'Hold the barcode inside the frame');
    await assertAccessible(page);
  });
});
