import { useTranslation } from 'react-i18next';

import { SalaryFields } from '@/components/pay/SalaryFields';
import { Banner } from '@/components/ui/Banner';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormSheet } from '@/components/ui/FormSheet';
import { addSalary, correctSalary, removeSalary } from '@/context/profile-store';
import { confirmDeletion } from '@/context/prompt-store';
import { fieldProps, useDraft } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import { useIsHidden } from '@/hooks/useIsHidden';
import { useLedger } from '@/hooks/useLedger';
import { useToday } from '@/hooks/useToday';
import { inForceOn } from '@/rules/history';
import { salarySchema } from '@/rules/salary-form';
import type { Salary } from '@/types/profile';

type SalarySheetProps = {
  /** The salary to correct. Without one, the sheet adds a new salary from a date. */
  corrected?: Salary;
  onClose: () => void;
};

export function SalarySheet({ corrected, onClose }: SalarySheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isHidden = useIsHidden();
  const { currency, salaries } = useLedger().plan;
  const { period, paymentsPerYear = 12 } = corrected ?? inForceOn(salaries, today);
  const [first, ...changes] = salaries;

  const form = useDraft({
    initial: {
      currency,
      period,
      paymentsPerYear,
      amount: corrected && !isHidden ? format.typedMoney(corrected.amountMinor, currency) : '',
      from: corrected?.from ?? today,
    },
    schema: salarySchema(
      format.decimalMark(),
      changes.map(({ from }) => from).filter((from) => from !== corrected?.from),
    ),
    onSave: ({ salary }) => (corrected ? correctSalary(corrected.from, salary) : addSalary(salary)),
  });

  async function handleDelete({ from }: Salary) {
    if (await confirmDeletion(t('salary.removeTitle'), t('salary.removeMessage')))
      removeSalary(from);
  }

  return (
    <FormSheet
      form={form}
      title={t(corrected ? 'salary.correction' : 'salary.raise')}
      onDelete={corrected && changes.length > 0 ? () => handleDelete(corrected) : undefined}
      onClose={onClose}
    >
      <SalaryFields form={form} />
      {corrected?.from !== first.from && (
        <form.Field name="from">
          {(field) => <DateTimeField mode="date" label={t('salary.from')} {...fieldProps(field)} />}
        </form.Field>
      )}
      <Banner message={t(corrected ? 'salary.correctionHint' : 'salary.raiseHint')} />
    </FormSheet>
  );
}
