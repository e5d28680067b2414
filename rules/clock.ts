import dayjs from 'dayjs';

import type { Day, Time } from '@/types/primitives';

import { daysBetween, MS_PER_DAY, partsOf, toDay } from './days';

export const SECONDS_PER_DAY = 86_400;
export const MINUTES_PER_DAY = 1440;

const MS_PER_MINUTE = 60_000;
const HALF_HOUR = 30 * MS_PER_MINUTE;
const LONGEST_CLOCK_CHANGE = 120 * MS_PER_MINUTE;

/** A reading of the wall clock. */
export type Moment = { day: Day; second: number };

const offsetAt = (instant: number) => -new Date(instant).getTimezoneOffset() * MS_PER_MINUTE;

function clockChangeBetween(before: number, after: number): number {
  const offsetAfter = offsetAt(after);
  let [low, high] = [Math.floor(before / MS_PER_MINUTE), Math.floor(after / MS_PER_MINUTE)];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (offsetAt(middle * MS_PER_MINUTE) === offsetAfter) high = middle;
    else low = middle;
  }
  return high * MS_PER_MINUTE;
}

function reading(wall: number, dayNumber = Math.floor(wall / MS_PER_DAY)): Moment {
  return { day: toDay(dayNumber), second: Math.floor((wall - dayNumber * MS_PER_DAY) / 1000) };
}

/** The wall clock at an instant. It stands still through a repeated hour, and never runs back. */
export function momentAt(instant: number): Moment {
  const earlier = instant - LONGEST_CLOCK_CHANGE;
  const [offset, earlierOffset] = [offsetAt(instant), offsetAt(earlier)];
  const wall = instant + offset;
  if (earlierOffset > offset) {
    const reached = clockChangeBetween(earlier, instant) + earlierOffset;
    // Where clocks go back at midnight, the repeated hour still belongs to the old date.
    if (reached > wall) return reading(reached, Math.floor((reached - 1) / MS_PER_DAY));
  }
  return reading(wall);
}

export function minuteOf(time: Time): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Minutes past a day's end wrap round to the next morning. */
export function timeOf(minute: number): Time {
  const pad = (value: number) => String(Math.floor(value)).padStart(2, '0');
  return `${pad((minute / 60) % 24)}:${pad(minute % 60)}`;
}

/** The instant at which the wall clock shows this day and time. */
export function instantOf(day: Day, time: Time = '00:00'): number {
  return dayjs(`${day}T${time}`).valueOf();
}

/**
 * How long to sleep for something that is `seconds` ahead on the wall clock. Clocks change on the
 * half hour, so a sleep ends there at the latest.
 */
export function sleepFor(seconds: number, now: number): number {
  return Math.min(Math.max(seconds, 1) * 1000 - (now % 1000), HALF_HOUR - (now % HALF_HOUR));
}

/** Converts a wall-clock reading to epoch milliseconds. */
export function toInstant({ day, second }: Moment): number {
  const { year, month, date } = partsOf(day);
  return new Date(year, month - 1, date, 0, 0, second).getTime();
}

/** Returns the wall-clock seconds from `start` to `end`. */
export function getSecondsBetween(start: Moment, end: Moment): number {
  return daysBetween(start.day, end.day) * SECONDS_PER_DAY + end.second - start.second;
}
