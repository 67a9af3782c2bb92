import { parseRupees } from '../../rules/money.js';
import { OperatorError } from '../errors.js';
import { REGISTRY } from './registry.js';

const GENEROUS_BUDGET = { perSecond: 1000, burst: 2000, queue: 2000 };
const BUDGET = /^(\d{1,5}(?:\.\d{1,4})?),(\d{1,6}),(\d{1,6})(?:,(\d{1,9}))?$/;
const QUERY = /^[\w.~-]+=[^\s&#]+(&[\w.~-]+=[^\s&#]+)*$/;
// Credentials travel in headers, which hold printable ASCII only.
const ONE_WORD = /^[!-~]{1,2000}$/;

const valueOf = (env, name) => env[name]?.trim() || undefined;
const nameFor = (store, suffix) => `${store.id.toUpperCase()}_${suffix}`;

function readSwitchedOn(env) {
  const known = REGISTRY.map((store) => store.id);
  const ids = (env.STORES ?? '').toLowerCase().match(/[^\s,]+/g) ?? [];
  const unknown = ids.find((id) => !known.includes(id));
  if (unknown) {
    throw new OperatorError(
      `STORES names ${JSON.stringify(unknown)}, which is not one of ${known.join(', ')}.`,
    );
  }
  return ids;
}

function readBudget(env, store) {
  const name = nameFor(store, 'BUDGET');
  const text = valueOf(env, name);
  if (!text) return undefined;

  const [perSecond, burst, queue, perDay] = (BUDGET.exec(text.replaceAll(' ', '')) ?? [])
    .slice(1)
    .map(Number);
  if (!(perSecond > 0 && burst > 0) || perDay === 0) {
    throw new OperatorError(
      `${name} must be calls a second, burst, queue and optionally calls a day, such as 1,10,3.`,
    );
  }
  // Changing the rate alone must not lift a published daily limit.
  const dailyLimit = perDay || store.budget.perDay;
  return { perSecond, burst, queue, ...(dailyLimit && { perDay: dailyLimit }) };
}

function readAmount(env, name) {
  const text = valueOf(env, name);
  if (!text) return null;
  const paise = parseRupees(text);
  if (paise === null) throw new OperatorError(`${name} must be an amount in rupees, such as 49.`);
  return paise;
}

function readFees(env, store) {
  const [feeName, thresholdName] = ['DELIVERY_FEE', 'FREE_DELIVERY_ABOVE'].map((suffix) =>
    nameFor(store, suffix),
  );
  return {
    deliveryFee: readAmount(env, feeName),
    freeDeliveryAbove: readAmount(env, thresholdName),
  };
}

/** Reads the registry's `credentials` or `options`. A refused value is never quoted back. */
function readValues(env, wanted) {
  const values = {};
  for (const [key, { name, pattern = ONE_WORD, example }] of Object.entries(wanted)) {
    values[key] = valueOf(env, name);
    if (values[key] && !pattern.test(values[key])) {
      const rule = example ? `look like ${example}` : 'be one word of plain ASCII characters';
      throw new OperatorError(`${name} must ${rule}.`);
    }
  }
  return values;
}

function readAffiliateQuery(env, store, credentials) {
  const name = nameFor(store, 'AFFILIATE_QUERY');
  const text = valueOf(env, name);
  if (store.tag) {
    const { parameter, credential } = store.tag;
    if (text) {
      const instead = store.credentials[credential].name;
      throw new OperatorError(`${name} cannot be used: this store's links carry ${instead}.`);
    }
    return credentials[credential] ? { [parameter]: credentials[credential] } : {};
  }
  if (text && !QUERY.test(text)) {
    throw new OperatorError(`${name} must be link parameters, such as utm_source=me&aff=42.`);
  }
  return Object.fromEntries(new URLSearchParams(text));
}

function readStore(env, store, connected) {
  const credentials = readValues(env, store.credentials);
  const missing = Object.entries(store.credentials).filter(([key]) => !credentials[key]);
  if (connected && missing.length > 0) {
    const names = missing.map(([, { name }]) => name).join(', ');
    throw new OperatorError(`STORES switches ${store.id} on, which needs ${names}.`);
  }
  return {
    connected,
    credentials,
    options: readValues(env, store.options),
    budget: readBudget(env, store) ?? store.budget,
    affiliateQuery: readAffiliateQuery(env, store, credentials),
    ...readFees(env, store),
  };
}

const byStore = (read) => Object.fromEntries(REGISTRY.map((store) => [store.id, read(store)]));

/** Each store's settings, by id. Only the stores named in STORES are connected. */
export function readStoreSettings(env) {
  const switchedOn = readSwitchedOn(env);
  return byStore((store) => readStore(env, store, switchedOn.includes(store.id)));
}

/** Settings for the sample market, which must never be handed the operator's credentials. */
export function sampleStoreSettings(env) {
  const placeholder = ([key, { sample = 'sample' }]) => [key, sample];
  return byStore((store) => ({
    connected: true,
    credentials: Object.fromEntries(Object.entries(store.credentials).map(placeholder)),
    options: {},
    budget: readBudget(env, store) ?? GENEROUS_BUDGET,
    affiliateQuery: {},
    ...readFees(env, store),
  }));
}
