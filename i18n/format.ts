import { momentAt, timeOf } from '@/rules/clock';
import { WEEKDAYS } from '@/rules/days';
import type { ShiftSpan } from '@/rules/shifts';

import { i18n } from '.';
import { createDateFormat } from './date-format';
import { createNumberFormat } from './number-format';

export type Conventions = {
  /** The app's language with the device's region, such as `de-CH`. */
  locale: string;
  uses24HourClock?: boolean;
  /** Monday is 1 and Sunday is 7. */
  firstWeekday: number;
};

export function createFormat(conventions: Conventions) {
  const { locale, uses24HourClock, firstWeekday } = conventions;
  const numbers = createNumberFormat(locale);
  let collator: Intl.Collator | undefined;

  return {
    conventions,
    ...numbers,
    ...createDateFormat(locale, uses24HourClock),

    /** The seven weekdays in the region's order. */
    week: WEEKDAYS.map((weekday) => ((weekday + firstWeekday - 2) % 7) + 1),

    duration(totalMinutes: number): string {
      const t = i18n.getFixedT(locale.slice(0, 2));
      const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
      const parts = [
        hours > 0 && t('common.hoursShort', { hours: numbers.number(hours) }),
        (minutes > 0 || hours === 0) && t('common.minutesShort', { minutes }),
      ];
      return parts.filter(Boolean).join(' ');
    },

    /** Orders text as the language does, with 2 before 10. */
    compare: (a: string, b: string) =>
      (collator ??= new Intl.Collator(locale, { numeric: true })).compare(a, b),
  };
}

export type Format = ReturnType<typeof createFormat>;

/** Formats epoch milliseconds as a local date and time. */
export function formatInstant(instant: number, format: Format): string {
  const { day, second } = momentAt(instant);
  return `${format.day(day, 'medium')}, ${format.time(timeOf(second / 60))}`;
}

export function formatShiftHours({ start, end }: ShiftSpan, format: Format): string {
  return `${format.time(timeOf(start))}–${format.time(timeOf(end))}`;
}
