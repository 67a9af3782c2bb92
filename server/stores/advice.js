import { REGISTRY } from './registry.js';

const connectorOf = (id) => `server/stores/connectors/${id}.js`;

const ADVICE = {
  blocked: () =>
    "A refusal is final. Ask the store to allow this server, or import the store's feed instead.",
  credentials: (id, settings) =>
    settings ? `Check ${settings}.` : 'The store now wants a sign-in. Ask it for access or a feed.',
  throttled: (id) => `Wait and try again. If it recurs, lower ${id.toUpperCase()}_BUDGET.`,
  busy: (id) => `A running server may be using ${id.toUpperCase()}_BUDGET up. Try again shortly.`,
  paused: () => 'Try again in a minute.',
  timeout: () => 'The store is slow or a firewall drops the calls. Try again later.',
  network: () => "Check this machine's DNS, firewall and certificates.",
  bad_reply: (id) => `If it recurs, the store's format has changed: update ${connectorOf(id)}.`,
  wrong_location: () =>
    'Its prices were discarded. Try another PIN to see whether it is only this one.',
  no_match: (id) =>
    `Search the store's site for them. If they are there, update ${connectorOf(id)}.`,
};

/** What an operator can do about a store's failure of this kind. It names settings, not values. */
export function adviceFor(id, kind) {
  const { advice, credentials } = REGISTRY.find((entry) => entry.id === id);
  const settings = Object.values(credentials).map(({ name }) => name);
  return advice?.[kind] ?? ADVICE[kind](id, settings.join(', '));
}
