import type { Day } from '@/types/primitives';

import { createRange } from './numbers';

/** Days since 1 January 1970. Loops count in these, because local Dates are slow on Hermes. */
export type DayNumber = number;

export const MS_PER_DAY = 86_400_000;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** A month beyond 1 to 12 runs over into the neighbouring years. */
export function dayNumberOf(year: number, month: number, date: number): DayNumber {
  return Date.UTC(year, month - 1, date) / MS_PER_DAY;
}

export function partsOf(day: Day): { year: number; month: number; date: number } {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    date: Number(day.slice(8)),
  };
}

export function toDayNumber(day: Day): DayNumber {
  const { year, month, date } = partsOf(day);
  return dayNumberOf(year, month, date);
}

export function toDay(dayNumber: DayNumber): Day {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function dayOf(year: number, month: number, date: number): Day {
  return toDay(dayNumberOf(year, month, date));
}

export function addDays(day: Day, count: number): Day {
  return toDay(toDayNumber(day) + count);
}

export function daysBetween(from: Day, to: Day): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function daysInMonth(year: number, month: number): number {
  return dayNumberOf(year, month + 1, 1) - dayNumberOf(year, month, 1);
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(dayNumber: DayNumber): number {
  return ((((dayNumber + 3) % 7) + 7) % 7) + 1;
}

export const startOfYear = (day: Day): Day => `${day.slice(0, 4)}-01-01`;
export const endOfYear = (day: Day): Day => `${day.slice(0, 4)}-12-31`;

/** Returns every date from `from` to `to`, inclusive. */
export function listDays(from: Day, to: Day): Day[] {
  return createRange(toDayNumber(from), toDayNumber(to)).map(toDay);
}

export type DayRange = { from: Day; to: Day };

export function getMonthRange(year: number, month: number): DayRange {
  return { from: dayOf(year, month, 1), to: dayOf(year, month + 1, 0) };
}

export function getYearRange(year: number): DayRange {
  return { from: dayOf(year, 1, 1), to: dayOf(year, 12, 31) };
}

/** Returns the first day of the month that is `monthOffset` months after the month of `day`. */
export function getMonthStart(day: Day, monthOffset = 0): Day {
  const { year, month } = partsOf(day);
  return dayOf(year, month + monthOffset, 1);
}

/** Returns the calendar rows of a month. Cells outside the month are undefined. */
export function listMonthWeeks(monthStart: Day, firstWeekday: number): (Day | undefined)[][] {
  const days = listDays(monthStart, addDays(getMonthStart(monthStart, 1), -1));
  const leadingCellCount = (weekdayOf(toDayNumber(monthStart)) - firstWeekday + 7) % 7;
  const weekCount = Math.ceil((leadingCellCount + days.length) / 7);
  return createRange(0, weekCount - 1).map((weekIndex) =>
    createRange(0, 6).map((dayIndex) => days[weekIndex * 7 + dayIndex - leadingCellCount]),
  );
}
