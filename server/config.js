import path from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import proxyAddr from 'proxy-addr';
import { OperatorError } from './errors.js';
import { readGuideSettings } from './guide/settings.js';
import { readSampleSettings } from './sample/settings.js';
import { readStoreSettings, sampleStoreSettings } from './stores/settings.js';

const BUILT_WEB_APP = fileURLToPath(new URL('../web', import.meta.url));
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const MAX_PORT = 65_535;

function wholeNumber(env, name, { fallback, min = 0, max = 1_000_000 }) {
  if (!env[name]) return fallback;
  const value = /^\d+$/.test(env[name]) ? Number(env[name]) : NaN;
  if (value >= min && value <= max) return value;
  throw new OperatorError(`${name} must be a whole number from ${min} to ${max}.`);
}

function database(env, dataDir, sample) {
  if (!env.DATABASE_URL) return { file: path.join(dataDir, sample ? 'sample.db' : 'prices.db') };
  if (!/^postgres(ql)?:\/\//.test(env.DATABASE_URL)) {
    throw new OperatorError('DATABASE_URL must begin with postgres://. Unset it to use SQLite.');
  }
  const schema = env.DATABASE_SCHEMA;
  if (schema && !/^[a-z_][a-z0-9_]{0,49}$/.test(schema)) {
    throw new OperatorError('DATABASE_SCHEMA must be up to 50 lower-case letters, digits or "_".');
  }
  // Invented prices never share tables with real ones.
  return { url: env.DATABASE_URL, schema: sample ? `${schema || 'public'}_sample` : schema };
}

/** Express's "trust proxy": a count of proxies, or their addresses. Nobody by default. */
function trustedProxies(env) {
  if (!env.TRUST_PROXY) return false;
  if (/^\d+$/.test(env.TRUST_PROXY)) return wholeNumber(env, 'TRUST_PROXY', { max: 10 });
  try {
    return proxyAddr.compile(env.TRUST_PROXY.split(',').map((entry) => entry.trim()));
  } catch {
    throw new OperatorError(
      'TRUST_PROXY must be the number of proxies in front of the server, or their addresses.',
    );
  }
}

function logLevel(env) {
  const level = env.LOG_LEVEL || 'info';
  if (LOG_LEVELS.includes(level)) return level;
  throw new OperatorError(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`);
}

/** Every setting, checked. Throws an OperatorError that names the first bad one. */
export function readConfig(env, { sample = false } = {}) {
  const dataDir = path.resolve(env.DATA_DIR || envPaths('supplement-prices', { suffix: '' }).data);
  const requestsPerMinute = wholeNumber(env, 'RATE_LIMIT_PER_MINUTE', { fallback: 600 });
  return {
    sample,
    dataDir,
    database: database(env, dataDir, sample),
    host: env.HOST || '127.0.0.1',
    port: wholeNumber(env, 'PORT', { fallback: 3001, max: MAX_PORT }),
    metricsHost: env.METRICS_HOST || '127.0.0.1',
    metricsPort: wholeNumber(env, 'METRICS_PORT', { fallback: null, max: MAX_PORT }),
    webDir: path.resolve(env.WEB_DIR || BUILT_WEB_APP),
    trustProxy: trustedProxies(env),
    requestsPerMinute,
    lookupsPerMinute: wholeNumber(env, 'STORE_LOOKUPS_PER_MINUTE', {
      fallback: sample || requestsPerMinute === 0 ? 0 : 10,
    }),
    clickRetentionDays: wholeNumber(env, 'CLICK_RETENTION_DAYS', { fallback: 90, min: 1 }),
    logLevel: logLevel(env),
    stores: sample ? sampleStoreSettings(env) : readStoreSettings(env),
    market: sample ? readSampleSettings(env) : null,
    guide: readGuideSettings(env),
  };
}
