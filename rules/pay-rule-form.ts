import * as v from 'valibot';

import { type Day, DaySchema, integerBetween } from '@/types/primitives';
import type { PayRule } from '@/types/profile';

import { addDays, toDayNumber, weekdayOf } from './days';
import { formSchema } from './form-schema';

export const PAY_RULE_KINDS = [
  'lastDayOfMonth',
  'fixedDay',
  'twiceMonthly',
  'biweekly',
  'weekly',
] as const;

const FRIDAY = 5;

export function payRuleValues(rule: PayRule, today: Day) {
  const [firstDay, secondDay] = rule.kind === 'twiceMonthly' ? rule.days : [15, 31];
  return {
    kind: rule.kind,
    day: String(rule.kind === 'fixedDay' ? rule.day : 25),
    firstDay: String(firstDay),
    secondDay: String(secondDay),
    anchor: 'anchor' in rule ? rule.anchor : addDays(today, FRIDAY - weekdayOf(toDayNumber(today))),
    avoidHolidays: rule.avoidHolidays ?? false,
  };
}

export type PayRuleValues = ReturnType<typeof payRuleValues>;

const TypedMonthDaySchema = v.pipe(
  v.string(),
  // As in 25, 25. or 25th.
  v.transform((typed) => Number(/^(\d+)(?:\.|st|nd|rd|th|\.?[º°])?$/i.exec(typed.trim())?.[1])),
  integerBetween(1, 31, 'problems.monthDay'),
);

export const PayRuleFormSchema = formSchema<PayRuleValues, PayRule>((values, { take, report }) => {
  const { kind, avoidHolidays } = values;
  const monthDay = (field: 'day' | 'firstDay' | 'secondDay') =>
    take(field, TypedMonthDaySchema, values[field]);

  if (kind === 'lastDayOfMonth') return { kind, avoidHolidays };
  if (kind === 'fixedDay') {
    const day = monthDay('day');
    return day ? { kind, day, avoidHolidays } : undefined;
  }
  if (kind === 'twiceMonthly') {
    const [first, second] = [monthDay('firstDay'), monthDay('secondDay')];
    if (!first || !second) return undefined;
    return first === second
      ? report('secondDay', 'problems.sameDay')
      : { kind, days: [first, second], avoidHolidays };
  }
  const anchor = take('anchor', DaySchema, values.anchor);
  return anchor ? { kind, anchor, avoidHolidays } : undefined;
});
