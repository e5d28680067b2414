import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FormSheet } from '@/components/ui/FormSheet';
import { Group } from '@/components/ui/Group';
import { Text } from '@/components/ui/Text';
import { daysOffStore } from '@/context/days-off-store';
import { useLocale } from '@/context/locale-store';
import { confirmDeletion } from '@/context/prompt-store';
import { subscribeToHolidays, unsubscribeFromHolidays } from '@/context/public-holidays';
import { useSaved } from '@/context/storage/saved-store';
import { deviceRegion } from '@/device/locale';
import { fieldProps, useDraft } from '@/hooks/useDraft';
import { useLedger } from '@/hooks/useLedger';
import { toggled } from '@/rules/lists';
import { findHolidayRegion, listPublicHolidays } from '@/rules/public-holidays';
import type { HolidayTable } from '@/types/holiday-table';

import { RegionField } from './RegionField';

type PublicHolidaysSheetProps = { table: HolidayTable; year: number; onClose: () => void };

const SelectionSchema = v.object({
  regionId: v.pipe(v.string(), v.nonEmpty('schedule.problems.noCountry')),
  excludedKeys: v.array(v.string()),
});

export function PublicHolidaysSheet({ table, year, onClose }: PublicHolidaysSheetProps) {
  const { t } = useTranslation();
  const { format, language } = useLocale();
  const { trackingStart } = useLedger().plan;
  const { subscription } = useSaved(daysOffStore);
  const form = useDraft({
    initial: {
      regionId: findHolidayRegion(table, subscription?.regionId ?? deviceRegion())?.region.id ?? '',
      excludedKeys: subscription?.excludedKeys ?? [],
    },
    schema: SelectionSchema,
    onSave: (selection) => subscribeToHolidays(table, trackingStart, selection),
  });
  const { regionId, excludedKeys } = useStore(form.store, (state) => state.values);

  async function handleDelete() {
    if (await confirmDeletion(t('schedule.unsubscribeTitle'), t('schedule.unsubscribeMessage')))
      unsubscribeFromHolidays();
  }

  return (
    <FormSheet
      form={form}
      title={t('schedule.publicHolidays')}
      onDelete={subscription && handleDelete}
      onClose={onClose}
    >
      <form.Field name="regionId">
        {(field) => <RegionField table={table} {...fieldProps(field)} />}
      </form.Field>
      {regionId !== '' && (
        <Group title={t('schedule.review', { year })}>
          {listPublicHolidays(table, regionId, year, language).map(({ key, date, name }, index) => (
            <ChoiceRow
              key={index}
              role="checkbox"
              title={name}
              detail={format.day(date, 'weekdayAndMonth')}
              isChosen={!excludedKeys.includes(key)}
              onPress={() => form.setFieldValue('excludedKeys', toggled(excludedKeys, key))}
            />
          ))}
        </Group>
      )}
      <Text variant="caption" color="muted">
        {t('schedule.holidayCredit')}
      </Text>
    </FormSheet>
  );
}
