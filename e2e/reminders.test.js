import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible } from './support/accessibility.js';
import { SMALL_PHONE, describeApp, see } from './support/app.js';
import { addReminder, fillReminder } from './support/reminders.js';
import { button, leaveBy, openTab } from './support/shopper.js';

const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, .*Edit$`) });
const nameField = (page) => page.getByLabel('Supplement name');

async function openReminders(app, t, options) {
  const { page } = await app.open(t, options);
  await openTab(page, 'Reminders');
  return page;
}

async function swipeLeft(page, target) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

describeApp('reminders', {}, (app) => {
  test('acceptance 8 and 9: a reminder is added, listed, switched off and on, and kept', async (t) => {
    const page = await openReminders(app, t);
    await see(page, 'No reminders yet');
    await assertAccessible(page);

    await addReminder(page, { name: 'Vitamin D', times: ['08:00'] });
    await page.getByRole('heading', { name: '08:00' }).waitFor();
    await see(page, 'Every day');
    await see(page, 'Notifications off');
    await assertAccessible(page);

    const toggle = (checked) => page.getByRole('switch', { name: 'Vitamin D at 08:00', checked });
    await toggle(true).click();
    await toggle(false).waitFor();
    await page.reload();
    await toggle(false).press('Space');
    await toggle(true).waitFor();
  });

  test('the list is grouped by time, and a tap edits', async (t) => {
    const page = await openReminders(app, t, { viewport: SMALL_PHONE });
    await addReminder(page, { name: 'Calcium', times: ['21:00', '07:30'], without: ['Sunday'] });
    await addReminder(page, { name: 'Iron', times: ['13:00'] });
    const headings = page.getByRole('heading', { level: 2 });
    assert.deepEqual(await headings.allTextContents(), ['07:30', '13:00', '21:00']);
    await assertAccessible(page);

    await row(page, 'Calcium').last().click();
    await page.getByLabel('Dose note').fill('after food');
    await button(page, 'Remove time 1').click();
    await page.getByLabel('Start date').fill('2099-03-04');
    await assertAccessible(page);
    await leaveBy(page, 'Save');
    await see(page, 'after food · Mon to Sat · starts 4 Mar 2099');
    assert.deepEqual(await headings.allTextContents(), ['13:00', '21:00']);
  });

  test('a swipe deletes, and so does the button in the editor', async (t) => {
    const page = await openReminders(app, t, { hasTouch: false, isMobile: false });
    await addReminder(page, { name: 'Iron' });
    await addReminder(page, { name: 'Zinc' });

    await swipeLeft(page, row(page, 'Iron'));
    await see(page, 'Delete this reminder?');
    assert.equal(await nameField(page).count(), 0);
    await assertAccessible(page);
    await button(page, 'Delete').click();
    await row(page, 'Iron').waitFor({ state: 'detached' });

    await row(page, 'Zinc').click();
    await button(page, 'Delete reminder').click();
    await button(page, 'Delete').click();
    await see(page, 'No reminders yet');
  });

  test('each fault is shown beside its field, and the cap in a toast', async (t) => {
    const page = await openReminders(app, t);
    const times = ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];
    await addReminder(page, { name: 'First', times, without: ['Sunday'] });

    await button(page, 'Add reminder').click();
    await page.getByLabel('Time 1', { exact: true }).fill('');
    await button(page, 'Save').click();
    await see(page, "Enter the supplement's name.");
    await see(page, 'Choose a time.');
    await assertAccessible(page);

    await fillReminder(page, { name: 'Second', times, without: ['Sunday'] });
    assert.equal(await button(page, 'Add time').count(), 0);
    await button(page, 'Save').click();
    await see(page, '72 notifications, and the limit is 60');
    assert.equal(await nameField(page).inputValue(), 'Second');
  });

  test('going back or reloading asks before typed text is lost', async (t) => {
    const page = await openReminders(app, t);
    await button(page, 'Add reminder').click();
    await nameField(page).fill('Vitamin D');

    await page.evaluate(() => history.back());
    await button(page, 'Keep editing').click();
    await page.waitForURL(/\/reminders\/edit/);
    assert.equal(await nameField(page).inputValue(), 'Vitamin D');

    const [question] = await Promise.all([
      page.waitForEvent('dialog').then(async (dialog) => {
        await dialog.dismiss();
        return dialog.type();
      }),
      page.evaluate(() => location.reload()),
    ]);
    assert.equal(question, 'beforeunload');

    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await see(page, 'No reminders yet');
    await page.waitForURL(/\/reminders$/);
  });

  test('a product fills in the editor, and can be unlinked and linked again', async (t) => {
    const { page } = await app.open(t, { path: '/product/shelcal-500-tablet-15' });
    await button(page, 'Add reminder').click();
    assert.equal(await nameField(page).inputValue(), 'Shelcal 500 Tablet');
    await button(page, 'Unlink product').click();
    await button(page, 'Link a product').click();
    await assertAccessible(page);
    await button(page, 'Shelcal 500 Tablet, 15 tablets').click();
    await leaveBy(page, 'Save');

    await page.goto('/reminders');
    await row(page, 'Shelcal 500 Tablet').click();
    await page.getByRole('button', { name: /see prices/ }).click();
    await page.waitForURL(/\/product\/shelcal-500-tablet-15/);
  });
});
