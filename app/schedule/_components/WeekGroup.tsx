import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import { useToday } from '@/hooks/useToday';
import { inForceOn } from '@/rules/history';
import { joinDetails } from '@/rules/text';
import type { Shift, WorkSchedule } from '@/types/profile';

import { WeekSheet } from './WeekSheet';

/** The schedule in force, followed by any that start on a future date. */
export function WeekGroup() {
  const { t } = useTranslation();
  const format = useFormat();
  const { schedules } = useLedger().plan;
  const current = inForceOn(schedules, useToday());
  const [editedSchedule, setEditedSchedule] = useState<WorkSchedule>();

  function describeShift({ weekdays, start, end, breakMinutes }: Shift): string {
    const names = format.week
      .filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => format.weekday(weekday, 'weekdayShort'));
    return joinDetails(
      names.join(', '),
      `${format.time(start)}–${format.time(end)}`,
      breakMinutes > 0 && t('schedule.break', { duration: format.duration(breakMinutes) }),
    );
  }

  return (
    <Group>
      {schedules.slice(schedules.indexOf(current)).map((schedule) => (
        <ListRow
          key={schedule.from}
          icon={schedule === current ? 'work-outline' : 'update'}
          title={
            schedule === current
              ? t('schedule.week')
              : t('salary.fromDate', { date: format.day(schedule.from, 'medium') })
          }
          detail={schedule.shifts.map(describeShift).join('\n')}
          onPress={() => setEditedSchedule(schedule)}
        />
      ))}
      {editedSchedule && (
        <WeekSheet schedule={editedSchedule} onClose={() => setEditedSchedule(undefined)} />
      )}
    </Group>
  );
}
