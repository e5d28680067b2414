import { addDays, dayOf, partsOf } from '@/rules/days';
import { USUAL_SHIFT } from '@/rules/week-form';
import type { Day } from '@/types/primitives';
import type { Salary } from '@/types/profile';

import type { Scenario } from '../scenario';
import type { Random } from './random';

const HOLIDAYS = [
  [1, 1, 'New Year’s Day'],
  [6, 19, 'Juneteenth'],
  [7, 4, 'Independence Day'],
  [11, 11, 'Veterans Day'],
  [12, 24, 'Christmas Eve'],
  [12, 25, 'Christmas Day'],
] as const;

const TRIPS = [
  [4, 4, 'Spring break'],
  [8, 11, 'Summer at the lake'],
  [10, 3, 'Visiting family'],
] as const;

/** Years of yearly raises, holidays, vacations and the odd long or short day, up to today. */
export function sampleWorkingLife(today: Day, yearCount: number, random: Random): Scenario {
  const thisYear = partsOf(today).year;
  const firstYear = thisYear - yearCount;
  const years = Array.from({ length: yearCount + 1 }, (_, index) => firstYear + index);
  const salaryIn = (year: number): Salary => ({
    from: dayOf(year, 1, 1),
    amountMinor: Math.round(720 / 1.03 ** (thisYear - year)) * 10_000,
    period: 'year',
  });

  const holidays = years.flatMap((year) =>
    HOLIDAYS.map(([month, date, name]) => ({ date: dayOf(year, month, date), name })),
  );
  const vacations = years.flatMap((year) =>
    TRIPS.map(([month, length, note]) => {
      const start = dayOf(year, month, random.between(1, 18));
      return { start, end: addDays(start, length), note };
    }),
  );
  const adjustedDays = Array.from({ length: yearCount * 10 }, () =>
    addDays(today, -random.between(1, yearCount * 365)),
  );

  return {
    currency: 'USD',
    trackingStart: dayOf(firstYear, 1, 1),
    salaries: [salaryIn(firstYear), ...years.slice(1).map(salaryIn)],
    schedules: [{ from: dayOf(firstYear, 1, 1), shifts: [USUAL_SHIFT] }],
    payRule: { kind: 'lastDayOfMonth', avoidHolidays: true },
    holidays: holidays.filter(({ date }) => date !== today),
    vacations: vacations.filter(({ start, end }) => today < start || today > end),
    overrides: Object.fromEntries(
      adjustedDays.map((day) => [day, random.oneOf([240, 360, 540, 600])]),
    ),
  };
}
