import type { Day } from '@/types/primitives';

import type { Moment } from './clock';
import {
  dayOf,
  type DayRange,
  daysInMonth,
  getYearRange,
  listDays,
  partsOf,
  toDayNumber,
  weekdayOf,
} from './days';
import { type Fraction, plus, round, times, ZERO } from './fraction';
import type { Ledger } from './ledger';
import { groupItems } from './lists';
import { createRange, sum } from './numbers';
import { getScheduledShift } from './schedule-change';
import type { DayKind, WorkDay } from './work-year';

export type DayRecord = WorkDay & {
  day: Day;
  workedSeconds: number;
  earned: Fraction;
  isScheduled: boolean;
};

/** Returns the tracked days of `range` up to `now`. */
export function listDayRecords(ledger: Ledger, { from, to }: DayRange, now: Moment): DayRecord[] {
  const { trackingStart, schedules } = ledger.plan;
  return listDays(from > trackingStart ? from : trackingStart, to < now.day ? to : now.day).map(
    (day) => {
      const workDay = ledger.day(day);
      const workedSeconds = ledger.secondsWorked(day, now);
      return {
        ...workDay,
        day,
        workedSeconds,
        earned: times(workDay.rate, workedSeconds),
        isScheduled: getScheduledShift(schedules, day) !== undefined,
      };
    },
  );
}

/** Sums exact amounts and rounds once, as Live does. */
export function summarizeDays(records: readonly DayRecord[]) {
  const countDaysOff = (kind: DayKind) =>
    records.filter(
      (record) => record.kind === kind && record.isScheduled && record.workedSeconds === 0,
    ).length;
  return {
    earnedMinor: round(records.map(({ earned }) => earned).reduce(plus, ZERO)),
    workedMinutes: Math.floor(sum(records.map(({ workedSeconds }) => workedSeconds)) / 60),
    workedDayCount: records.filter(({ workedSeconds }) => workedSeconds > 0).length,
    holidayCount: countDaysOff('holiday'),
    vacationDayCount: countDaysOff('vacation'),
    /** Negative if less than the scheduled time was logged. */
    overtimeMinutes: sum(records.map(({ minutes, shift }) => minutes - (shift?.paidMinutes ?? 0))),
  };
}

export type PeriodSummary = ReturnType<typeof summarizeDays>;

/** Returns a summary for each of the twelve months, starting with January. */
export function summarizeMonths(records: readonly DayRecord[]): PeriodSummary[] {
  const recordsByMonth = groupItems(records, ({ day }) => partsOf(day).month);
  return createRange(1, 12).map((month) => summarizeDays(recordsByMonth.get(month) ?? []));
}

/** Returns a summary for each of `weekdays`, in that order. */
export function summarizeWeekdays(
  records: readonly DayRecord[],
  weekdays: readonly number[],
): (PeriodSummary & { weekday: number })[] {
  const recordsByWeekday = groupItems(records, ({ day }) => weekdayOf(toDayNumber(day)));
  return weekdays.map((weekday) => ({
    weekday,
    ...summarizeDays(recordsByWeekday.get(weekday) ?? []),
  }));
}

function replaceYear(day: Day, year: number): Day {
  const { month, date } = partsOf(day);
  return dayOf(year, month, Math.min(date, daysInMonth(year, month)));
}

/** Returns the relative change over the dates tracked in both `year` and the year before, if any. */
export function getYearOverYearChange(
  ledger: Ledger,
  year: number,
  now: Moment,
): number | undefined {
  const { trackingStart } = ledger.plan;
  const previous = getYearRange(year - 1);
  const previousFrom = trackingStart > previous.from ? trackingStart : previous.from;
  const oneYearAgo = { ...now, day: replaceYear(now.day, partsOf(now.day).year - 1) };
  const previousMinor = round(ledger.earned(previousFrom, previous.to, oneYearAgo));
  if (previousMinor === 0) return undefined;
  return (
    round(ledger.earned(replaceYear(previousFrom, year), getYearRange(year).to, now)) /
      previousMinor -
    1
  );
}
