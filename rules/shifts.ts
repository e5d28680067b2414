import type { Shift } from '@/types/profile';

import { minuteOf, MINUTES_PER_DAY } from './clock';
import { WEEKDAYS } from './days';
import { clamp } from './numbers';

export type ShiftHours = Omit<Shift, 'weekdays'>;

/** A shift in minutes since the midnight that opens its date, so a night shift ends past 1440. */
export type ShiftSpan = {
  start: number;
  end: number;
  breakStart: number;
  breakEnd: number;
  paidMinutes: number;
};

export function spanOf(hours: ShiftHours): ShiftSpan {
  const start = minuteOf(hours.start);
  const end = minuteOf(hours.end) + (hours.endsNextDay ? MINUTES_PER_DAY : 0);
  const paidMinutes = end - start - hours.breakMinutes;
  const untilBreak = hours.breakStart
    ? (minuteOf(hours.breakStart) - start + MINUTES_PER_DAY) % MINUTES_PER_DAY
    : Math.floor(paidMinutes / 2);
  const breakStart = start + untilBreak;
  return { start, end, breakStart, breakEnd: breakStart + hours.breakMinutes, paidMinutes };
}

/** Each weekday's shift, from Monday at index 0. */
export function weekOf(shifts: readonly Shift[]): (ShiftSpan | undefined)[] {
  return WEEKDAYS.map((weekday) => {
    const shift = shifts.find(({ weekdays }) => weekdays.includes(weekday));
    return shift && spanOf(shift);
  });
}

/** Seconds since the shift began, less the break. It runs on past the end, for overtime. */
export function secondsOnTheClock(span: ShiftSpan, second: number): number {
  const paused = clamp(second, span.breakStart * 60, span.breakEnd * 60) - span.breakStart * 60;
  return Math.max(0, second - span.start * 60) - paused;
}

/** The minute at which this many minutes of work are done. */
export function finishOf(span: ShiftSpan, minutes: number): number {
  const unbroken = span.start + minutes;
  return unbroken > span.breakStart ? unbroken + span.breakEnd - span.breakStart : unbroken;
}

/** Whether a shift is still going when the next date's begins. */
export function runsInto(span: ShiftSpan | undefined, next: ShiftSpan | undefined): boolean {
  return span !== undefined && next !== undefined && span.end > MINUTES_PER_DAY + next.start;
}
