import { reminderFields } from '../../testing/reminderData';
import { problemsWith, tidyFields } from './fields';

const problemsOf = (changes) => problemsWith(tidyFields(reminderFields(changes)));

test('the longest name and dose and six times are accepted', () => {
  const times = ['00:00', '04:00', '08:00', '12:00', '16:00', '23:59'];
  expect(problemsOf({ name: 'n'.repeat(60), dose: 'd'.repeat(40), times })).toEqual({});
});

test.each([
  ['name', '   '],
  ['name', 'n'.repeat(61)],
  ['dose', 'd'.repeat(41)],
  ['times', []],
  ['times', ['']],
  ['times', ['24:00']],
  ['times', ['01:00', '02:00', '03:00', '04:00', '05:00', '06:00', '07:00']],
  ['days', []],
  ['days', [0]],
  ['startDate', ''],
  ['startDate', '2027-02-30'],
  ['startDate', '0027-01-06'],
])('%s cannot be %j', (field, value) => {
  expect(Object.keys(problemsOf({ [field]: value }))).toEqual([field]);
});

test('a time given twice is kept once', () => {
  const fields = tidyFields(reminderFields({ times: ['20:00', '08:00', '20:00'], dose: ' ' }));
  expect(fields).toMatchObject({ times: ['08:00', '20:00'], dose: null });
});
