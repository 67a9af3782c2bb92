import * as fc from 'fast-check';
import { holds } from '../../../../server/testing/property.js';
import { EVERY_DAY, dateOf, dayOfWeek, momentAt, timeOf } from './calendar';
import { NOTIFICATION_CAP, planReminders, planTriggers, slotsNeeded } from './triggers';

const FIRST_DAY = '2027-01-01';
const DAYS_FOLLOWED = 45;

// From 04:00, since some zones skip an hour of the night when their clocks change.
const times = fc
  .tuple(fc.integer({ min: 4, max: 23 }), fc.integer({ min: 0, max: 59 }))
  .map(([hour, minute]) => timeOf(new Date(2027, 0, 1, hour, minute)));
const days = fc.oneof(fc.constant(EVERY_DAY), fc.subarray(EVERY_DAY, { minLength: 1 }));
const nows = fc.tuple(fc.nat(400), times).map(([day, time]) => momentAt(FIRST_DAY, time, day));
const startOffsets = fc.integer({ min: -3, max: 20 });
const dateFrom = (now, offset) => dateOf(momentAt(dateOf(now), '12:00', offset));

const plans = fc
  .record({ time: times, days, now: nows, offset: startOffsets, spareSlots: fc.nat(10) })
  .map((plan) => ({ ...plan, startDate: dateFrom(plan.now, plan.offset) }));

/** Each day's moment at the plan's time, whether it is due, and how many triggers fire at it. */
function follow({ time, days: chosen, now, startDate }, triggers) {
  const fires = (moment) => (trigger) =>
    trigger.type === 'date'
      ? trigger.at === moment.getTime()
      : trigger.hour === moment.getHours() &&
        trigger.minute === moment.getMinutes() &&
        (trigger.type === 'daily' || trigger.day === dayOfWeek(moment));
  return Array.from({ length: DAYS_FOLLOWED }, (_, day) => momentAt(dateOf(now), time, day))
    .filter((moment) => moment >= now)
    .map((moment) => ({
      moment,
      due: dateOf(moment) >= startDate && chosen.includes(dayOfWeek(moment)),
      fired: triggers.filter(fires(moment)).length,
    }));
}

test('nothing fires early, on a wrong day or twice, and nothing is missed before the last dated trigger', () => {
  holds(
    fc.property(plans, (plan) => {
      const triggers = planTriggers(plan);
      const coveredUntil = triggers.find(({ last }) => last)?.at ?? Infinity;
      for (const { moment, due, fired } of follow(plan, triggers)) {
        if (!due) expect(fired).toBe(0);
        else if (moment <= coveredUntil) expect(fired).toBe(1);
        else expect(fired).toBeLessThanOrEqual(1);
      }
    }),
  );
});

test('only the latest dated trigger is marked as the last', () => {
  holds(
    fc.property(plans, (plan) => {
      const dated = planTriggers(plan).filter(({ type }) => type === 'date');
      const latest = Math.max(...dated.map(({ at }) => at));
      expect(dated.map(({ last }) => last)).toEqual(dated.map(({ at }) => at === latest));
    }),
  );
});

test('from the start date on, every trigger repeats', () => {
  holds(
    fc.property(plans, (plan) => {
      const triggers = planTriggers({
        ...plan,
        startDate: dateFrom(plan.now, -Math.abs(plan.offset)),
      });
      const expected = plan.days.length === 7 ? ['daily'] : plan.days.map(() => 'weekly');
      expect(triggers.map(({ type }) => type)).toEqual(expected);
    }),
  );
});

test('dated triggers borrow only the slots that are free under the cap', () => {
  const reminders = fc.array(
    fc.record({
      enabled: fc.boolean(),
      times: fc.uniqueArray(times, { minLength: 1, maxLength: 6 }),
      days,
      offset: startOffsets,
    }),
    { maxLength: 8 },
  );
  holds(
    fc.property(reminders, nows, (list, now) => {
      fc.pre(slotsNeeded(list) <= NOTIFICATION_CAP);
      const withStarts = list.map((one) => ({ ...one, startDate: dateFrom(now, one.offset) }));
      const { triggers } = planReminders(withStarts, now);
      expect(triggers.flat().length).toBeLessThanOrEqual(NOTIFICATION_CAP);
      list.forEach((one, index) => {
        expect(triggers[index].length).toBeGreaterThanOrEqual(slotsNeeded([one]));
        if (!one.enabled) expect(triggers[index]).toEqual([]);
      });
    }),
  );
});

test("a daily reminder from tomorrow repeats at once if today's time has passed", () => {
  const plan = { time: '08:00', days: EVERY_DAY, startDate: '2027-01-07' };
  expect(planTriggers({ ...plan, now: new Date(2027, 0, 6, 8, 1) })).toEqual([
    { type: 'daily', hour: 8, minute: 0 },
  ]);
  expect(planTriggers({ ...plan, now: new Date(2027, 0, 6, 7, 59) })).toEqual([
    { type: 'date', at: new Date(2027, 0, 7, 8).getTime(), last: true },
  ]);
});
