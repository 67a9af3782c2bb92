import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { STORES } from '../../rules/stores.js';
import { OperatorError } from '../errors.js';
import { scratchFolder } from '../testing/database.js';
import { needsShared, sharedPath } from '../testing/sharedData.js';
import { DIRECTORY_FILE } from './directory.js';
import { kmBetween } from './distance.js';
import { loadPlaces } from './index.js';

const places = loadPlaces({ dataDir: scratchFolder() });
const everyPlace = readFileSync(DIRECTORY_FILE, 'utf8')
  .match(/^\d{6}/gm)
  .map(places.find);
const idsCovering = (pin) =>
  STORES.map(({ id }) => id).filter((id) => places.covers(id, places.find(pin)));

const kmFrom = (place, latitude, longitude) => kmBetween(place, { latitude, longitude });

function withTable(name, content) {
  const dataDir = scratchFolder();
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  writeFileSync(path.join(dataDir, name), text);
  return loadPlaces({ dataDir });
}

test('well-known PINs have their current names and a point within 6 km', () => {
  for (const [pin, name, zone, lat, lng] of [
    ['560001', 'Bengaluru, Karnataka', 'metro', 12.98, 77.6],
    ['560034', 'Bengaluru, Karnataka', 'metro', 12.93, 77.62],
    ['110001', 'New Delhi, Delhi', 'metro', 28.63, 77.22],
    ['400001', 'Mumbai, Maharashtra', 'metro', 18.94, 72.84],
    ['400703', 'Navi Mumbai, Maharashtra', 'metro', 19.08, 73.0],
    ['500081', 'Hyderabad, Telangana', 'metro', 17.45, 78.39],
    ['600001', 'Chennai, Tamil Nadu', 'metro', 13.09, 80.29],
    ['700091', 'Kolkata, West Bengal', 'metro', 22.58, 88.43],
    ['122002', 'Gurugram, Haryana', 'metro', 28.48, 77.09],
    ['201301', 'Noida, Uttar Pradesh', 'metro', 28.58, 77.33],
    ['211001', 'Prayagraj, Uttar Pradesh', 'other', 25.45, 81.83],
    ['492001', 'Raipur, Chhattisgarh', 'other', 21.25, 81.63],
    ['605001', 'Puducherry, Puducherry', 'other', 11.93, 79.83],
    ['682001', 'Kochi, Kerala', 'other', 9.96, 76.24],
    ['781001', 'Guwahati, Assam', 'other', 26.18, 91.75],
    ['190001', 'Srinagar, Jammu and Kashmir', 'remote', 34.07, 74.81],
    ['194101', 'Leh, Ladakh', 'remote', 34.16, 77.58],
    ['797112', 'Dimapur, Nagaland', 'remote', 25.9, 93.73],
  ]) {
    const place = places.find(pin);
    assert.deepEqual([`${place.city}, ${place.state}`, place.zone], [name, zone]);
    assert.ok(kmFrom(place, lat, lng) < 6, pin);
  }
});

test('the directory spans India, with tidy names and points inside it', () => {
  assert.ok(everyPlace.length > 19_000);
  assert.equal(new Set(everyPlace.map(({ state }) => state)).size, 36);
  for (const { pin, city, state, latitude, longitude, listed } of everyPlace) {
    assert.match(`${city} ${state}`, /^[A-Z][a-z][\w -]+$/, pin);
    assert.ok(listed && latitude > 6 && latitude < 37 && longitude > 68 && longitude < 98, pin);
  }
});

test('an unlisted PIN with a known prefix is served by couriers only', () => {
  assert.deepEqual(places.find('560999'), {
    pin: '560999',
    city: 'Bengaluru',
    state: 'Karnataka',
    latitude: null,
    longitude: null,
    listed: false,
    zone: 'metro',
  });
  assert.deepEqual(idsCovering('560999'), idsCovering('797112'));
});

test('army, unknown and malformed PINs have no place', () => {
  for (const pin of ['999999', '900056', '100001', '012345', '560', '5600011', 560001, null]) {
    assert.equal(places.find(pin), null, String(pin));
  }
});

test('quick stores cover the cities only', () => {
  assert.equal(idsCovering('560001').length, 10);
  const couriers = STORES.filter(({ type }) => type !== 'quick').map(({ id }) => id);
  assert.deepEqual(idsCovering('797112'), couriers);
});

test('every store has a typical time wherever it delivers, and Zepto’s is in minutes', () => {
  for (const place of everyPlace) {
    for (const { id } of STORES.filter((store) => places.covers(store.id, place))) {
      const { minutes } = places.typical(id, place);
      assert.ok(id === 'zepto' ? minutes <= 60 : minutes > 0);
    }
  }
  assert.equal(places.typical('zepto', places.find('797112')), null);
});

const DARK_STORES = 'stores/blinkit/dark-stores-2026-03.csv';
test('most PINs listed for Blinkit are near one of its stores', needsShared(DARK_STORES), (t) => {
  const rows = readFileSync(sharedPath(DARK_STORES), 'utf8').trim().split('\n').slice(1);
  const points = rows.map((row) => row.split(',').slice(1, 3).map(Number));
  const covered = everyPlace.filter((place) => places.covers('blinkit', place));
  const near = covered.filter((place) => points.some(([lat, lng]) => kmFrom(place, lat, lng) <= 5));
  t.diagnostic(`${near.length} of ${covered.length} are within 5 km`);
  assert.ok(near.length > 0.85 * covered.length);
});

test('the operator’s copies replace the shipped tables', () => {
  const dimapur = { Dimapur: { prefixes: ['7971'], stores: ['zepto'] } };
  const moved = withTable('coverage.json', `\uFEFF${JSON.stringify(dimapur)}`);
  assert.equal(moved.covers('zepto', moved.find('797112')), true);
  assert.equal(moved.covers('zepto', moved.find('560001')), false);

  const timed = withTable('typical-times.json', {
    zones: { metro: ['797'] },
    stores: { amazon: { metro: { days: 2 } } },
  });
  assert.deepEqual(timed.typical('amazon', timed.find('797112')), { minutes: 2880 });
  assert.equal(timed.typical('amazon', timed.find('560001')), null);
});

test('a bad copy is refused by file and entry', () => {
  const times = (stores) => ({ zones: {}, stores });
  for (const [name, content, entry] of [
    ['coverage.json', '{ "Pune": ', 'JSON'],
    ['coverage.json', [], 'the table'],
    ['coverage.json', 'null', 'the table'],
    ['coverage.json', { Pune: { prefixes: [411], stores: [] } }, 'Pune.prefixes[0]'],
    ['coverage.json', { Pune: { prefixes: ['41x'], stores: [] } }, 'Pune.prefixes[0]'],
    ['coverage.json', { Pune: { prefixes: ['411'], stores: ['amazon'] } }, 'Pune.stores[0]'],
    ['coverage.json', { Pune: { stores: ['zepto'] } }, 'Pune.prefixes'],
    ['typical-times.json', { stores: {} }, 'zones'],
    ['typical-times.json', times({ amazn: {} }), 'amazn'],
    ['typical-times.json', times({ amazon: { city: { days: 1 } } }), 'city'],
    ['typical-times.json', times({ amazon: { metro: {} } }), 'stores.amazon.metro'],
    ['typical-times.json', times({ amazon: { metro: { days: 0 } } }), 'stores.amazon.metro.days'],
    ['typical-times.json', times({ zepto: { metro: { minutes: '9' } } }), 'zepto.metro.minutes'],
  ]) {
    assert.throws(
      () => withTable(name, content),
      (error) =>
        error instanceof OperatorError && [name, entry].every((it) => error.message.includes(it)),
      entry,
    );
  }
});
