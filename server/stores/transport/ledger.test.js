import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS } from '../../../rules/time.js';
import { holds } from '../../testing/property.js';
import { createLedger } from './ledger.js';

const START = Date.parse('2027-01-06T10:20:00Z');
const DEFAULT = { perSecond: 1, burst: 10, queue: 3 };

function open(limits) {
  const ledger = createLedger(limits);
  const record = {};
  return {
    shopper: (ms, calls = 1) => ledger.book(record, calls, 'shopper', START + ms),
    background: (ms, calls = 1) => ledger.book(record, calls, 'background', START + ms),
    send: (ms) => ledger.send(record, START + ms),
  };
}

const isGranted = (outcome) => outcome.waitMs !== undefined;

function assertWithin(times, perSecond, burst) {
  times.forEach((end, last) => {
    times.slice(0, last).forEach((start, first) => {
      assert.ok(last - first + 1 <= burst + (perSecond * (end - start)) / 1000 + 1e-6);
    });
  });
}

const budgets = fc.record({
  perSecond: fc.constantFrom(0.3, 1, 2.5, 20),
  burst: fc.integer({ min: 1, max: 20 }),
  queue: fc.nat(10),
});
const moments = fc
  .array(fc.oneof(fc.constant(0), fc.nat(100), fc.nat(3000)), { minLength: 40, maxLength: 120 })
  .map((gaps) => gaps.map((gap, index) => gaps.slice(0, index).reduce((a, b) => a + b, 0)));

test('the burst goes at once, a short queue waits, and the rest are refused', () => {
  const { shopper } = open(DEFAULT);
  const waits = Array.from({ length: 15 }, () => shopper(0).waitMs);
  assert.deepEqual(waits, [...Array(10).fill(0), 1250, 2250, 3250, undefined, undefined]);
});

test('a long queue does not make a long wait, and a short one is kept short', () => {
  const count = (limits) => {
    const { shopper } = open(limits);
    return Array.from({ length: 200 }, () => shopper(0)).filter(isGranted).length;
  };
  assert.equal(count({ ...DEFAULT, queue: 100 }), 13);
  assert.equal(count({ perSecond: 20, burst: 20, queue: 5 }), 25);
  assert.equal(count({ ...DEFAULT, queue: 0 }), 10);
});

test('whenever calls try to leave, no window holds more than burst + rate x seconds', () => {
  holds(
    fc.property(budgets, moments, (limits, times) => {
      const { send } = open(limits);
      const sent = times.filter((ms) => isGranted(send(ms)));
      assertWithin(sent, limits.perSecond, limits.burst);
    }),
  );
});

test('a booked call that is on time is not held up again', () => {
  holds(
    fc.property(budgets, moments, (limits, times) => {
      const { shopper, send } = open(limits);
      const due = times.map((ms) => ms + shopper(ms).waitMs).filter(Number.isFinite);
      for (const ms of due) assert.ok((send(ms).retryInMs ?? 0) <= 1);
    }),
  );
});

test('background work keeps to a fifth, and leaves half the burst free', () => {
  holds(
    fc.property(budgets, moments, (limits, times) => {
      const { background, shopper } = open(limits);
      const granted = times.filter((ms) => isGranted(background(ms)));
      assertWithin(granted, limits.perSecond / 5, Math.max(1, limits.burst / 5));
      assert.equal(shopper(times.at(-1), Math.ceil(limits.burst / 2)).waitMs, 0);
    }),
  );
});

test('background work waits while shoppers are using the budget', () => {
  const { background, shopper } = open(DEFAULT);
  shopper(0, 10);
  assert.deepEqual(background(0), { retryInMs: 6250 });
  assert.deepEqual(background(6250), { waitMs: 0 });
});

test('background work can book three calls together, and pays for them in time', () => {
  const { background } = open(DEFAULT);
  assert.deepEqual(background(0, 3), { waitMs: 0 });
  assert.ok(background(0, 3).retryInMs >= 15_000);
  assert.match(background(0, 6).refusal, /no room for 6/);
  assert.match(open({ ...DEFAULT, burst: 1 }).background(0).refusal, /burst of 1/);
});

test('a day’s total holds for any 24 hours, and a fifth of it for background work', () => {
  const { background, shopper } = open({ perSecond: 100, burst: 100, queue: 0, perDay: 10 });
  assert.ok(isGranted(background(0, 2)));
  assert.match(background(HOUR_MS).refusal, /share of the day/);
  assert.ok(isGranted(shopper(5 * HOUR_MS, 8)));
  assert.match(shopper(24 * HOUR_MS).refusal, /day's calls/);
  assert.ok(isGranted(shopper(25 * HOUR_MS, 2)));
  assert.match(shopper(25 * HOUR_MS).refusal, /day's calls/);
});
