import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount } from '@/components/Amount';
import { BlurToggle } from '@/components/BlurToggle';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { SplitRow } from '@/components/ui/SplitRow';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { exportEarningsPdf } from '@/context/pdf-actions';
import { formatPeriod, getPeriodRange, type ReportPeriod } from '@/formats/report/report-period';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMinuteClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import { usePremiumGate } from '@/hooks/usePremium';
import { dayOf, getMonthStart, toDay, toDayNumber } from '@/rules/days';
import { clamp } from '@/rules/numbers';
import { listDayRecords, summarizeDays } from '@/rules/statistics';
import type { Day } from '@/types/primitives';

import type { StackRoutes } from './_navigation/routes';

const REPORT_UNITS = ['month', 'year'] as const;

export function ReportScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const ledger = useLedger();
  const now = useMinuteClock();
  const requirePremium = usePremiumGate();
  const { runAction, isRunning } = useAsyncAction();
  const { trackingStart } = ledger.plan;
  const requestedYear = Number(useRoute<RouteProp<StackRoutes, 'report'>>().params?.year);
  const clampDay = (day: Day) =>
    toDay(clamp(toDayNumber(day), toDayNumber(trackingStart), toDayNumber(now.day)));
  const [period, setPeriod] = useState<ReportPeriod>(() =>
    requestedYear
      ? {
          unit: 'year',
          day: clampDay(dayOf(clamp(requestedYear, LIMITS.firstYear, LIMITS.lastYear), 12, 31)),
        }
      : { unit: 'month', day: now.day },
  );
  const range = getPeriodRange(period);
  const summary = summarizeDays(listDayRecords(ledger, range, now));

  function stepPeriod(offset: number) {
    setPeriod({
      ...period,
      day: clampDay(getMonthStart(period.day, period.unit === 'year' ? offset * 12 : offset)),
    });
  }

  return (
    <Screen eyebrow={t('premium.title')} title={t('report.title')} actions={<BlurToggle />}>
      <Segmented
        label={t('report.period')}
        choices={REPORT_UNITS.map((value) => ({ value, label: t(`report.units.${value}`) }))}
        value={period.unit}
        onChange={(unit) => setPeriod({ ...period, unit })}
      />
      <Stepper
        label={formatPeriod(period, format)}
        unit={period.unit}
        hasPrevious={range.from > trackingStart}
        hasNext={range.to < now.day}
        onStep={stepPeriod}
      />
      <HeroCard eyebrow={t('report.heading')}>
        <Amount minor={summary.earnedMinor} variant="hero" color="brand" centered />
        <Text variant="small" color="muted" centered>
          {t('report.contents')}
        </Text>
        <SplitRow
          figures={[
            { label: t('statistics.hoursWorked'), value: format.duration(summary.workedMinutes) },
            { label: t('statistics.daysWorked'), value: format.number(summary.workedDayCount) },
          ]}
        />
      </HeroCard>
      <Button
        icon="picture-as-pdf"
        label={t('report.export')}
        busy={isRunning}
        onPress={() =>
          requirePremium(() =>
            runAction(() => exportEarningsPdf(ledger, period), 'problems.exportFailed'),
          )
        }
      />
    </Screen>
  );
}
