import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { createZeptoTools } from './zeptoTools.js';

function refuse(response, status, message) {
  response.status(status).json({ jsonrpc: '2.0', id: null, error: { code: -32000, message } });
}

function checkCall(request, response, next) {
  const accept = request.get('accept') ?? '';
  if (!accept.includes('application/json') || !accept.includes('text/event-stream')) {
    return refuse(response, 406, 'The client must accept JSON and event streams.');
  }
  if (request.body?.jsonrpc !== '2.0') return refuse(response, 400, 'This is not JSON-RPC.');
  // Sessions hold no state here, so any id will do, but one must be sent.
  if (request.body.method !== 'initialize' && !request.get('mcp-session-id')) {
    return refuse(response, 400, 'The mcp-session-id header is required.');
  }
  next();
}

/** An MCP server over streamable HTTP: tool results come as an event stream, the rest as JSON. */
export function zepto(market) {
  const tools = createZeptoTools(market);
  const server = Router();

  const methods = new Map(
    Object.entries({
      initialize: ({ protocolVersion }) => ({
        protocolVersion,
        capabilities: { tools: {} },
        serverInfo: { name: 'sample-zepto', version: '1.0.0' },
      }),
      'tools/call': (params) => tools.get(params.name)?.(params.arguments ?? {}),
    }),
  );

  const takeTime = (request, response, next) =>
    request.body.params?.name === 'search_products'
      ? market.slowly(request, response, next)
      : next();

  server.use('/mcp', (request, response, next) => {
    if (/^Bearer \S/.test(request.get('authorization'))) return next();
    refuse(response.set('www-authenticate', 'Bearer'), 401, 'Sign in first.');
  });

  server.post('/mcp', checkCall, takeTime, ({ body: { id, method, params } }, response) => {
    if (id === undefined) return response.status(202).end();
    const result = methods.get(method)?.(params ?? {});
    const outcome = result ? { result } : { error: { code: -32601, message: 'Not found.' } };
    const message = { jsonrpc: '2.0', id, ...outcome };
    if (method === 'initialize') response.set('mcp-session-id', randomUUID());
    if (method !== 'tools/call') return response.json(message);
    response.type('text/event-stream').end(`event: message\ndata: ${JSON.stringify(message)}\n\n`);
  });

  server.all('/mcp', (request, response) => response.set('allow', 'POST').status(405).end());

  return { 'mcp.zepto.co.in': server };
}
