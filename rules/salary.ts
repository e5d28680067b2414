import type { Salary } from '@/types/profile';

import { type Fraction, round, times } from './fraction';

export function annualMinor({
  amountMinor,
  period,
  paymentsPerYear = 12,
}: Omit<Salary, 'from'>): number {
  return period === 'year' ? amountMinor : amountMinor * paymentsPerYear;
}

/** Converts `rate`, in minor units per second, to rounded minor units per hour. */
export function getHourlyMinor(rate: Fraction): number {
  return round(times(rate, 3600));
}
