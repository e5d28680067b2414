import type { Day } from '@/types/primitives';
import type { PayRule } from '@/types/profile';

import { getSecondsBetween, MINUTES_PER_DAY, type Moment, SECONDS_PER_DAY } from './clock';
import { addDays, daysBetween } from './days';
import { fraction, round } from './fraction';
import { inForceOn } from './history';
import { shareOf } from './numbers';
import { payPeriodOn } from './payday';
import { annualMinor } from './salary';
import type { PayPlan } from './work-year';

const PAYDAYS_PER_YEAR: Record<PayRule['kind'], number> = {
  lastDayOfMonth: 12,
  fixedDay: 12,
  twiceMonthly: 24,
  biweekly: 26,
  weekly: 52,
};

/** Returns the pay period at `now` and the wall-clock time until 00:00 on its closing payday. */
export function getPaydayCountdown(plan: PayPlan, now: Moment) {
  const { last, next } = payPeriodOn(plan, now.day);
  const periodSeconds = daysBetween(last.day, next.day) * SECONDS_PER_DAY;
  const remainingSeconds = getSecondsBetween(now, { day: next.day, second: 0 });
  const remainingMinutes = Math.ceil(remainingSeconds / 60);
  return {
    last,
    next,
    isPayday: last.day === now.day,
    days: Math.floor(remainingMinutes / MINUTES_PER_DAY),
    hours: Math.floor(remainingMinutes / 60) % 24,
    minutes: remainingMinutes % 60,
    progress: shareOf(periodSeconds - remainingSeconds, periodSeconds),
  };
}

export type PaydayCountdown = ReturnType<typeof getPaydayCountdown>;

/**
 * Returns the regular gross payment on `payday` in minor units, at the salary of the period's last
 * day. A 13th or 14th payment has no known date and is excluded.
 */
export function getRegularPayment({ salaries, payRule }: PayPlan, payday: Day): number {
  const salary = inForceOn(salaries, addDays(payday, -1));
  return round(
    fraction(annualMinor({ ...salary, paymentsPerYear: 12 }), PAYDAYS_PER_YEAR[payRule.kind]),
  );
}
