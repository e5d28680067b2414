import * as v from 'valibot';

import { createTestLedger, PLAIN, planOf } from '@/test/support/scenarios';

import { getYearRange, listDays } from './days';
import {
  countVacationDays,
  countWorkdays,
  ManualTimeFormSchema,
  VacationFormSchema,
} from './days-off';

it('excludes weekends and holidays from the workday count', () => {
  const plan = planOf({ ...PLAIN, holidays: ['2027-03-26', '2027-03-29'] });
  expect(countWorkdays(plan, listDays('2027-03-22', '2027-04-04'))).toBe(8);
});

it('counts a date in overlapping vacations once', () => {
  const vacations = [
    { start: '2027-03-08', end: '2027-03-10' },
    { start: '2027-03-10', end: '2027-03-14' },
  ];
  expect(countVacationDays(createTestLedger({ ...PLAIN, vacations }), getYearRange(2027))).toBe(5);
});

it.each([
  ['2027-03-09', 'schedule.problems.endBeforeStart'],
  ['2040-03-09', 'schedule.problems.vacationTooLong'],
  ['', 'problems.date'],
])('rejects the vacation end date "%s"', (end, expected) => {
  expect(
    v.safeParse(VacationFormSchema, { start: '2027-03-10', end, note: '' }).issues[0].message,
  ).toBe(expected);
});

it.each([
  ['7:30', 450],
  ['7,5', 450],
  ['0', 0],
  ['', undefined],
])('parses the manual time "%s"', (duration, minutes) => {
  expect(v.parse(ManualTimeFormSchema, { duration })).toEqual({ minutes });
});

it('rejects manual time above 24 hours', () => {
  expect(v.safeParse(ManualTimeFormSchema, { duration: '450' }).issues[0].message).toBe(
    'schedule.problems.manualTooLong',
  );
});
