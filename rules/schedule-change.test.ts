import * as v from 'valibot';

import {
  createTestLedger,
  NIGHTS,
  NINE_TO_FIVE,
  parseMoment,
  PLAIN,
  WORKDAY,
  working,
} from '@/test/support/scenarios';

import { createScheduleChangeSchema, getEarliestChangeDay } from './schedule-change';
import { weekValues } from './week-form';

function parseChange(scenario, shift, from) {
  const schema = createScheduleChangeSchema(scenario.schedules, '2027-03-10');
  return v.safeParse(schema, { ...weekValues([shift]), from });
}

it.each([
  ['during the shift', PLAIN, '2027-03-10T16:59:59', '2027-03-10'],
  ['after the shift', PLAIN, '2027-03-10T17:00:00', '2027-03-11'],
  ['on a day off', PLAIN, '2027-03-13T20:00:00', '2027-03-13'],
  ['during a night shift', working(NIGHTS), '2027-03-10T23:00:00', '2027-03-10'],
  [
    'after manual time ran out',
    { ...PLAIN, overrides: { '2027-03-10': 30 } },
    WORKDAY,
    '2027-03-11',
  ],
])('finds the earliest change day %s', (_, scenario, now, expected) => {
  expect(getEarliestChangeDay(createTestLedger(scenario), parseMoment(now))).toBe(expected);
});

it('appends the change to the history', () => {
  const shift = { ...NINE_TO_FIVE, end: '15:00' };
  expect(parseChange(PLAIN, shift, '2027-04-01').output).toEqual([
    ...PLAIN.schedules,
    { from: '2027-04-01', shifts: [shift] },
  ]);
});

it('rejects a start date before the earliest change day', () => {
  expect(parseChange(PLAIN, NINE_TO_FIVE, '2027-03-09').issues[0].message).toBe(
    'schedule.problems.finishedDay',
  );
});

it('rejects a first shift that overlaps the last night shift of the previous schedule', () => {
  const earlyShift = { ...NINE_TO_FIVE, start: '05:00' };
  expect(parseChange(working(NIGHTS), earlyShift, '2027-03-11').issues[0].message).toBe(
    'schedule.problems.overlap',
  );
});
