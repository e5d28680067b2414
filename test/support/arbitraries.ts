import fc from 'fast-check';

import { timeOf } from '@/rules/clock';
import { addDays } from '@/rules/days';

import { planOf } from './scenarios';

export const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
];

export const anyDay = fc.nat(729).map((offset) => addDays('2027-01-01', offset));
export const anyInstant = fc
  .nat(729 * 86_400)
  .map((second) => Date.UTC(2027, 0, 2) + second * 1000);

export const anySalary = fc.record({
  amountMinor: fc.integer({ min: 1, max: 2_000_000_000 }),
  period: fc.constantFrom('year', 'month'),
  paymentsPerYear: fc.constantFrom(12, 13, 14),
});

export const anyShifts = fc
  .record({
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    start: fc.nat(1439),
    length: fc.integer({ min: 61, max: 900 }),
    breakMinutes: fc.nat(60),
  })
  .map(({ start, length, ...shift }) => [
    {
      ...shift,
      start: timeOf(start),
      end: timeOf(start + length),
      endsNextDay: start + length >= 1440,
    },
  ]);

const anyMonthDay = fc.integer({ min: 1, max: 31 });
const ruleOf = (kind, fields) =>
  fc.record({ kind: fc.constant(kind), avoidHolidays: fc.boolean(), ...fields });

export const anyPlan = fc
  .record({
    salary: anySalary,
    shifts: anyShifts,
    payRule: fc.oneof(
      ruleOf('lastDayOfMonth', {}),
      ruleOf('fixedDay', { day: anyMonthDay }),
      ruleOf('twiceMonthly', { days: fc.tuple(anyMonthDay, anyMonthDay) }),
      ruleOf('biweekly', { anchor: anyDay }),
      ruleOf('weekly', { anchor: anyDay }),
    ),
    holidays: fc.array(anyDay, { maxLength: 20 }),
    vacations: fc.array(
      fc
        .tuple(anyDay, fc.nat(20))
        .map(([start, length]) => ({ start, end: addDays(start, length) })),
      { maxLength: 5 },
    ),
    overrides: fc.dictionary(anyDay, fc.nat(1440), { maxKeys: 10 }),
  })
  .map(({ salary, shifts, ...rest }) =>
    planOf({
      currency: 'USD',
      trackingStart: '2027-01-01',
      salaries: [{ from: '2027-01-01', ...salary }],
      schedules: [{ from: '2027-01-01', shifts }],
      ...rest,
    }),
  );
