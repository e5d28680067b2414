import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlurToggle } from '@/components/BlurToggle';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { LIMITS } from '@/constants/limits';
import { useToday } from '@/hooks/useToday';
import { getMonthStart, partsOf } from '@/rules/days';
import type { Day } from '@/types/primitives';

import { CalendarCard } from './schedule/_components/CalendarCard';
import { HolidayGroup } from './schedule/_components/HolidayGroup';
import { VacationGroup } from './schedule/_components/VacationGroup';
import { WeekGroup } from './schedule/_components/WeekGroup';

export function ScheduleScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const { year } = partsOf(monthStart);
  const defaultDay = monthStart === getMonthStart(today) ? today : monthStart;
  const showMonth = (day: Day) => setMonthStart(getMonthStart(day));

  return (
    <Screen eyebrow={t('tabs.settings')} title={t('schedule.title')} actions={<BlurToggle />}>
      <WeekGroup />
      <CalendarCard monthStart={monthStart} onMonthChange={setMonthStart} />
      <Stepper
        label={t('schedule.daysOffIn', { year })}
        unit="year"
        hasPrevious={year > LIMITS.firstYear}
        hasNext={year < LIMITS.lastYear}
        onStep={(offset) => setMonthStart(getMonthStart(monthStart, offset * 12))}
      />
      <VacationGroup year={year} defaultDay={defaultDay} onSaved={showMonth} />
      <HolidayGroup year={year} defaultDay={defaultDay} onSaved={showMonth} />
    </Screen>
  );
}
