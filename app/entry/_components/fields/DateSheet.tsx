import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormSheet } from '@/components/ui/FormSheet';
import { fieldProps, useDraft } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useToday';
import { CalendarDateSchema } from '@/types/primitives';

import type { ValueSheetProps } from './value-editor';

const DateFormSchema = v.object({ date: CalendarDateSchema });

export function DateSheet({ property, value, onChange, onClose }: ValueSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useDraft({
    initial: { date: typeof value === 'string' ? value : today },
    schema: DateFormSchema,
    onSave: ({ date }) => onChange(date),
  });
  return (
    <FormSheet
      form={form}
      title={property.name}
      deleteLabel={t('common.clear')}
      onDelete={value === undefined ? undefined : () => onChange(undefined)}
      onClose={onClose}
    >
      <form.Field name="date">
        {(field) => <DateTimeField mode="date" label={t('common.date')} {...fieldProps(field)} />}
      </form.Field>
    </FormSheet>
  );
}
