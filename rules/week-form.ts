import { TimeSchema } from '@/types/primitives';
import type { Shift } from '@/types/profile';

import { MINUTES_PER_DAY } from './clock';
import { WEEKDAYS } from './days';
import { type FormReader, formSchema } from './form-schema';
import { runsInto, type ShiftHours, spanOf, weekOf } from './shifts';
import { durationSchema } from './typed-duration';

export const USUAL_SHIFT: Shift = {
  weekdays: [1, 2, 3, 4, 5],
  start: '09:00',
  end: '17:00',
  breakMinutes: 0,
};

function hoursValues({
  start,
  end,
  breakMinutes,
  breakStart = '',
  endsNextDay = false,
}: ShiftHours) {
  return {
    start,
    end,
    breakMinutes: breakMinutes ? String(breakMinutes) : '',
    breakStart,
    endsNextDay,
  };
}

export function weekValues(shifts: readonly Shift[]) {
  const [first = USUAL_SHIFT] = shifts;
  return {
    weekdays: shifts.flatMap((shift) => shift.weekdays),
    isPerDay: shifts.length > 1,
    shared: hoursValues(first),
    days: WEEKDAYS.map((weekday) =>
      hoursValues(shifts.find((shift) => shift.weekdays.includes(weekday)) ?? first),
    ),
  };
}

export type WeekValues = ReturnType<typeof weekValues>;
export type HoursValues = WeekValues['shared'];
export type HoursPath = 'shared' | `days[${number}]`;

export function hoursOf(
  values: WeekValues,
  weekday: number,
): { path: HoursPath; hours: HoursValues } {
  const own = values.isPerDay && values.days[weekday - 1];
  return own
    ? { path: `days[${weekday - 1}]`, hours: own }
    : { path: 'shared', hours: values.shared };
}

function readHours(
  typed: HoursValues,
  path: HoursPath,
  { take, report }: FormReader,
): ShiftHours | undefined {
  const start = take(`${path}.start`, TimeSchema, typed.start);
  const end = take(`${path}.end`, TimeSchema, typed.end);
  const breakMinutes = take(
    `${path}.breakMinutes`,
    durationSchema('minutes'),
    typed.breakMinutes.trim() || '0',
  );
  if (!start || !end || breakMinutes === undefined) return undefined;

  const hours: ShiftHours = {
    start,
    end,
    breakMinutes,
    ...(breakMinutes > 0 && typed.breakStart !== '' && { breakStart: typed.breakStart }),
    ...(typed.endsNextDay && { endsNextDay: true }),
  };
  const span = spanOf(hours);
  if (span.end <= span.start) return report(`${path}.end`, 'problems.endBeforeStart');
  if (span.end - span.start >= MINUTES_PER_DAY)
    return report(`${path}.end`, 'problems.shiftTooLong');
  if (span.paidMinutes <= 0) return report(`${path}.breakMinutes`, 'problems.breakTooLong');
  if (span.breakEnd > span.end) return report(`${path}.breakStart`, 'problems.breakOutside');
  return hours;
}

/** Converts the form `values` to shifts. Weekdays with equal hours share one shift. */
export function parseWeekValues(values: WeekValues, reader: FormReader): Shift[] | undefined {
  if (values.weekdays.length === 0) return reader.report('weekdays', 'problems.noWeekday');

  const byHours = new Map<string, Shift>();
  for (const weekday of WEEKDAYS.filter((day) => values.weekdays.includes(day))) {
    const { path, hours: typed } = hoursOf(values, weekday);
    const hours = readHours(typed, path, reader);
    const key = JSON.stringify(hours);
    if (hours)
      byHours.set(key, { ...hours, weekdays: [...(byHours.get(key)?.weekdays ?? []), weekday] });
  }

  const shifts = [...byHours.values()];
  weekOf(shifts).forEach((span, index, week) => {
    if (runsInto(span, week[(index + 1) % 7]))
      reader.report(`${hoursOf(values, index + 1).path}.end`, 'problems.shiftOverlap');
  });
  return shifts;
}

export const WeekFormSchema = formSchema(parseWeekValues);
