import type { Day } from '@/types/primitives';
import type { PayRule } from '@/types/profile';

import {
  type DayNumber,
  dayNumberOf,
  daysInMonth,
  partsOf,
  toDay,
  toDayNumber,
  weekdayOf,
} from './days';
import type { PayPlan } from './work-year';

export type Payday = {
  day: Day;
  /** Where the rule put it, and what was in the way there. */
  moved?: { from: Day; reason: 'weekend' | 'holiday' };
};

type PaydayTerms = Pick<PayPlan, 'payRule' | 'holidays'>;

const isWeekend = (day: DayNumber) => weekdayOf(day) > 5;

/** The rule's dates before any move, without end, starting with one on or before `day`. */
function* dueDates(rule: PayRule, day: Day): Generator<DayNumber, never> {
  if (rule.kind === 'weekly' || rule.kind === 'biweekly') {
    const step = rule.kind === 'weekly' ? 7 : 14;
    const anchor = toDayNumber(rule.anchor);
    const first = anchor + Math.floor((toDayNumber(day) - anchor) / step) * step;
    for (let due = first; ; due += step) yield due;
  }
  const dates =
    rule.kind === 'twiceMonthly'
      ? [Math.min(...rule.days), Math.max(...rule.days)]
      : [rule.kind === 'fixedDay' ? rule.day : 31];
  const { year, month: thisMonth } = partsOf(day);
  for (let month = thisMonth - 1; ; month++) {
    for (const date of dates)
      yield dayNumberOf(year, month, Math.min(date, daysInMonth(year, month)));
  }
}

/** The last payday on or before a day, and the first one after it. */
export function payPeriodOn(
  { payRule, holidays }: PaydayTerms,
  day: Day,
): { last: Payday; next: Payday } {
  const avoided = new Set(payRule.avoidHolidays ? holidays.map(({ date }) => date) : []);
  const dates = dueDates(payRule, day);

  function takePayday(): Payday {
    const due = dates.next().value;
    let paid = due;
    while (isWeekend(paid) || avoided.has(toDay(paid))) paid--;
    if (paid === due) return { day: toDay(paid) };
    return {
      day: toDay(paid),
      moved: { from: toDay(due), reason: isWeekend(due) ? 'weekend' : 'holiday' },
    };
  }

  let [last, next] = [takePayday(), takePayday()];
  while (next.day <= day) [last, next] = [next, takePayday()];
  return { last, next };
}

/** The first `count` paydays after a day. Two that move onto one date count once. */
export function paydaysAfter(terms: PaydayTerms, day: Day, count: number): Payday[] {
  const paydays: Payday[] = [];
  while (paydays.length < count) paydays.push(payPeriodOn(terms, paydays.at(-1)?.day ?? day).next);
  return paydays;
}
