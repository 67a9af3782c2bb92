import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import { ErrorCode } from '@modelcontextprotocol/sdk/types.js';
import { StoreError } from '../../errors.js';
import { badReply } from '../../reply.js';
import { USER_AGENT } from '../../transport/wire.js';
import { withToken } from '../../withToken.js';
import { MCP_URL } from './addresses.js';

/** The same server places real orders, and has no sandbox. No other tool can be called. */
const READ_TOOLS = ['get_location_serviceability', 'select_store', 'search_products'];
// A little over the deadline of one request, which normally ends a call first.
const TIMEOUT = { timeout: 11_000 };
const SETTLE_MS = 30_000;
const GATEWAY_STATUSES = [502, 504];
const SHOPPER = { priority: 'shopper' };
const [, name, version] = /^(.+?)\/(\S+)/.exec(USER_AGENT);

/** The server has forgotten the session or its store. Starting again may work. */
const lostSession = () => Object.assign(badReply('Zepto lost the session.'), { lostSession: true });

/** We or a gateway gave up on the call, and Zepto may still act on it. */
export const mayStillLand = (error) =>
  ['timeout', 'network'].includes(error?.kind) || GATEWAY_STATUSES.includes(error?.status);

/** A result's prose. It carries instructions meant for a chat model, so it goes no further. */
export const proseOf = (result) => result.content.map(({ text }) => text ?? '').join('\n');

/** One MCP session, opened when first needed and again after `drop`. */
export function createSession({ http, tokens }) {
  let opening;
  // The SDK cannot pass a call's budget ticket to `fetch`. Calls in flight together belong to one
  // turn and have one priority, so any of their tickets will do.
  const tickets = [];

  function guardedFetch(url, init) {
    // The SDK offers to listen for the server's own messages, which would hold a call open.
    if (init.method === 'GET') return new Response(null, { status: 405 });

    const message = JSON.parse(init.body);
    const call = (message.method === 'tools/call' && tickets.shift()) || SHOPPER;
    // Only a notification is answered with 202. For a request it is a challenge.
    const accept = message.id === undefined ? [202, 204, 401, 404] : [400, 401, 404];
    return withToken(tokens, call, (token, attempt) => {
      const headers = new Headers(init.headers);
      headers.set('authorization', `Bearer ${token}`);
      return http.fetch(url, { ...init, headers }, { ...attempt, accept });
    });
  }

  async function connect() {
    const client = new Client({ name, version });
    const transport = new StreamableHTTPClientTransport(new URL(MCP_URL), { fetch: guardedFetch });
    await client.connect(transport, TIMEOUT);
    return client;
  }

  function open() {
    opening ??= connect().catch((error) => {
      opening = undefined;
      throw error;
    });
    return opening;
  }

  async function drop() {
    const dropped = opening;
    opening = undefined;
    tickets.length = 0;
    await dropped?.then((client) => client.close()).catch(() => {});
  }

  /** Throttling and a lost store arrive as words, in an error or in an ordinary result. */
  async function screen(words) {
    if (/store not selected/i.test(words)) throw lostSession();
    if (!/rate_limit/i.test(words)) return;
    const retryAfterMs = /retry_after_seconds\D{1,5}(\d{1,6})/.exec(words)?.[1] * 1000;
    await http.slowDown(retryAfterMs);
    throw new StoreError('throttled', 'Zepto asked us to slow down.', { retryAfterMs });
  }

  async function explain(error) {
    if (error instanceof StoreError) throw error;
    await screen(`${error.message} ${JSON.stringify(error.data)}`);
    if (error.code === 404 || (error.code === 400 && /session/i.test(error.message))) {
      throw lostSession();
    }
    if (error.code !== ErrorCode.RequestTimeout) throw error;
    throw new StoreError('timeout', 'Zepto did not answer in time.');
  }

  async function callTool(tool, input, call) {
    if (!READ_TOOLS.includes(tool)) throw new TypeError(`${tool} is not a read tool.`);
    const client = await open();
    tickets.push(call);
    const result = await client
      .callTool({ name: tool, arguments: input }, undefined, TIMEOUT)
      .catch(explain)
      .catch(async (error) => {
        // The selection may belong to the account, so a late one could move another PIN's search.
        if (tool !== 'search_products' && mayStillLand(error)) await http.rest(SETTLE_MS);
        throw error;
      });

    if (result.isError || !(result.structuredContent?.products?.length > 0)) {
      await screen(`${proseOf(result)} ${JSON.stringify(result.structuredContent)}`);
    }
    if (result.isError) throw badReply(`Zepto's ${tool} reported an error.`);
    return result;
  }

  return { open, callTool, drop };
}
