import type { Day } from '@/types/primitives';

import { getSecondsBetween, MINUTES_PER_DAY, type Moment } from './clock';
import { addDays, partsOf, toDayNumber } from './days';
import { type Fraction, plus, times, ZERO } from './fraction';
import { sum } from './numbers';
import { secondsOnTheClock, type ShiftSpan } from './shifts';
import { type PayPlan, priceYear, type Stretch, type WorkDay } from './work-year';

/** The one source of every figure: Live, milestones, statistics, reports and widgets. */
export type Ledger = {
  plan: PayPlan;
  day(day: Day): WorkDay;
  /** Seconds of a day's log that count by `now`: none before the tracking start. */
  secondsWorked(day: Day, now: Moment): number;
  /** What the days `from` to `to` have earned by `now`. */
  earned(from: Day, to: Day, now: Moment): Fraction;
  /** What the days `from` to `to` earn once they are all over. */
  forecast(from: Day, to: Day): Fraction;
};

export const isNightShift = (shift: ShiftSpan | undefined) =>
  shift !== undefined && shift.end >= MINUTES_PER_DAY;

/** Years are priced when first asked for, so a figure costs only the years it spans. */
export function createLedger(plan: PayPlan): Ledger {
  const years = new Map<number, Stretch[]>();
  const manual = new Map(
    Object.entries(plan.manualMinutes).map(([date, minutes]) => [toDayNumber(date), minutes]),
  );

  function stretchesOf(year: number): Stretch[] {
    const stretches = years.get(year) ?? priceYear(plan, manual, year);
    years.set(year, stretches);
    return stretches;
  }

  function day(date: Day): WorkDay {
    const dayNumber = toDayNumber(date);
    const stretch = stretchesOf(partsOf(date).year).findLast(({ first }) => first <= dayNumber);
    const found = stretch?.days[dayNumber - stretch.first];
    if (!found) throw new RangeError(`Not a date: ${date}`);
    return found;
  }

  /** A day ends at midnight; a night shift's day, when the next shift or the next date ends it. */
  function endMinute(date: Day): number {
    if (!isNightShift(day(date).shift)) return MINUTES_PER_DAY;
    return MINUTES_PER_DAY + (day(addDays(date, 1)).shift?.start ?? MINUTES_PER_DAY);
  }

  function secondsWorked(date: Day, now: Moment): number {
    if (date < plan.trackingStart || date > now.day) return 0;
    const { shift, minutes } = day(date);
    const second = getSecondsBetween({ day: date, second: 0 }, now);
    if (!shift || second >= endMinute(date) * 60) return minutes * 60;
    return Math.min(minutes * 60, secondsOnTheClock(shift, second));
  }

  function forecast(from: Day, to: Day): Fraction {
    const start = from > plan.trackingStart ? from : plan.trackingStart;
    const [first, last] = [toDayNumber(start), toDayNumber(to)];
    let total = ZERO;
    for (let year = partsOf(start).year; year <= partsOf(to).year; year++) {
      for (const stretch of stretchesOf(year)) {
        total = plus(total, times(stretch.rate, minutesWithin(stretch, first, last) * 60));
      }
    }
    return total;
  }

  function earned(from: Day, to: Day, now: Moment): Fraction {
    // Only today and last night can still be under way.
    const lastSettled = addDays(now.day, -2);
    return [addDays(now.day, -1), now.day]
      .filter((date) => date >= from && date <= to)
      .map((date) => times(day(date).rate, secondsWorked(date, now)))
      .reduce(plus, forecast(from, to < lastSettled ? to : lastSettled));
  }

  return { plan, day, secondsWorked, earned, forecast };
}

function minutesWithin({ first, days, minutes }: Stretch, from: number, to: number): number {
  if (to < first) return 0;
  if (from <= first && to >= first + days.length - 1) return minutes;
  return sum(days.slice(Math.max(0, from - first), to - first + 1).map((day) => day.minutes));
}
