import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';

import { DaySchema, IdSchema, integerBetween, NameSchema } from './primitives';

const HolidaySchema = v.object({
  id: IdSchema,
  date: DaySchema,
  name: NameSchema,
  /** Imported from the public holiday table. A change of region replaces these. */
  isImported: v.optional(v.boolean()),
});
export type Holiday = v.InferOutput<typeof HolidaySchema>;

const VacationSchema = v.object({
  id: IdSchema,
  start: DaySchema,
  end: DaySchema,
  note: v.optional(v.string()),
});
export type Vacation = v.InferOutput<typeof VacationSchema>;

const HolidaySubscriptionSchema = v.object({
  regionId: v.string(),
  /** Keys of the public holidays that the user deselected. */
  excludedKeys: v.array(v.string()),
  /** A year is imported once, so a holiday that the user deletes stays deleted. */
  importedYears: v.array(integerBetween(LIMITS.firstYear, LIMITS.lastYear)),
});
export type HolidaySubscription = v.InferOutput<typeof HolidaySubscriptionSchema>;

const DaysOffSchema = v.object({
  subscription: v.optional(HolidaySubscriptionSchema),
  holidays: v.array(HolidaySchema),
  vacations: v.array(VacationSchema),
});
export type DaysOff = v.InferOutput<typeof DaysOffSchema>;

/** Minutes entered by hand, by date. Automatic time logs are derived, never stored. */
const ManualMinutesSchema = v.record(DaySchema, integerBetween(0, LIMITS.manualMinutes));
export type ManualMinutes = v.InferOutput<typeof ManualMinutesSchema>;

export const DAYS_OFF_KIND = { name: 'days-off', schema: DaysOffSchema };
export const MANUAL_MINUTES_KIND = { name: 'manual-minutes', schema: ManualMinutesSchema };
