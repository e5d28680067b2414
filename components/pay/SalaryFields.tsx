import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { type Draft, fieldProps } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import { annualMinor } from '@/rules/salary';
import type { SalaryValues } from '@/rules/salary-form';
import { PAYMENTS_PER_YEAR } from '@/types/profile';

import { AmountField } from '../AmountField';
import { ChipsField } from '../ui/ChipsField';
import { Segmented } from '../ui/Segmented';

type SalaryFieldsProps = { form: Draft<SalaryValues> };

const PAYMENT_CHOICES = PAYMENTS_PER_YEAR.map((value) => ({ value, label: String(value) }));

export function SalaryFields({ form }: SalaryFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, period, paymentsPerYear } = useStore(form.store, (state) => state.values);

  const describe = (amountMinor: number) =>
    t(period === 'year' ? 'pay.perYear' : 'pay.perMonth', {
      amount: format.money(amountMinor, currency),
      annual: format.money(annualMinor({ amountMinor, period, paymentsPerYear }), currency),
    });

  return (
    <>
      <form.Field name="period">
        {(field) => (
          <Segmented
            label={t('pay.period')}
            choices={[
              { value: 'year', label: t('pay.yearly') },
              { value: 'month', label: t('pay.monthly') },
            ]}
            {...fieldProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="amount">
        {(field) => (
          <AmountField
            label={t('pay.grossSalary')}
            hint={t('pay.grossHint')}
            currency={currency}
            describe={describe}
            {...fieldProps(field)}
          />
        )}
      </form.Field>
      {period === 'month' && (
        <form.Field name="paymentsPerYear">
          {(field) => (
            <ChipsField
              label={t('pay.payments')}
              choices={PAYMENT_CHOICES}
              {...fieldProps(field)}
            />
          )}
        </form.Field>
      )}
    </>
  );
}
