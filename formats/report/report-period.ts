import type { Format } from '@/i18n/format';
import { type DayRange, getMonthRange, getYearRange, partsOf } from '@/rules/days';
import type { Day } from '@/types/primitives';

/** The month or year that contains `day`. */
export type ReportPeriod = { unit: 'month' | 'year'; day: Day };

export function getPeriodRange({ unit, day }: ReportPeriod): DayRange {
  const { year, month } = partsOf(day);
  return unit === 'year' ? getYearRange(year) : getMonthRange(year, month);
}

export function formatPeriod({ unit, day }: ReportPeriod, format: Format): string {
  return unit === 'year' ? String(partsOf(day).year) : format.day(day, 'monthAndYear');
}
