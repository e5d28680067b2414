import type { PeriodSummary } from '@/rules/statistics';

import { i18n } from '.';
import type { Format } from './format';

function addSign(value: number, magnitudeText: string): string {
  if (value === 0) return magnitudeText;
  return `${value > 0 ? '+' : '−'}${magnitudeText}`;
}

export function formatChange(change: number, format: Format): string {
  const rounded = Math.round(change * 1000) / 1000;
  return addSign(rounded, format.percent(Math.abs(rounded), 1));
}

/** Abbreviates large axis values. iOS lacks compact number notation. */
export function formatAxisValue(value: number, format: Format): string {
  if (value >= 1_000_000)
    return i18n.t('statistics.millions', { value: format.number(value / 1_000_000, 1) });
  if (value >= 100_000)
    return i18n.t('statistics.thousands', { value: format.number(value / 1000) });
  return format.number(value);
}

/** Returns the time and day counts of `summary`, which Statistics and the report both list. */
export function listTimeFigures(
  summary: PeriodSummary,
  format: Format,
): { label: string; value: string }[] {
  const { t } = i18n;
  return [
    { label: t('statistics.hoursWorked'), value: format.duration(summary.workedMinutes) },
    {
      label: t('statistics.overtime'),
      value: addSign(summary.overtimeMinutes, format.duration(Math.abs(summary.overtimeMinutes))),
    },
    { label: t('statistics.daysWorked'), value: format.number(summary.workedDayCount) },
    { label: t('statistics.vacationDays'), value: format.number(summary.vacationDayCount) },
    { label: t('schedule.holidays'), value: format.number(summary.holidayCount) },
  ];
}
