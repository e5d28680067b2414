import type { Salary } from '@/types/profile';

export function annualMinor({
  amountMinor,
  period,
  paymentsPerYear = 12,
}: Omit<Salary, 'from'>): number {
  return period === 'year' ? amountMinor : amountMinor * paymentsPerYear;
}
