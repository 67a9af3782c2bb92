import { readFileSync } from 'node:fs';
import { commonest } from './prefixes.js';

export const DIRECTORY_FILE = new URL('pins.tsv', import.meta.url);

/**
 * Reads the PIN directory, whose rows are PIN, city, state, latitude and longitude, and gives the
 * function that looks a PIN up. Rows are split only when asked for, which keeps the start quick.
 */
export function loadDirectory() {
  const districts = new Map();
  for (const row of readFileSync(DIRECTORY_FILE, 'utf8').split('\n')) {
    if (!/^\d/.test(row)) continue;
    const prefix = row.slice(0, 3);
    if (!districts.has(prefix)) districts.set(prefix, []);
    districts.get(prefix).push(row);
  }

  return function lookUp(pin) {
    const rows = districts.get(pin.slice(0, 3));
    if (!rows) return null;

    const row = rows.find((candidate) => candidate.startsWith(pin));
    if (row) {
      const [, city, state, latitude, longitude] = row.split('\t');
      return { pin, city, state, latitude: +latitude, longitude: +longitude, listed: true };
    }
    const names = rows.map((neighbour) => neighbour.split('\t', 3).slice(1).join('\t'));
    const [city, state] = commonest(names).split('\t');
    return { pin, city, state, latitude: null, longitude: null, listed: false };
  };
}
