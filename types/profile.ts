import * as v from 'valibot';

import {
  CurrencySchema,
  DaySchema,
  IdSchema,
  InstantSchema,
  integerBetween,
  MinorSchema,
  TimeSchema,
} from './primitives';

export const PAYMENTS_PER_YEAR = [12, 13, 14] as const;

const SalarySchema = v.object({
  from: DaySchema,
  amountMinor: MinorSchema,
  period: v.picklist(['year', 'month']),
  paymentsPerYear: v.optional(v.picklist(PAYMENTS_PER_YEAR)),
});
export type Salary = v.InferOutput<typeof SalarySchema>;

const ShiftSchema = v.object({
  /** Monday is 1 and Sunday is 7. */
  weekdays: v.pipe(v.array(integerBetween(1, 7)), v.nonEmpty()),
  start: TimeSchema,
  end: TimeSchema,
  breakMinutes: integerBetween(0, 24 * 60),
  breakStart: v.optional(TimeSchema),
  endsNextDay: v.optional(v.boolean()),
});
export type Shift = v.InferOutput<typeof ShiftSchema>;

const WorkScheduleSchema = v.object({
  from: DaySchema,
  shifts: v.pipe(v.array(ShiftSchema), v.nonEmpty()),
});
export type WorkSchedule = v.InferOutput<typeof WorkScheduleSchema>;

const MonthDaySchema = integerBetween(1, 31);
const avoidHolidays = v.optional(v.boolean());

const PayRuleSchema = v.variant('kind', [
  v.object({ kind: v.literal('lastDayOfMonth'), avoidHolidays }),
  v.object({ kind: v.literal('fixedDay'), day: MonthDaySchema, avoidHolidays }),
  v.object({
    kind: v.literal('twiceMonthly'),
    days: v.tuple([MonthDaySchema, MonthDaySchema]),
    avoidHolidays,
  }),
  v.object({ kind: v.literal('biweekly'), anchor: DaySchema, avoidHolidays }),
  v.object({ kind: v.literal('weekly'), anchor: DaySchema, avoidHolidays }),
]);
export type PayRule = v.InferOutput<typeof PayRuleSchema>;

/** Dated terms, oldest first. There is always one, and it also covers the days before it. */
export type History<Terms> = [Terms, ...Terms[]];

export const SalaryProfileSchema = v.object({
  id: IdSchema,
  currency: CurrencySchema,
  trackingStart: DaySchema,
  salaries: v.tupleWithRest([SalarySchema], SalarySchema),
  schedules: v.tupleWithRest([WorkScheduleSchema], WorkScheduleSchema),
  payRule: PayRuleSchema,
  updatedAt: InstantSchema,
});
export type SalaryProfile = v.InferOutput<typeof SalaryProfileSchema>;
export type ProfileTerms = Omit<SalaryProfile, 'id' | 'updatedAt'>;

export const PROFILE_KIND = { name: 'profile', schema: v.optional(SalaryProfileSchema) };
