import assert from 'node:assert/strict';
import { after, before, describe } from 'node:test';
import { startServerProcess } from '../../server/testing/serverProcess.js';
import { NO_CHROMIUM, chromiumPath, launchChromium } from './chromium.js';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const TABLET = { width: 1180, height: 820 };

const PATIENCE_MS = 45_000;
const USUAL_PIN = '560001';

// Well inside the server's deadline, so no store in such a reply was given up on.
const UNHURRIED_MS = 2000;

/**
 * The sample market, answering at once. On a busy machine a store can still miss the server's
 * deadline, so `hearAllStores(productPath, pin)` repeats a comparison until none does.
 */
export async function sampleServer(env) {
  const server = await startServerProcess({
    args: ['--sample'],
    env: { SAMPLE_DELAY_MS: '0', ...env },
  });
  const hearAllStores = (productPath, pin) =>
    eventually(async () => {
      const query = new URLSearchParams({ productId: productPath.split('/').pop(), pin });
      const started = performance.now();
      await (await fetch(`${server.url}/offers?${query}`)).text();
      if (performance.now() - started > UNHURRIED_MS) throw new Error('The stores are slow.');
    });
  return { ...server, hearAllStores };
}

// In the page. A test may hold a reply for longer than the app would wait; Jest tests the timeouts.
function waitForEveryReply() {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { get: () => 0, set() {} });
}

/** Fills in the first screen as a new shopper does. */
export async function enterPin(page, pin) {
  await page.getByLabel('Delivery PIN code').fill(pin);
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Delivery PIN code').waitFor({ state: 'detached' });
}

/**
 * A new shopper's browser on the app at `url`: `{ page, context, storeVisits, problems }`.
 * Links that open in a new tab are answered here and listed in `storeVisits`. Any other outside
 * request is stopped and, like a page error, listed in `problems`.
 */
export async function openApp(browser, url, options = {}) {
  const { path = '/', pin = USUAL_PIN, viewport = PHONE, prepare, ...contextOptions } = options;
  const context = await browser.newContext({
    baseURL: url,
    viewport,
    hasTouch: true,
    isMobile: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    ...contextOptions,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  await context.addInitScript(waitForEveryReply);
  const page = await context.newPage();
  const problems = [];
  const storeVisits = [];

  page.on('pageerror', (error) => problems.push(`Page error: ${error.stack}`));
  const isOutside = (address) => address.origin !== new URL(url).origin;
  await context.route(isOutside, (route) => {
    storeVisits.push(route.request().url());
    return route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' });
  });
  await page.route(isOutside, (route) => {
    problems.push(`Outside request: ${route.request().url()}`);
    return route.abort();
  });

  await prepare?.({ page, context });
  await page.goto(path, { waitUntil: 'domcontentloaded' });
  if (pin) await enterPin(page, pin);
  return { page, context, storeVisits, problems };
}

/**
 * A group of browser tests that share one server and one Chromium. Without Chromium it is skipped,
 * except under CI, where it fails.
 *
 * `define(app)` declares the tests. In each, `await app.open(t, options)` is `openApp` for a new
 * shopper (`pin: null` stays on PIN entry), and the test fails if it ends with any problem.
 */
export function describeApp(name, { startServer = sampleServer, browserArgs, skip }, define) {
  const missing = !chromiumPath && !process.env.CI && NO_CHROMIUM;

  describe(name, { skip: missing || skip }, () => {
    const app = {
      async open(t, options = {}) {
        if (options.path?.startsWith('/product/')) {
          await app.server.hearAllStores?.(options.path, options.pin ?? USUAL_PIN);
        }
        const session = await openApp(app.browser, app.server.url, options);
        t.after(async () => {
          await session.context.close();
          assert.deepEqual(session.problems, []);
        });
        return session;
      },
    };
    before(async () => {
      app.browser = await launchChromium(browserArgs);
      app.server = await startServer();
    });
    after(() => Promise.all([app.browser?.close(), app.server?.stop()]));
    define(app);
  });
}

/** Waits until the shopper can see this text. Screens further back in the stack do not count. */
export const see = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true }).first().waitFor();

/** Repeats `check`, an assertion, until it holds. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
}
