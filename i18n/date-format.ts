import { minuteOf } from '@/rules/clock';
import { addDays, MS_PER_DAY, toDayNumber } from '@/rules/days';
import type { Day, Time } from '@/types/primitives';

const DAY_STYLES = {
  /** 10 Mar */
  short: { day: 'numeric', month: 'short' },
  /** 10 Mar 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 10 March 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Wednesday, 10 March 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Wed, 10 Mar */
  weekdayAndDate: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Wednesday, 10 March */
  weekdayAndMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthNarrow: { month: 'narrow' },
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

const A_SUNDAY = '2023-12-31';

export function createDateFormat(locale: string, uses24HourClock: boolean | undefined) {
  const formatters = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  const timeStyle: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== undefined && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  };

  // Days and times are wall-clock values already, so no time zone may shift them.
  function write(wall: number, style: Intl.DateTimeFormatOptions): string {
    const formatter =
      formatters.get(style) ??
      new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, { ...style, timeZone: 'UTC' });
    formatters.set(style, formatter);
    return formatter.format(wall);
  }

  const day = (value: Day, style: DayStyle = 'long') =>
    write(toDayNumber(value) * MS_PER_DAY, DAY_STYLES[style]);

  return {
    day,
    time: (value: Time) => write(minuteOf(value) * 60_000, timeStyle),
    /** Monday is 1 and Sunday is 7. */
    weekday: (weekday: number, style: 'weekday' | 'weekdayShort' = 'weekday') =>
      day(addDays(A_SUNDAY, weekday), style),
  };
}
