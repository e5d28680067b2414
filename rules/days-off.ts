import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import type { DaysOff } from '@/types/calendar';
import { type Day, DaySchema, NameSchema } from '@/types/primitives';

import { type DayRange, daysBetween, listDays } from './days';
import { formSchema } from './form-schema';
import type { Ledger } from './ledger';
import { getScheduledShift } from './schedule-change';
import { durationSchema } from './typed-duration';
import type { PayPlan } from './work-year';

/** Counts the dates in `days` that have a scheduled shift and are not holidays. */
export function countWorkdays({ schedules, holidays }: PayPlan, days: readonly Day[]): number {
  const holidayDates = new Set(holidays.map(({ date }) => date));
  return days.filter((day) => !holidayDates.has(day) && getScheduledShift(schedules, day)).length;
}

/** Counts the workdays in the range that vacation covers. Overlapping vacations count once. */
export function countVacationDays(ledger: Ledger, { from, to }: DayRange): number {
  return countWorkdays(
    ledger.plan,
    listDays(from, to).filter((day) => ledger.day(day).kind === 'vacation'),
  );
}

export const VacationFormSchema = formSchema(
  (values: { start: string; end: string; note: string }, { take, report }) => {
    const start = take('start', DaySchema, values.start);
    const end = take('end', DaySchema, values.end);
    const note = values.note.trim() === '' ? undefined : take('note', NameSchema, values.note);
    if (!start || !end) return undefined;
    if (end < start) return report('end', 'schedule.problems.endBeforeStart');
    if (daysBetween(start, end) >= LIMITS.vacationDays)
      return report('end', 'schedule.problems.vacationTooLong');
    return { start, end, note };
  },
);

export function createHolidaySchema(usedDates: readonly Day[]) {
  return v.object({
    date: v.pipe(
      DaySchema,
      v.check((date) => !usedDates.includes(date), 'schedule.problems.holidayExists'),
    ),
    name: NameSchema,
  });
}

/** An empty `duration` yields undefined minutes, which selects the automatic log. */
export const ManualTimeFormSchema = formSchema(
  ({ duration }: { duration: string }, { take, report }) => {
    if (duration.trim() === '') return { minutes: undefined };
    const minutes = take('duration', durationSchema('hours'), duration);
    if (minutes === undefined) return undefined;
    return minutes > LIMITS.manualMinutes
      ? report('duration', 'schedule.problems.manualTooLong')
      : { minutes };
  },
);

/** Returns the holiday name for `day`, or else the note of a vacation that covers it. */
export function findDayOffName({ holidays, vacations }: DaysOff, day: Day): string | undefined {
  const holiday = holidays.find(({ date }) => date === day);
  return holiday?.name ?? vacations.find(({ start, end }) => start <= day && day <= end)?.note;
}
