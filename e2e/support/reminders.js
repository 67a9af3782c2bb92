import { leaveBy } from './shopper.js';

/** Fills in a new reminder's editor. `without` names the days to leave out. */
export async function fillReminder(page, { name, times = ['08:00'], without = [] }) {
  await page.getByLabel('Supplement name').fill(name);
  for (const [index, time] of times.entries()) {
    if (index > 0) await page.getByRole('button', { name: 'Add time' }).click();
    await page.getByLabel(`Time ${index + 1}`, { exact: true }).fill(time);
  }
  for (const day of without) await page.getByRole('checkbox', { name: day }).click();
}

/** Adds a reminder from the Reminders tab, and waits to be back there. */
export async function addReminder(page, reminder) {
  await page.getByRole('button', { name: 'Add reminder' }).click();
  await fillReminder(page, reminder);
  await leaveBy(page, 'Save');
  await page.getByLabel('Supplement name').waitFor({ state: 'detached' });
}
