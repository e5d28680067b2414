import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { deleteVacation, saveVacation } from '@/context/days-off-store';
import { showUndoToast } from '@/context/prompt-store';
import { newId } from '@/device/ids';
import { fieldProps, useDraft } from '@/hooks/useDraft';
import { VacationFormSchema } from '@/rules/days-off';
import type { Vacation } from '@/types/calendar';

import type { DayOffSheetProps } from './types';
import { VacationPreview } from './VacationPreview';

type VacationSheetProps = DayOffSheetProps & { vacation?: Vacation };

export function VacationSheet({ vacation, defaultDay, onSaved, onClose }: VacationSheetProps) {
  const { t } = useTranslation();
  const [id] = useState(() => vacation?.id ?? newId());
  const form = useDraft({
    initial: {
      start: vacation?.start ?? defaultDay,
      end: vacation?.end ?? defaultDay,
      note: vacation?.note ?? '',
    },
    schema: VacationFormSchema,
    onSave(fields) {
      saveVacation({ id, ...fields });
      onSaved(fields.start);
    },
  });

  /** Until the end of a new vacation is edited, it follows `start`. */
  function syncEndDate(start: string) {
    if (!vacation && !form.getFieldMeta('end')?.isDirty)
      form.setFieldValue('end', start, { dontUpdateMeta: true });
  }

  function handleDelete(deleted: Vacation) {
    deleteVacation(id);
    showUndoToast(deleted.note ?? t('schedule.dayTypes.vacation'), () => saveVacation(deleted));
  }

  return (
    <FormSheet
      form={form}
      title={t(vacation ? 'schedule.dayTypes.vacation' : 'schedule.addVacation')}
      onDelete={vacation && (() => handleDelete(vacation))}
      onClose={onClose}
    >
      <form.Field name="start" listeners={{ onChange: ({ value }) => syncEndDate(value) }}>
        {(field) => (
          <DateTimeField mode="date" label={t('schedule.firstDay')} {...fieldProps(field)} />
        )}
      </form.Field>
      <form.Field name="end">
        {(field) => (
          <DateTimeField mode="date" label={t('schedule.lastDay')} {...fieldProps(field)} />
        )}
      </form.Field>
      <form.Subscribe selector={(state) => state.values}>
        {({ start, end }) => {
          const result = v.safeParse(VacationFormSchema, { start, end, note: '' });
          return result.success && <VacationPreview vacation={{ id, ...result.output }} />;
        }}
      </form.Subscribe>
      <form.Field name="note">
        {(field) => <TextField label={t('schedule.note')} {...fieldProps(field)} />}
      </form.Field>
    </FormSheet>
  );
}
