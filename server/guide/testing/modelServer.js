import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export const MODEL_ANSWER = {
  summary: 'Low iron or B12 can leave anyone tired. See a doctor before starting a supplement.',
  nutrients: [{ name: 'Iron', reason: 'Helps the blood carry oxygen.' }],
  productNames: ['Whey Protein', 'Moonlight Tonic'],
};

/** A chat completion whose message is this text, or this value as JSON. */
export function completion(answer) {
  const content = typeof answer === 'string' ? answer : JSON.stringify(answer);
  return { body: JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] }) };
}

/**
 * Stands in for llama.cpp or Ollama on loopback. It keeps its `requests`, and answers with `reply`:
 * `{ status, headers, body }`, where `hang` leaves the reply unfinished.
 */
export async function startModelServer() {
  const model = { requests: [], reply: completion(MODEL_ANSWER) };
  const server = createServer(async (request, response) => {
    model.requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    const { status = 200, headers, body = '', hang } = model.reply;
    response.writeHead(status, { 'content-type': 'application/json', ...headers });
    if (hang) response.write(body);
    else response.end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  model.env = {
    GUIDE_MODEL_URL: `http://127.0.0.1:${server.address().port}/v1`,
    GUIDE_MODEL: 'stand-in',
  };
  model.close = () => {
    server.closeAllConnections();
    return new Promise((resolve) => server.close(resolve));
  };
  return model;
}
