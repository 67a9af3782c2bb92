import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { request } from 'undici';
import { HOUR_MS } from '../../../../rules/time.js';
import { createSharedState } from '../../../db/sharedState.js';
import { BENGALURU, answer, failsAs, standIn } from '../testing/standIn.js';
import { logInToZepto } from './login.js';
import { createZeptoTokens } from './tokens.js';

const budget = { perSecond: 1000, burst: 1000, queue: 10 };
const formOf = ({ body }) => Object.fromEntries(new URLSearchParams(body));

async function comeBack(port, query) {
  const url = `http://127.0.0.1:${port}/callback?${new URLSearchParams(query)}`;
  const { statusCode, body } = await request(url);
  await body.dump();
  return statusCode;
}

/** Signs in, playing the person's browser. Gives the parameters of the address it was shown. */
async function logIn({ db, origin }, outcome = { code: 'code-1' }) {
  let shown, browsing;
  async function browse(port) {
    assert.equal(await comeBack(port, { code: 'stray', state: 'not-ours' }), 404);
    await comeBack(port, { ...outcome, state: shown.state }).catch(() => {});
  }
  function announce({ url, port }) {
    shown = Object.fromEntries(new URL(url).searchParams);
    browsing = browse(port);
  }
  await logInToZepto({ db, origin, budget, announce }).finally(() => browsing);
  return shown;
}

test('signs in with PKCE, for reading only, and the connector uses the token', async (t) => {
  const zepto = await standIn(t, 'zepto');
  const shown = await logIn(zepto);

  assert.deepEqual([shown.scope, shown.resource], ['tools:read', 'https://mcp.zepto.co.in']);
  assert.match(shown.redirect_uri, /^http:\/\/localhost:\d+\/callback$/);
  assert.equal(JSON.parse(zepto.sent('register')[0].body).scope, 'tools:read');
  const { code, code_verifier: verifier } = formOf(zepto.sent('token')[0]);
  assert.equal(code, 'code-1');
  assert.equal(createHash('sha256').update(verifier).digest('base64url'), shown.code_challenge);

  await zepto.search();
  assert.equal(zepto.sent('search')[0].headers.authorization, 'Bearer access-1');
});

test('two servers refresh an expired token once, and keep its successor', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const zepto = await standIn(t, 'zepto');
  const { replies, sent } = zepto;
  await logIn(zepto);
  const { token } = replies;
  replies.token = () => {
    const n = sent('token').length;
    return { ...token, access_token: `access-${n}`, refresh_token: `refresh-${n}` };
  };

  const servers = [zepto.store, await zepto.another()];
  for (const expected of ['Bearer access-2', 'Bearer access-3']) {
    t.mock.timers.tick(2 * HOUR_MS);
    await Promise.all(servers.map((store) => store.search('sunvita', BENGALURU)));
    const used = sent('search')
      .slice(-2)
      .map(({ headers }) => headers.authorization);
    assert.deepEqual(used, [expected, expected]);
  }
  const refreshes = sent('token')
    .slice(1)
    .map((call) => formOf(call).refresh_token);
  assert.deepEqual(refreshes, ['refresh-1', 'refresh-2']);
});

test('a sign-in that Zepto has ended is not tried again', async (t) => {
  const zepto = await standIn(t, 'zepto');
  await logIn(zepto);
  zepto.replies.initialize = answer(401);
  zepto.replies.token = answer(400, { error: 'invalid_grant' });
  await assert.rejects(zepto.search(), { kind: 'credentials', message: /login zepto/ });

  const tokens = createZeptoTokens({ http: null, state: createSharedState(zepto.db) });
  await failsAs('credentials', tokens.get());
});

test('a sign-in that fails says why, quotes no token and stores nothing', async (t) => {
  const zepto = await standIn(t, 'zepto');
  const { replies, db, origin } = zepto;
  await assert.rejects(logIn(zepto, { error: 'access_denied' }), /declined/);
  const abandoned = logInToZepto({ db, origin, budget, announce() {}, patienceMs: 1 });
  await assert.rejects(abandoned, /not finished in time/);

  replies.token.scope = 'tools:read tools:write';
  await assert.rejects(logIn(zepto), /more than read access/);
  replies.token = answer(400, 'Unexpected: access-1');
  await assert.rejects(logIn(zepto), { message: 'The sign-in to Zepto failed: server_error' });
  replies.metadata.authorization_endpoint = 'https://elsewhere.example/authorize';
  await assert.rejects(logIn(zepto), /not https on/);

  await failsAs('credentials', createZeptoTokens({ state: createSharedState(db) }).get());
});
