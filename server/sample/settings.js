import { findStore } from '../../rules/stores.js';
import { OperatorError } from '../errors.js';

const NAMED_FAULTS = ['hang', 'html', 'challenge', 'elsewhere'];
const MAX_DELAY_MS = 60_000;

/** A named fault, or an HTTP status as a number or as text. */
export const isFault = (fault) => NAMED_FAULTS.includes(fault) || /^[2-5]\d\d$/.test(fault);

function readDelay(text) {
  if (!text) return undefined;
  if (!/^\d+$/.test(text) || Number(text) > MAX_DELAY_MS) {
    throw new OperatorError(`SAMPLE_DELAY_MS must be a whole number from 0 to ${MAX_DELAY_MS}.`);
  }
  return Number(text);
}

function readFault(entry) {
  const [storeId, fault, ...rest] = entry.split(':').map((part) => part.trim());
  if (!findStore(storeId) || !isFault(fault) || rest.length > 0) {
    throw new OperatorError(
      `SAMPLE_FAULTS has ${JSON.stringify(entry)}. Write a store's id, a colon, and ` +
        `${NAMED_FAULTS.join(', ')} or an HTTP status, as in blinkit:hang,apollo:500.`,
    );
  }
  return [storeId, NAMED_FAULTS.includes(fault) ? fault : Number(fault)];
}

/** The options of `startSampleMarket` that the environment sets. */
export function readSampleSettings(env) {
  const entries = (env.SAMPLE_FAULTS ?? '').split(',').filter((entry) => entry.trim());
  return {
    delayMs: readDelay(env.SAMPLE_DELAY_MS?.trim()),
    faults: Object.fromEntries(entries.map(readFault)),
  };
}
