import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { assertAccessible } from './support/accessibility.js';
import { SMALL_PHONE, describeApp, enterPin, eventually, see } from './support/app.js';
import { addReminder } from './support/reminders.js';
import { comparisonDone, leaveBy, openTab } from './support/shopper.js';

const press = (page, name) => page.getByRole('button', { name }).click();

describeApp('Settings', {}, (app) => {
  test('acceptance 12: deleting local data returns to PIN entry with nothing left', async (t) => {
    const { page } = await app.open(t, { path: '/product/shelcal-500-tablet-15' });
    await comparisonDone(page);
    await press(page, /^Save/);
    await leaveBy(page, 'Back');
    await see(page, 'Shelcal 500 Tablet');
    await openTab(page, 'Reminders');
    await addReminder(page, { name: 'Vitamin D' });
    await openTab(page, 'Guide');
    await page.getByLabel('Your question').fill('strong bones');
    await press(page, /^Ask$/);
    await see(page, 'From our notes');

    await openTab(page, 'Settings');
    await press(page, 'Delete all local data');
    await see(page, 'This cannot be undone');
    await assertAccessible(page);
    await press(page, /^Delete$/);
    await page.getByLabel('Delivery PIN code').waitFor();
    await eventually(async () =>
      assert.deepEqual(await page.evaluate(() => Object.keys(localStorage)), []),
    );

    await enterPin(page, '110001');
    await page.getByRole('tab', { name: 'Home', selected: true }).waitFor();
    assert.equal(await page.getByText('Shelcal').count(), 0);
    await openTab(page, 'Reminders');
    await see(page, 'No reminders yet');
    await openTab(page, 'Guide');
    await see(page, 'Try asking');
  });

  test('it shows the disclaimer, tracking and credits, and changes the PIN', async (t) => {
    const { page } = await app.open(t, { viewport: SMALL_PHONE });
    await openTab(page, 'Settings');
    await see(page, 'does not diagnose, treat or prescribe');
    await see(page, 'Off on this device');
    await see(page, /GeoNames.*CC BY 4\.0/);
    await assertAccessible(page);

    await press(page, 'Change PIN, 560001');
    await page.getByLabel('Delivery PIN code').fill('110001');
    await press(page, 'Continue');
    await page.getByRole('button', { name: 'Change PIN, 110001' }).waitFor();
  });

  test('reminders are exported as a text file', async (t) => {
    const { page } = await app.open(t);
    await openTab(page, 'Reminders');
    await addReminder(page, { name: 'विटामिन D', times: ['08:00', '20:00'] });
    await openTab(page, 'Settings');

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      press(page, 'Export reminders'),
    ]);
    assert.equal(download.suggestedFilename(), 'reminders.txt');
    assert.match(
      await text(await download.createReadStream()),
      /विटामिन D\n {2}Times: 08:00, 20:00\n {2}Days: Every day/,
    );
  });
});
