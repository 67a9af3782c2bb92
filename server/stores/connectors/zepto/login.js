import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import {
  discoverOAuthServerInfo,
  exchangeAuthorization,
  registerClient,
  startAuthorization,
} from '@modelcontextprotocol/sdk/client/auth.js';
import pTimeout from 'p-timeout';
import { MINUTE_MS } from '../../../../rules/time.js';
import { createSharedState } from '../../../db/sharedState.js';
import { OperatorError } from '../../../errors.js';
import { StoreError } from '../../errors.js';
import { createStoreHttp } from '../../transport/index.js';
import { ownUrl } from '../../transport/redirects.js';
import { MCP_URL, RESOURCE, hosts } from './addresses.js';
import { saveSignIn } from './tokens.js';

const SCOPE = 'tools:read';
const PATIENCE_MS = 10 * MINUTE_MS;

/** Listens on this machine for the browser to come back with our own `state`. */
async function listenForReturn(state) {
  const server = createServer((request, response) => {
    const url = URL.parse(request.url, 'http://localhost');
    const isOurs = url?.pathname === '/callback' && url.searchParams.get('state') === state;
    response.writeHead(isOurs ? 200 : 404, { 'content-type': 'text/plain', connection: 'close' });
    response.end(isOurs ? 'You can close this page and go back to the terminal.' : 'Not found.');
    if (isOurs) server.emit('return', url.searchParams.get('code'));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  return {
    port,
    redirectUrl: `http://localhost:${port}/callback`,
    code: new Promise((resolve) => server.once('return', resolve)),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

async function authorize({ fetchFn, listener, state, announce, patienceMs }) {
  const { redirectUrl, port } = listener;
  const { authorizationServerUrl: server, authorizationServerMetadata: metadata } =
    await discoverOAuthServerInfo(MCP_URL, { fetchFn });
  const client = await registerClient(server, {
    metadata,
    fetchFn,
    scope: SCOPE,
    clientMetadata: {
      client_name: 'Supplement Price Comparison',
      redirect_uris: [redirectUrl],
      grant_types: ['authorization_code', 'refresh_token'],
      response_types: ['code'],
      token_endpoint_auth_method: 'none',
    },
  });

  const common = { metadata, clientInformation: client, resource: RESOURCE };
  const request = { ...common, redirectUrl, scope: SCOPE, state };
  const { authorizationUrl, codeVerifier } = await startAuthorization(server, request);
  announce({ url: ownUrl(authorizationUrl.href, hosts).href, port });

  const authorizationCode = await pTimeout(listener.code, {
    milliseconds: patienceMs,
    message: new OperatorError('The sign-in was not finished in time. Run the command again.'),
  });
  if (!authorizationCode) throw new OperatorError('The sign-in was declined at Zepto.');

  const grant = { ...common, authorizationCode, codeVerifier, redirectUri: redirectUrl, fetchFn };
  const tokens = await exchangeAuthorization(server, grant);
  if (tokens.scope?.includes('write')) {
    throw new OperatorError('Zepto granted more than read access, so the sign-in was not kept.');
  }
  return { server, metadata, client, tokens };
}

/**
 * Signs the operator in with OAuth and PKCE, for reading only, and keeps the tokens in the
 * database. `announce({ url, port })` must get a person to open `url`.
 */
export async function logInToZepto({ db, budget, origin, announce, patienceMs = PATIENCE_MS }) {
  const http = createStoreHttp({ storeId: 'zepto', hosts, budget, origin, db });
  const fetchFn = (url, init) => http.fetch(url, init, { priority: 'shopper' });
  const state = randomBytes(24).toString('base64url');
  const listener = await listenForReturn(state);
  try {
    const signIn = await authorize({ fetchFn, listener, state, announce, patienceMs });
    await saveSignIn(createSharedState(db), signIn);
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    // The SDK's messages quote replies, which may hold a token.
    const why = error instanceof StoreError ? error.message : (error.errorCode ?? error.name);
    throw new OperatorError(`The sign-in to Zepto failed: ${why}`);
  } finally {
    listener.close();
    await http.close();
  }
}
