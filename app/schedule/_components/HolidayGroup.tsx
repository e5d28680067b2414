import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { daysOffStore } from '@/context/days-off-store';
import { loadHolidayTable } from '@/context/public-holidays';
import { useSaved } from '@/context/storage/saved-store';
import { useFormat } from '@/hooks/useFormat';
import { daysBetween, partsOf } from '@/rules/days';
import type { Holiday } from '@/types/calendar';
import type { HolidayTable } from '@/types/holiday-table';

import { DAY_MARKERS } from './day-markers';
import { HolidaySheet } from './HolidaySheet';
import { PublicHolidaysSheet } from './PublicHolidaysSheet';
import type { DaysOffGroupProps } from './types';

export function HolidayGroup({ year, ...sheetProps }: DaysOffGroupProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { holidays, subscription } = useSaved(daysOffStore);
  const [editor, setEditor] = useState<{ holiday?: Holiday }>();
  const [table, setTable] = useState<HolidayTable>();
  const yearHolidays = holidays
    .filter(({ date }) => partsOf(date).year === year)
    .sort((a, b) => daysBetween(b.date, a.date));

  return (
    <Group title={t('schedule.holidays')}>
      <ListRow
        icon="public"
        title={t('schedule.publicHolidays')}
        detail={
          subscription
            ? t('schedule.subscribed', { region: subscription.regionId })
            : t('schedule.notSubscribed')
        }
        onPress={async () => setTable(await loadHolidayTable())}
      />
      <ListRow
        icon="add"
        title={t('schedule.addHoliday')}
        titleColor="link"
        trailing={null}
        onPress={() => setEditor({})}
      />
      {yearHolidays.map((holiday) => (
        <ListRow
          key={holiday.id}
          {...DAY_MARKERS.holiday}
          title={holiday.name}
          detail={format.day(holiday.date, 'weekdayAndMonth')}
          onPress={() => setEditor({ holiday })}
        />
      ))}
      {editor && (
        <HolidaySheet
          holiday={editor.holiday}
          onClose={() => setEditor(undefined)}
          {...sheetProps}
        />
      )}
      {table && (
        <PublicHolidaysSheet table={table} year={year} onClose={() => setTable(undefined)} />
      )}
    </Group>
  );
}
