import { type Day, DaySchema } from '@/types/primitives';
import type { Salary } from '@/types/profile';

import { formSchema } from './form-schema';
import { amountSchema } from './typed-amount';
import type { DecimalMark } from './typed-number';

export type SalaryValues = Required<Omit<Salary, 'amountMinor'>> & {
  currency: string;
  amount: string;
};

/** `takenDays` are those on which another salary already starts. */
export function salarySchema(decimalMark: DecimalMark, takenDays: readonly Day[] = []) {
  return formSchema(
    ({ currency, period, paymentsPerYear, ...typed }: SalaryValues, { take, report }) => {
      const amountMinor = take('amount', amountSchema({ currency, decimalMark }), typed.amount);
      const from = take('from', DaySchema, typed.from);
      if (from && takenDays.includes(from)) return report('from', 'salary.problems.taken');
      if (!amountMinor || !from) return undefined;
      const salary: Salary = {
        from,
        amountMinor,
        period,
        ...(period === 'month' && { paymentsPerYear }),
      };
      return { currency, salary };
    },
  );
}
