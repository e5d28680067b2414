import * as v from 'valibot';

import { TrackingStartSchema } from '@/components/pay/TrackingStartFields';
import { createProfile } from '@/context/profile-store';
import { deviceCurrency } from '@/device/locale';
import { useDraft } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { startOfYear } from '@/rules/days';
import { PayRuleFormSchema, payRuleValues } from '@/rules/pay-rule-form';
import { salarySchema, type SalaryValues } from '@/rules/salary-form';
import { USUAL_SHIFT, WeekFormSchema, weekValues } from '@/rules/week-form';

/** One form a step. They outlive their screens, so going back loses nothing. */
export function useSetupForms(goToStep: (step: number) => void) {
  const today = useToday();
  const SalaryFormSchema = salarySchema(useFormat().decimalMark());
  const blankSalary: SalaryValues = {
    currency: deviceCurrency(),
    amount: '',
    period: 'year',
    paymentsPerYear: 12,
    from: today,
  };

  const salary = useDraft({
    initial: blankSalary,
    schema: SalaryFormSchema,
    onSave: () => goToStep(2),
  });
  const payday = useDraft({
    initial: payRuleValues({ kind: 'lastDayOfMonth', avoidHolidays: true }, today),
    schema: PayRuleFormSchema,
    onSave: () => goToStep(3),
  });
  const week = useDraft({
    initial: weekValues([USUAL_SHIFT]),
    schema: WeekFormSchema,
    onSave: () => goToStep(4),
  });
  const tracking = useDraft({
    initial: { trackingStart: startOfYear(today) },
    schema: TrackingStartSchema,
    onSave({ trackingStart }) {
      const pay = v.parse(SalaryFormSchema, salary.state.values);
      createProfile({
        currency: pay.currency,
        trackingStart,
        salaries: [{ ...pay.salary, from: trackingStart }],
        schedules: [{ from: trackingStart, shifts: v.parse(WeekFormSchema, week.state.values) }],
        payRule: v.parse(PayRuleFormSchema, payday.state.values),
      });
    },
  });

  return { salary, payday, week, tracking };
}

export type SetupForms = ReturnType<typeof useSetupForms>;
