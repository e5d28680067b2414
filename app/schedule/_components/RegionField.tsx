import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type InputProps } from '@/components/ui/Field';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { PickSheet } from '@/components/ui/PickSheet';
import { useLocale } from '@/context/locale-store';
import { findHolidayRegion } from '@/rules/public-holidays';
import type { HolidayRegion, HolidayTable } from '@/types/holiday-table';

type RegionFieldProps = Omit<InputProps<string>, 'label'> & { table: HolidayTable };

/** Selects a region id in two steps: the country, then its region. */
export function RegionField({ table, value, error, onChange }: RegionFieldProps) {
  const { t } = useTranslation();
  const { format, language } = useLocale();
  const [openPicker, setOpenPicker] = useState<'country' | 'region'>();
  const selection = findHolidayRegion(table, value);
  const getRegionName = ({ name }: HolidayRegion) => name || t('schedule.nationwide');
  const pickerProps = {
    onChange: (id: string) => onChange(findHolidayRegion(table, id)?.region.id ?? ''),
    onClose: () => setOpenPicker(undefined),
  };

  return (
    <Field hint={t('schedule.publicHolidaysHint')} error={error}>
      <Group>
        <ListRow
          icon="public"
          title={t('schedule.country')}
          detail={selection?.country.names[language] ?? t('common.choose')}
          onPress={() => setOpenPicker('country')}
        />
        {selection && selection.country.regions.length > 1 && (
          <ListRow
            icon="place"
            title={t('schedule.region')}
            detail={getRegionName(selection.region)}
            onPress={() => setOpenPicker('region')}
          />
        )}
      </Group>
      {openPicker === 'country' && (
        <PickSheet
          title={t('schedule.country')}
          options={table.countries
            .map(({ code, names }) => ({ value: code, title: names[language] }))
            .sort((a, b) => format.compare(a.title, b.title))}
          value={selection?.country.code}
          {...pickerProps}
        />
      )}
      {openPicker === 'region' && selection && (
        <PickSheet
          title={t('schedule.region')}
          options={[...selection.country.regions]
            .sort((a, b) => format.compare(a.name, b.name))
            .map((region) => ({ value: region.id, title: getRegionName(region) }))}
          value={value}
          {...pickerProps}
        />
      )}
    </Field>
  );
}
