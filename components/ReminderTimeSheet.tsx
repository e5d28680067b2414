import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { changeSettings } from '@/context/settings-store';
import { fieldProps, useDraft } from '@/hooks/useDraft';
import { type Time, TimeSchema } from '@/types/primitives';

import { DateTimeField } from './ui/DateTimeField';
import { FormSheet } from './ui/FormSheet';

type ReminderTimeSheetProps = { notifyTime: Time; onClose: () => void };

const ReminderTimeSchema = v.object({ notifyTime: TimeSchema });

export function ReminderTimeSheet({ notifyTime, onClose }: ReminderTimeSheetProps) {
  const { t } = useTranslation();
  const form = useDraft({
    initial: { notifyTime },
    schema: ReminderTimeSchema,
    onSave: changeSettings,
  });
  return (
    <FormSheet form={form} title={t('reminders.title')} onClose={onClose}>
      <form.Field name="notifyTime">
        {(field) => (
          <DateTimeField mode="time" label={t('reminders.time')} {...fieldProps(field)} />
        )}
      </form.Field>
    </FormSheet>
  );
}
