import * as v from 'valibot';

import { NIGHTS, NINE_TO_FIVE } from '@/test/support/scenarios';

import { WeekFormSchema, weekValues } from './week-form';

function firstProblem(...shifts) {
  const [issue] = v.safeParse(WeekFormSchema, weekValues(shifts)).issues;
  return `${issue.path[0].key} ${issue.message}`;
}

it('gives back the week that it was filled from', () => {
  const shifts = [
    { weekdays: [1, 2, 3, 4], start: '08:00', end: '17:00', breakMinutes: 45, breakStart: '12:00' },
    { ...NIGHTS, weekdays: [5], breakMinutes: 30, breakStart: '02:00' },
  ];
  expect(v.parse(WeekFormSchema, weekValues(shifts))).toEqual(shifts);
});

it.each([
  [{ weekdays: [] }, 'weekdays problems.noWeekday'],
  [{ start: '' }, 'shared.start problems.time'],
  [{ end: '09:00' }, 'shared.end problems.endBeforeStart'],
  [{ end: '09:00', endsNextDay: true }, 'shared.end problems.shiftTooLong'],
  [{ breakMinutes: 480 }, 'shared.breakMinutes problems.breakTooLong'],
  [{ breakMinutes: 30, breakStart: '16:45' }, 'shared.breakStart problems.breakOutside'],
  [{ breakMinutes: 30, breakStart: '08:00' }, 'shared.breakStart problems.breakOutside'],
])('refuses %j', (change, problem) => {
  expect(firstProblem({ ...NINE_TO_FIVE, ...change })).toBe(problem);
});

it('refuses a Sunday night that runs into Monday’s shift', () => {
  expect(firstProblem(NINE_TO_FIVE, { ...NIGHTS, weekdays: [7], end: '09:30' })).toBe(
    'days[6].end problems.shiftOverlap',
  );
});
