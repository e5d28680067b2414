import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';

// A schema's messages are translation keys, so one schema serves forms, storage and backups.

function isOnCalendar(text: string): boolean {
  const [year = 0, month = 0, date = 0] = text.split('-').map(Number);
  return Date.UTC(year, month - 1, date) < Date.UTC(year, month, 1);
}

/** A calendar date as `YYYY-MM-DD`, which sorts and compares as text. */
export const CalendarDateSchema = v.pipe(
  v.string('problems.date'),
  v.isoDate('problems.date'),
  v.check(isOnCalendar, 'problems.date'),
  v.minValue('1000-01-01', 'problems.date'),
);

/** A calendar date within the years for which pay is computed. */
export const DaySchema = v.pipe(
  CalendarDateSchema,
  v.minValue(`${LIMITS.firstYear}-01-01`, 'problems.dateRange'),
  v.maxValue(`${LIMITS.lastYear}-12-31`, 'problems.dateRange'),
);
export type Day = v.InferOutput<typeof DaySchema>;

/** A wall-clock time as `HH:mm`. */
export const TimeSchema = v.pipe(v.string('problems.time'), v.isoTime('problems.time'));
export type Time = v.InferOutput<typeof TimeSchema>;

/** Milliseconds since 1970. */
export const InstantSchema = v.pipe(v.number(), v.safeInteger());

export const IdSchema = v.pipe(v.string(), v.regex(/^[\w-]+$/));

export const isNameTooLong = (name: string) => [...name.trim()].length > LIMITS.nameLength;

export const NameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('problems.nameEmpty'),
  v.check((name) => !isNameTooLong(name), 'problems.nameLong'),
);

export const LongTextSchema = v.pipe(
  v.string(),
  v.maxLength(LIMITS.textLength, 'problems.textLong'),
);

export const MinorSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

export const CurrencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

export function integerBetween(min: number, max: number, message?: string) {
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}
