import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { etaAt, etaLabel } from '../../rules/eta.js';
import { DAY_MS, MINUTE_MS, istDay } from '../../rules/time.js';
import { holds } from '../testing/property.js';
import { readDelivery } from './delivery.js';

const ist = (text) => Date.parse(`${text}+05:30`);
const by = (text) => ({ by: ist(text) });
const day = (date) => ({ by: ist(`${date}T23:59`), wholeDay: true });
const days = (count) => ({ minutes: count * 1440 });
const label = (text, now) => etaLabel(etaAt(readDelivery(text, now), now).etaMinutes);

const MONDAY = ist('2026-10-12T14:00');

const WORDINGS = [
  ['4 hrs 15 mins', { minutes: 255 }],
  ['5 mins', { minutes: 5 }],
  ['1 hrs', { minutes: 60 }],
  ['Get it in 5 mins ', { minutes: 5 }],
  ['Get in 60 minutes', { minutes: 60 }],
  ['Delivery in 13 minutes', { minutes: 13 }],
  ['10-minute delivery', { minutes: 10 }],
  ['1h 30m', { minutes: 90 }],
  ['1.5 hours', { minutes: 90 }],
  ['within an hour', { minutes: 60 }],
  ['10', { minutes: 10 }],
  [45, { minutes: 45 }],
  ['10-15', { minutes: 15 }],
  ['30 min to 1 hr', { minutes: 60 }],
  ['2-3 days', days(3)],
  ['Usually delivered in 4 – 6 Days.', days(6)],
  ['1 to 2 weeks', days(14)],
  ['3 working days', day('2026-10-15')],
  ['3-5 business days', day('2026-10-19')],
  ['Next working day', day('2026-10-13')],
  ['today', day('2026-10-12')],
  ['Get by Today', day('2026-10-12')],
  ['Same-day delivery', day('2026-10-12')],
  ['next day', day('2026-10-13')],
  ['today or tomorrow', day('2026-10-13')],
  ['Day after tomorrow', day('2026-10-14')],
  ['by Thursday', day('2026-10-15')],
  ['Wed, 14 Oct', day('2026-10-14')],
  ['October 14th', day('2026-10-14')],
  ['Oct 14, 2026', day('2026-10-14')],
  ['12 Oct', day('2026-10-12')],
  ['14-16 Oct', day('2026-10-16')],
  ['Fri, 30 Oct - Mon, 2 Nov', day('2026-11-02')],
  ['02/11/2026', day('2026-11-02')],
  ['2026-10-14', day('2026-10-14')],
  ['Tom. 10:00 PM', by('2026-10-13T22:00')],
  ['Get by 9pm, Today', by('2026-10-12T21:00')],
  ['7pm, Tomorrow', by('2026-10-13T19:00')],
  ['Delivery by tomorrow, 5pm', by('2026-10-13T17:00')],
  ['Delivery by Thu 15 Oct, before 11:00 pm', by('2026-10-15T23:00')],
  ['14 Oct 10 p.m.', by('2026-10-14T22:00')],
  ['by 9 PM', by('2026-10-12T21:00')],
  ['today 18:30', by('2026-10-12T18:30')],
  ['tomorrow 12 pm', by('2026-10-13T12:00')],
  ['today by midnight', by('2026-10-12T23:59')],
  ['Tomorrow, 6 AM - 8 AM', by('2026-10-13T08:00')],
  ['tomorrow between 6 and 9pm', by('2026-10-13T21:00')],
  ['tomorrow 10pm-1am', by('2026-10-14T01:00')],
  ['tomorrow 10-1am', by('2026-10-14T01:00')],
  ['tomorrow 22:00-01:00', by('2026-10-14T01:00')],
  ['2026-10-14T23:00:00', by('2026-10-14T23:00')],
  ['2026-10-14 00:00:00', by('2026-10-14T00:00')],
  ['2026-10-14T17:30:00.000Z', by('2026-10-14T23:00')],
  ['2026-10-14T23:00:00+05:30', by('2026-10-14T23:00')],
  ['2026-10-14T12:30-0500', by('2026-10-14T23:00')],
];

const UNCLEAR = [
  ...['', ' ', null, undefined, {}, NaN, -5, '0', '0 mins', '-5 mins', '1,440 min', '1e3'],
  ...['earliest', 'soon', 'by 9', 'today 8:30', '13 pm', '5-2 days', '2+ days', 'Oct', '14/10'],
  ...['Ships in 2 days', 'Order within 2 hrs', 'Not available today', 'after 5pm', '2 kg - 3 days'],
  ...['31 Nov', '2026-13-01', '2026-10-14T25:00', 'Thu, 14 Oct', 'Monday', '90 days', '16-14 Oct'],
  'Usually Delivered in Thu Dec 01 23:59:59 IST 2016 - Fri Dec 02 23:59:59 IST 2016 days.',
  `${'in '.repeat(100_000)}5 mins`,
];

for (const zone of ['UTC', 'Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
  describe(`on a server in ${zone}`, () => {
    const inZone = (name, check) =>
      test(name, () => {
        process.env.TZ = zone;
        check();
      });

    inZone('reads the wordings of stores and feeds', () => {
      for (const [text, promise] of WORDINGS) {
        assert.deepEqual(readDelivery(text, MONDAY), promise, text);
      }
    });

    inZone('"tomorrow, 8:30 am" at 22:30 is in 1 day', () => {
      assert.equal(label('tomorrow, 8:30 am', ist('2026-10-12T22:30')), 'in 1 day');
    });

    inZone('"Sat, 2 Jan" on 30 December is three days ahead', () => {
      assert.equal(label('Sat, 2 Jan', ist('2026-12-30T10:00')), 'in 3 days');
    });

    inZone('the day is the Indian one just after midnight', () => {
      const now = ist('2027-01-01T00:10');
      assert.deepEqual(readDelivery('today', now), day('2027-01-01'));
      assert.equal(readDelivery('31 Dec', now), null);
    });

    inZone('what has just passed does not jump ahead', () => {
      for (const text of ['1pm', '1:59 pm, Today', 'Sun, 11 Oct', '11 Oct', '12 Oct, 9am']) {
        assert.equal(readDelivery(text, MONDAY), null, text);
      }
    });

    inZone('any coming date and time reads back exactly', () => {
      const format = (moment, parts) =>
        new Date(moment).toLocaleString('en-GB', { timeZone: 'Asia/Kolkata', ...parts });
      const nows = fc.integer({ min: ist('2027-01-01T00:00'), max: ist('2029-01-01T00:00') });
      holds(
        fc.property(nows, fc.integer({ min: 1, max: 59 * 1440 }), (now, minutes) => {
          const moment = (Math.floor(now / MINUTE_MS) + minutes) * MINUTE_MS;
          fc.pre(istDay(moment) === istDay(moment - 1));
          const date = format(moment, { weekday: 'short', day: 'numeric', month: 'short' });
          const time = format(moment, { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });
          assert.deepEqual(readDelivery(`${date}, before ${time}`, now), { by: moment });
          assert.deepEqual(readDelivery(new Date(moment).toISOString(), now), { by: moment });
        }),
      );
    });
  });
}

test('reads 29 February in a leap year only', () => {
  assert.deepEqual(readDelivery('29 Feb', ist('2028-02-20T10:00')), day('2028-02-29'));
  assert.equal(readDelivery('29 Feb', ist('2027-02-20T10:00')), null);
});

test('anything unclear is null', () => {
  for (const text of UNCLEAR) {
    assert.equal(readDelivery(text, MONDAY), null, String(text).slice(0, 40));
  }
});

test('any jumble gives null or a promise within 60 days', () => {
  const words = WORDINGS.flatMap(([text]) => String(text).split(' '));
  const word = fc.oneof(fc.constantFrom(...words), fc.nat(99).map(String), fc.string());
  holds(
    fc.property(fc.array(word, { maxLength: 5 }), (parts) => {
      const promise = readDelivery(parts.join(' '), MONDAY);
      if (promise === null) return;
      const { etaMinutes, deliverBy } = etaAt(promise, MONDAY);
      assert.ok(Number.isInteger(etaMinutes) && deliverBy <= MONDAY + 60 * DAY_MS);
    }),
    3000,
  );
});
