import type { Holiday, ManualMinutes, Vacation } from '@/types/calendar';
import type { ProfileTerms } from '@/types/profile';

import { type DayNumber, toDay, toDayNumber, weekdayOf } from './days';
import { type Fraction, fraction } from './fraction';
import { inForceOn } from './history';
import { sum } from './numbers';
import { annualMinor } from './salary';
import { type ShiftSpan, weekOf } from './shifts';

/** Everything that pay depends on. */
export type PayPlan = ProfileTerms & {
  holidays: readonly Pick<Holiday, 'date'>[];
  vacations: readonly Pick<Vacation, 'start' | 'end'>[];
  manualMinutes: ManualMinutes;
};

export type DayKind = 'work' | 'off' | 'holiday' | 'vacation';

/** A date's time log and price, whether or not it has come or is tracked. */
export type WorkDay = {
  kind: DayKind;
  /** Only on a `work` day. */
  shift: ShiftSpan | undefined;
  /** Manual minutes if it has them, else the shift's paid minutes, else 0. */
  minutes: number;
  isManual: boolean;
  /** Minor units a second. */
  rate: Fraction;
};

/** Consecutive days under one salary and one schedule. */
export type Stretch = { first: DayNumber; rate: Fraction; days: WorkDay[]; minutes: number };

type Leave = 'holiday' | 'vacation' | undefined;

function leaveByDay(plan: PayPlan, first: DayNumber, last: DayNumber): Leave[] {
  const [from, to] = [toDay(first), toDay(last)];
  const leave = new Array<Leave>(last - first + 1).fill(undefined);
  for (const { start, end } of plan.vacations) {
    if (start > to || end < from) continue;
    leave.fill('vacation', Math.max(0, toDayNumber(start) - first), toDayNumber(end) - first + 1);
  }
  for (const { date } of plan.holidays) {
    if (date >= from && date <= to) leave[toDayNumber(date) - first] = 'holiday';
  }
  return leave;
}

/** Prices each day of a calendar year. */
export function priceYear(
  plan: PayPlan,
  manual: ReadonlyMap<DayNumber, number>,
  year: number,
): Stretch[] {
  const [from, to] = [`${year}-01-01`, `${year}-12-31`];
  const newYear = toDayNumber(from);
  const leave = leaveByDay(plan, newYear, toDayNumber(to));
  const changes = [...plan.salaries, ...plan.schedules].map((terms) => terms.from);
  const starts = [...new Set([from, ...changes.filter((day) => day > from && day <= to)])].sort();

  return starts.map((start, position) => {
    const week = weekOf(inForceOn(plan.schedules, start).shifts);
    const shifts = leave.map((away, index) =>
      away ? undefined : week[weekdayOf(newYear + index) - 1],
    );
    const paidSeconds = sum(shifts.map((shift) => shift?.paidMinutes ?? 0)) * 60;
    const rate = fraction(annualMinor(inForceOn(plan.salaries, start)), paidSeconds);

    const first = toDayNumber(start);
    const next = toDayNumber(starts[position + 1] ?? `${year + 1}-01-01`);
    const days = shifts.slice(first - newYear, next - newYear).map((shift, index): WorkDay => {
      const manualMinutes = manual.get(first + index);
      return {
        kind: leave[first - newYear + index] ?? (shift ? 'work' : 'off'),
        shift,
        minutes: manualMinutes ?? shift?.paidMinutes ?? 0,
        isManual: manualMinutes !== undefined,
        rate,
      };
    });
    return { first, rate, days, minutes: sum(days.map((day) => day.minutes)) };
  });
}
