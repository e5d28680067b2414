import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { type Draft, fieldProps } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { startOfYear } from '@/rules/days';
import { SalaryProfileSchema } from '@/types/profile';

import { ChipsField } from '../ui/ChipsField';
import { DateTimeField } from '../ui/DateTimeField';

export const TrackingStartSchema = v.pick(SalaryProfileSchema, ['trackingStart']);

type TrackingStartFieldsProps = { form: Draft<v.InferInput<typeof TrackingStartSchema>> };

const OTHER = 'other';

export function TrackingStartFields({ form }: TrackingStartFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const presets = [...new Set([startOfYear(today), today])];
  const [choice, setChoice] = useState(
    presets.find((day) => day === form.state.values.trackingStart) ?? OTHER,
  );
  const choices = [
    ...presets.map((day) => ({
      value: day,
      label: day === today ? t('common.today') : format.day(day),
    })),
    { value: OTHER, label: t('pay.anotherDate') },
  ];

  function choose(next: string) {
    setChoice(next);
    if (next !== OTHER) form.setFieldValue('trackingStart', next);
  }

  return (
    <>
      <ChipsField
        label={t('pay.trackingStart')}
        hint={t('pay.trackingHint')}
        choices={choices}
        value={choice}
        onChange={choose}
      />
      <form.Field name="trackingStart">
        {(field) =>
          choice === OTHER && (
            <DateTimeField mode="date" label={t('pay.trackingDate')} {...fieldProps(field)} />
          )
        }
      </form.Field>
    </>
  );
}
