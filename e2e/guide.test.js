import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MODEL_ANSWER, completion, startModelServer } from '../server/guide/testing/modelServer.js';
import { assertAccessible } from './support/accessibility.js';
import { SMALL_PHONE, describeApp, eventually, sampleServer, see } from './support/app.js';
import { button, goOffline, openTab } from './support/shopper.js';

const TIRED = 'what helps with tiredness';

async function openGuide(app, t, options) {
  const session = await app.open(t, options);
  await openTab(session.page, 'Guide');
  return session;
}

async function ask(page, question) {
  await page.getByLabel('Your question').fill(question);
  await button(page, 'Ask').click();
}

describeApp('the Guide with no model', {}, (app) => {
  test('acceptance 10: summary, nutrients and disclaimer, and a card opens its product', async (t) => {
    const { page } = await openGuide(app, t);
    await assertAccessible(page);
    await ask(page, TIRED);
    await see(page, 'From our notes, not AI');
    await see(page, /leafy greens.*Check with a doctor/s);
    await see(page, 'Helps the blood carry oxygen');
    await assertAccessible(page);

    const card = page.getByTestId('product-row').filter({ visible: true }).last();
    await card.scrollIntoViewIfNeeded();
    assert.ok(
      (
        await page
          .getByText(/not medical advice/)
          .filter({ visible: true })
          .first()
          .boundingBox()
      ).y > 0,
    );
    const [name] = (await card.getAttribute('aria-label')).split(', ');
    await card.click();
    await page.waitForURL(/\/product\//);
    await page.getByRole('heading', { name }).waitFor();
  });

  test('a safety message replaces the answer, and the history survives a reload', async (t) => {
    const { page } = await openGuide(app, t, { viewport: SMALL_PHONE });
    await ask(page, TIRED);
    await see(page, 'From our notes, not AI');
    await ask(page, 'mujhe jeena nahi hai');
    await see(page, /Tele-MANAS on 14416/);

    await page.reload();
    await button(page, 'Call 112').waitFor();
    assert.equal(await page.getByText('Nutrients').count(), 0);
    await page.getByRole('button', { name: TIRED }).click();
    await see(page, 'Helps the blood carry oxygen');
    await assertAccessible(page);
  });

  test('past 20 questions the limit shows, and an emergency is still pointed to help', async (t) => {
    const { page } = await openGuide(app, t);
    const [request] = await Promise.all([page.waitForRequest('**/guide'), ask(page, TIRED)]);
    // The day can turn in India part way, so ask until refused rather than 19 times.
    await eventually(async () => {
      const response = await page.request.post('/guide', { data: request.postDataJSON() });
      assert.equal(response.status(), 429);
    });
    await ask(page, 'strong bones');
    await see(page, 'Daily limit reached.');
    await assertAccessible(page);

    await ask(page, 'my father has chest pain');
    await button(page, 'Call 112').waitFor();
  });

  test('Ask is disabled offline, and the question is kept', async (t) => {
    const { page, context } = await openGuide(app, t);
    await page.getByLabel('Your question').fill(TIRED);
    await goOffline(page);
    await see(page, 'Connect to ask a question');
    assert.ok(await button(page, 'Ask').isDisabled());

    await context.setOffline(false);
    await button(page, 'Ask').click();
    await see(page, 'From our notes, not AI');
  });
});

let model;

async function startServer() {
  model = await startModelServer();
  return sampleServer(model.env);
}

describeApp('the Guide with a stand-in model', { startServer }, (app) => {
  after(() => model?.close());

  test('an answer with a dose is not shown, and Retry brings one that is', async (t) => {
    const { page } = await openGuide(app, t);
    model.reply = completion({ ...MODEL_ANSWER, summary: 'Take Dolo 650 mg twice a day.' });
    await ask(page, TIRED);
    await see(page, 'could not answer that');
    assert.equal(await page.getByText('Dolo').count(), 0);

    model.reply = completion(MODEL_ANSWER);
    await button(page, 'Retry').click();
    await see(page, MODEL_ANSWER.summary);
    await see(page, 'Written by AI');
    await see(page, 'Not in our catalogue: Moonlight Tonic');
    await page.getByRole('button', { name: /Whey Protein/ }).waitFor();
  });

  test('a question that was waiting when the page closed can be retried', async (t) => {
    const { page } = await openGuide(app, t);
    await page.route(
      '**/guide',
      (route) => route.request().method() === 'POST' || route.fallback(),
    );
    await ask(page, TIRED);
    await page.getByLabel('Waiting for the answer').waitFor();
    await assertAccessible(page);

    await page.reload();
    await see(page, 'closed before the answer came');
    await page.unroute('**/guide');
    model.reply = completion(MODEL_ANSWER);
    await button(page, 'Retry').click();
    await see(page, MODEL_ANSWER.summary);
  });
});
