import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount } from '@/components/Amount';
import { Private } from '@/components/Private';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { FittedText } from '@/components/ui/FittedText';
import { HeroCard } from '@/components/ui/HeroCard';
import { SplitRow } from '@/components/ui/SplitRow';
import { Stepper } from '@/components/ui/Stepper';
import { useMinuteClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import { formatChange, listTimeFigures } from '@/i18n/statistics-format';
import { getYearRange, partsOf } from '@/rules/days';
import { round } from '@/rules/fraction';
import { getYearOverYearChange, listDayRecords, summarizeDays } from '@/rules/statistics';

import { YearCharts } from './YearCharts';

export function YearStatistics() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const ledger = useLedger();
  const now = useMinuteClock();
  const currentYear = partsOf(now.day).year;
  const [year, setYear] = useState(currentYear);
  const range = getYearRange(year);
  const records = listDayRecords(ledger, range, now);
  const summary = summarizeDays(records);
  const change = getYearOverYearChange(ledger, year, now);

  return (
    <>
      <Stepper
        label={String(year)}
        unit="year"
        hasPrevious={year > partsOf(ledger.plan.trackingStart).year}
        hasNext={year < currentYear}
        onStep={(offset) => setYear(year + offset)}
      />
      <HeroCard eyebrow={t('statistics.earned')}>
        <Amount
          minor={summary.earnedMinor}
          variant="hero"
          color="brand"
          centered
          testID="statistics-total"
        />
        <SplitRow
          figures={[
            {
              label: t('statistics.forecast'),
              value: <Amount minor={round(ledger.forecast(range.from, range.to))} centered />,
            },
            {
              label: t('statistics.change', { year: year - 1 }),
              value: (
                <Private variant="title" centered>
                  <FittedText variant="title">
                    {change === undefined ? '–' : formatChange(change, format)}
                  </FittedText>
                </Private>
              ),
            },
          ]}
        />
      </HeroCard>
      <YearCharts key={year} year={year} records={records} currency={ledger.plan.currency} />
      <Card>
        {listTimeFigures(summary, format).map((figure) => (
          <FigureRow key={figure.label} {...figure} />
        ))}
      </Card>
      <Button
        variant="secondary"
        icon="picture-as-pdf"
        label={t('report.title')}
        onPress={() => navigate('report', { year })}
      />
    </>
  );
}
