import fc from 'fast-check';

import { anyDay, anyPlan } from '@/test/support/arbitraries';

import { toDayNumber, weekdayOf } from './days';
import { paydaysAfter, payPeriodOn } from './payday';

it('says why a payday moved, and lets no move shift the next', () => {
  const terms = {
    payRule: { kind: 'twiceMonthly', days: [31, 15], avoidHolidays: true },
    holidays: [{ date: '2027-02-15' }],
  };
  expect(paydaysAfter(terms, '2027-02-01', 3)).toEqual([
    { day: '2027-02-12', moved: { from: '2027-02-15', reason: 'holiday' } },
    { day: '2027-02-26', moved: { from: '2027-02-28', reason: 'weekend' } },
    { day: '2027-03-15' },
  ]);
});

it('puts every day in one period, between paydays on weekdays', () => {
  fc.assert(
    fc.property(anyPlan, anyDay, (plan, day) => {
      const { last, next } = payPeriodOn(plan, day);
      expect(last.day <= day && day < next.day).toBe(true);
      expect(weekdayOf(toDayNumber(next.day))).toBeLessThan(6);
      expect(payPeriodOn(plan, last.day).next.day).toBe(next.day);
      expect(payPeriodOn(plan, next.day).last.day).toBe(next.day);
    }),
    { numRuns: 300 },
  );
});
