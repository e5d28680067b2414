import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { minorPerUnit } from '@/rules/currency';
import { dayOf, partsOf } from '@/rules/days';
import {
  type DayRecord,
  type PeriodSummary,
  summarizeMonths,
  summarizeWeekdays,
} from '@/rules/statistics';

import { BarChart } from './BarChart';

type YearChartsProps = { year: number; records: readonly DayRecord[]; currency: string };

export function YearCharts({ year, records, currency }: YearChartsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const lastRecord = records.at(-1);
  const lastMonthIndex = lastRecord ? partsOf(lastRecord.day).month - 1 : 0;

  const toAmountBar = ({ earnedMinor }: PeriodSummary) => ({
    value: earnedMinor / minorPerUnit(currency),
    valueText: format.money(earnedMinor, currency),
  });
  const months = summarizeMonths(records).map((summary, index) => {
    const monthStart = dayOf(year, index + 1, 1);
    return {
      summary,
      labels: {
        label: format.day(monthStart, 'month'),
        axisLabel: format.day(monthStart, 'monthNarrow'),
      },
    };
  });
  const weekdayBars = summarizeWeekdays(records, format.week).map((summary) => ({
    label: format.weekday(summary.weekday),
    axisLabel: format.weekday(summary.weekday, 'weekdayShort'),
    ...toAmountBar(summary),
  }));
  const weekdayValues = weekdayBars.map(({ value }) => value);

  return (
    <>
      <BarChart
        title={t('statistics.monthlyEarnings')}
        color="brand"
        isPrivate
        initialIndex={lastMonthIndex}
        bars={months.map(({ summary, labels }) => ({ ...labels, ...toAmountBar(summary) }))}
      />
      <BarChart
        title={t('statistics.hoursWorked')}
        color="positive"
        initialIndex={lastMonthIndex}
        bars={months.map(({ summary: { workedMinutes }, labels }) => ({
          ...labels,
          value: workedMinutes / 60,
          valueText: format.duration(workedMinutes),
        }))}
      />
      <BarChart
        title={t('statistics.weekdayEarnings')}
        color="violet"
        isPrivate
        initialIndex={weekdayValues.indexOf(Math.max(...weekdayValues))}
        bars={weekdayBars}
      />
    </>
  );
}
