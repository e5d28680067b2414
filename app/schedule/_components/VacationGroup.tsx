import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { daysOffStore } from '@/context/days-off-store';
import { useSaved } from '@/context/storage/saved-store';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import { daysBetween, getYearRange, listDays } from '@/rules/days';
import { countVacationDays, countWorkdays } from '@/rules/days-off';
import { joinDetails } from '@/rules/text';
import type { Vacation } from '@/types/calendar';

import { DAY_MARKERS } from './day-markers';
import type { DaysOffGroupProps } from './types';
import { VacationSheet } from './VacationSheet';

export function VacationGroup({ year, ...sheetProps }: DaysOffGroupProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const ledger = useLedger();
  const { vacations } = useSaved(daysOffStore);
  const [editor, setEditor] = useState<{ vacation?: Vacation }>();
  const range = getYearRange(year);
  const yearVacations = vacations
    .filter(({ start, end }) => start <= range.to && end >= range.from)
    .sort((a, b) => daysBetween(b.start, a.start));

  function formatDates({ start, end }: Vacation): string {
    const style = start < range.from || end > range.to ? 'medium' : 'short';
    return start === end
      ? format.day(start, style)
      : `${format.day(start, style)} – ${format.day(end, style)}`;
  }

  return (
    <Group
      title={joinDetails(
        t('schedule.dayTypes.vacation'),
        t('schedule.workdays', { count: countVacationDays(ledger, range) }),
      )}
    >
      <ListRow
        icon="add"
        title={t('schedule.addVacation')}
        titleColor="link"
        trailing={null}
        onPress={() => setEditor({})}
      />
      {yearVacations.map((vacation) => (
        <ListRow
          key={vacation.id}
          {...DAY_MARKERS.vacation}
          title={formatDates(vacation)}
          detail={joinDetails(
            t('schedule.workdays', {
              count: countWorkdays(ledger.plan, listDays(vacation.start, vacation.end)),
            }),
            vacation.note,
          )}
          onPress={() => setEditor({ vacation })}
        />
      ))}
      {editor && (
        <VacationSheet
          vacation={editor.vacation}
          onClose={() => setEditor(undefined)}
          {...sheetProps}
        />
      )}
    </Group>
  );
}
