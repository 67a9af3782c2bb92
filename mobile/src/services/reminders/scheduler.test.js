import { notificationSystem } from '../../testing/notificationSystem';
import { EVERY_DAY } from '../../utils/reminders/calendar';
import { createMemoryScheduler } from './memoryScheduler';
import { scheduler as production } from './scheduler';

beforeEach(() => notificationSystem.reset());

test.each([
  ['production', production],
  ['local', createMemoryScheduler()],
])('the %s Scheduler gives an id a trigger, and cancels by id', async (_name, scheduler) => {
  const daily = await scheduler.schedule('08:00', EVERY_DAY, 'Time for Iron', '2020-01-01');
  const weekly = await scheduler.schedule('09:00', [1, 3], 'Time for Zinc', '2020-01-01');
  expect([daily.length, weekly.length]).toEqual([1, 2]);

  await scheduler.cancel(weekly);
  expect(await scheduler.scheduledIds()).toEqual(daily);
});

test('a time that cannot be wholly scheduled leaves nothing behind', async () => {
  notificationSystem.refuses = ({ trigger }) => trigger.weekday === 4;
  await expect(
    production.schedule('09:00', [1, 3], 'Time for Zinc', '2020-01-01'),
  ).rejects.toThrow();
  expect(await production.scheduledIds()).toEqual([]);
});
