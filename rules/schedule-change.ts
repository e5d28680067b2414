import { type Day, DaySchema } from '@/types/primitives';
import type { History, WorkSchedule } from '@/types/profile';

import type { Moment } from './clock';
import { addDays, toDayNumber, weekdayOf } from './days';
import { formSchema } from './form-schema';
import { inForceOn, withChange } from './history';
import type { Ledger } from './ledger';
import { finishOf, runsInto, type ShiftSpan, spanOf } from './shifts';
import { parseWeekValues, type WeekValues } from './week-form';

/** Returns today, or tomorrow once today's shift has ended, so that no finished day changes. */
export function getEarliestChangeDay(ledger: Ledger, now: Moment): Day {
  const { shift, minutes } = ledger.day(now.day);
  // Manual minutes on a day off count at once, which finishes that day.
  const isFinished = shift
    ? now.second >= Math.min(shift.end, finishOf(shift, minutes)) * 60
    : minutes > 0;
  return isFinished ? addDays(now.day, 1) : now.day;
}

/** Returns the shift that the weekly pattern gives `day`, ignoring holidays and vacation. */
export function getScheduledShift(
  schedules: History<WorkSchedule>,
  day: Day,
): ShiftSpan | undefined {
  const weekday = weekdayOf(toDayNumber(day));
  const shift = inForceOn(schedules, day).shifts.find(({ weekdays }) => weekdays.includes(weekday));
  return shift && spanOf(shift);
}

/** Whether the last shift under any schedule overlaps the first shift under the next. */
export function hasBoundaryOverlap(schedules: History<WorkSchedule>): boolean {
  return schedules.some(({ from }) =>
    runsInto(getScheduledShift(schedules, addDays(from, -1)), getScheduledShift(schedules, from)),
  );
}

export type ScheduleChangeValues = WeekValues & { from: string };

/** Validates the week form and its start date. The output is `schedules` with the change applied. */
export function createScheduleChangeSchema(schedules: History<WorkSchedule>, earliestDay: Day) {
  return formSchema((values: ScheduleChangeValues, reader) => {
    const shifts = parseWeekValues(values, reader);
    const from = reader.take('from', DaySchema, values.from);
    if (!shifts || !from) return undefined;
    if (from < earliestDay) return reader.report('from', 'schedule.problems.finishedDay');
    const changedSchedules = withChange(schedules, { from, shifts });
    if (hasBoundaryOverlap(changedSchedules))
      return reader.report('from', 'schedule.problems.overlap');
    return changedSchedules;
  });
}
