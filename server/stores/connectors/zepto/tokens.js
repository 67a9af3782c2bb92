import { refreshAuthorization } from '@modelcontextprotocol/sdk/client/auth.js';
import { MINUTE_MS } from '../../../../rules/time.js';
import { StoreError } from '../../errors.js';
import { RESOURCE } from './addresses.js';

const KEY = 'zepto:sign-in';
const RENEW_EARLY_MS = MINUTE_MS;
const FINAL_REFUSALS = ['invalid_grant', 'invalid_client', 'unauthorized_client'];

const signedOut = (why) => new StoreError('credentials', `Zepto ${why}. Run "login zepto".`);

/** A sign-in holds the OAuth `server`, its `metadata`, our `client` registration and `tokens`. */
function write(state, signIn) {
  const seconds = signIn.tokens.expires_in;
  const renewAt = seconds ? Date.now() + seconds * 1000 - RENEW_EARLY_MS : null;
  return state.set(KEY, { ...signIn, renewAt });
}

export const saveSignIn = (state, signIn) => state.withLease(KEY, () => write(state, signIn));

/**
 * The operator's access token, as `{ get(), invalidate(token) }`. A refresh token works once, so
 * it is used under a lease and its successor is stored before anyone else looks.
 */
export function createZeptoTokens({ http, state, standIn }) {
  let current, refused, loading;

  const isUsable = ({ tokens, renewAt }) =>
    tokens.access_token !== refused && (renewAt === null || renewAt > Date.now());

  async function refresh(signIn) {
    if (!signIn.tokens.refresh_token) throw signedOut('has ended the sign-in');
    try {
      const tokens = await refreshAuthorization(signIn.server, {
        metadata: signIn.metadata,
        clientInformation: signIn.client,
        refreshToken: signIn.tokens.refresh_token,
        resource: RESOURCE,
        fetchFn: (url, init) => http.fetch(url, init, { priority: 'shopper' }),
      });
      await write(state, { ...signIn, tokens });
    } catch (error) {
      if (!FINAL_REFUSALS.includes(error.errorCode)) throw error;
      await state.delete(KEY);
      throw signedOut('has ended the sign-in');
    }
  }

  async function load() {
    const stored = await state.get(KEY);
    if (!stored && standIn) return { tokens: { access_token: 'sample' }, renewAt: null };
    if (stored && isUsable(stored)) return stored;

    return state.withLease(KEY, async () => {
      const latest = await state.get(KEY);
      if (!latest) throw signedOut('is not signed in');
      if (isUsable(latest)) return latest;
      await refresh(latest);
      return state.get(KEY);
    });
  }

  return {
    async get() {
      if (!current || !isUsable(current)) {
        loading ??= load().finally(() => (loading = undefined));
        current = await loading;
      }
      return current.tokens.access_token;
    },
    invalidate(token) {
      if (token === current?.tokens.access_token) refused = token;
    },
  };
}
