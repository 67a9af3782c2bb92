import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../server/testing/property.js';
import { etaAt, etaLabel } from './eta.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, ageLabel, istDay } from './time.js';

const ist = (time) => Date.parse(`${time}+05:30`);
const minutes = (promise, now) => etaAt(promise, ist(now))?.etaMinutes;

test('labels follow the minutes', () => {
  assert.deepEqual([10, 60, 61, 1440, 1441, 4320, null].map(etaLabel), [
    'in 10 min',
    'in 60 min',
    'today',
    'today',
    'in 1 day',
    'in 3 days',
    'delivery time unavailable',
  ]);
});

test('calendar days in India decide between today and later', () => {
  assert.equal(minutes({ by: ist('2027-01-07T08:30') }, '2027-01-06T22:30'), 1441);
  assert.equal(minutes({ by: ist('2027-01-06T21:00') }, '2027-01-06T19:00'), 120);
  assert.equal(minutes({ by: ist('2027-01-06T23:59'), wholeDay: true }, '2027-01-06T23:30'), 1440);
  assert.equal(minutes({ minutes: 30 }, '2027-01-06T23:50'), 30);
  assert.equal(minutes({ minutes: 120 }, '2027-01-06T23:00'), 1441);
});

test('a promise that has passed is no promise', () => {
  assert.equal(etaAt({ by: ist('2027-01-06T21:00') }, ist('2027-01-06T21:00')), null);
});

test('a moment on a later day never reads as today', () => {
  const now = fc.integer({ min: ist('2026-01-01T00:00'), max: ist('2029-01-01T00:00') });
  holds(
    fc.property(now, fc.integer({ min: 1, max: 10 * DAY_MS }), (at, ahead) => {
      const label = etaLabel(etaAt({ by: at + ahead }, at).etaMinutes);
      return /in \d+ day/.test(label) === istDay(at + ahead) > istDay(at);
    }),
  );
});

test('ages are in the largest whole unit', () => {
  const ages = [-5, 31 * MINUTE_MS, HOUR_MS, 3 * DAY_MS, 70 * DAY_MS, 800 * DAY_MS];
  assert.deepEqual(
    ages.map((age) => ageLabel(0, age)),
    ['just now', '31 min ago', '1 hour ago', '3 days ago', '2 months ago', '2 years ago'],
  );
});
