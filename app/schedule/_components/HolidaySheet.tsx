import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { daysOffStore, deleteHoliday, saveHoliday } from '@/context/days-off-store';
import { showUndoToast } from '@/context/prompt-store';
import { useSaved } from '@/context/storage/saved-store';
import { newId } from '@/device/ids';
import { fieldProps, useDraft } from '@/hooks/useDraft';
import { createHolidaySchema } from '@/rules/days-off';
import { withoutId } from '@/rules/lists';
import type { Holiday } from '@/types/calendar';

import type { DayOffSheetProps } from './types';

type HolidaySheetProps = DayOffSheetProps & { holiday?: Holiday };

export function HolidaySheet({ holiday, defaultDay, onSaved, onClose }: HolidaySheetProps) {
  const { t } = useTranslation();
  const { holidays } = useSaved(daysOffStore);
  const [id] = useState(() => holiday?.id ?? newId());
  const form = useDraft({
    initial: { date: holiday?.date ?? defaultDay, name: holiday?.name ?? '' },
    schema: createHolidaySchema(withoutId(holidays, id).map(({ date }) => date)),
    onSave(fields) {
      saveHoliday({ id, ...fields });
      onSaved(fields.date);
    },
  });

  function handleDelete(deleted: Holiday) {
    deleteHoliday(id);
    showUndoToast(deleted.name, () => saveHoliday(deleted));
  }

  return (
    <FormSheet
      form={form}
      title={t(holiday ? 'schedule.dayTypes.holiday' : 'schedule.addHoliday')}
      onDelete={holiday && (() => handleDelete(holiday))}
      onClose={onClose}
    >
      <form.Field name="name">
        {(field) => <TextField label={t('common.name')} {...fieldProps(field)} />}
      </form.Field>
      <form.Field name="date">
        {(field) => <DateTimeField mode="date" label={t('common.date')} {...fieldProps(field)} />}
      </form.Field>
    </FormSheet>
  );
}
