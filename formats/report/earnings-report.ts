import { i18n } from '@/i18n';
import { type Format, formatInstant, formatShiftHours } from '@/i18n/format';
import { listTimeFigures } from '@/i18n/statistics-format';
import { type Moment, toInstant } from '@/rules/clock';
import { minorPerUnit } from '@/rules/currency';
import { getMonthStart, listDays, partsOf } from '@/rules/days';
import { findDayOffName } from '@/rules/days-off';
import { round } from '@/rules/fraction';
import type { Ledger } from '@/rules/ledger';
import { groupItems } from '@/rules/lists';
import { type DayRecord, listDayRecords, summarizeDays } from '@/rules/statistics';
import { joinDetails } from '@/rules/text';
import { formatHoursAndMinutes } from '@/rules/typed-duration';
import type { DaysOff } from '@/types/calendar';
import type { Day } from '@/types/primitives';

import { renderBarChart } from './chart-svg';
import { html, type Markup } from './html';
import { createPrintDocument, type PrintDocument } from './print-document';
import { formatPeriod, getPeriodRange, type ReportPeriod } from './report-period';
import { renderTable } from './table-html';

export type EarningsReportInput = {
  ledger: Ledger;
  daysOff: DaysOff;
  period: ReportPeriod;
  now: Moment;
  format: Format;
};

function renderTimesheet(
  monthStart: Day,
  records: readonly DayRecord[],
  { ledger, daysOff, format }: EarningsReportInput,
): Markup {
  const { t } = i18n;
  const { currency } = ledger.plan;
  const summary = summarizeDays(records);
  const table = renderTable<DayRecord>(
    [
      {
        header: t('common.date'),
        className: 'nowrap',
        getCell: ({ day }) => format.day(day, 'weekdayAndDate'),
      },
      {
        header: t('databases.type'),
        className: 'text',
        getCell: ({ day, kind, isManual }) =>
          joinDetails(
            t(`schedule.dayTypes.${kind}`),
            findDayOffName(daysOff, day),
            isManual && t('schedule.dayTypes.adjusted'),
          ),
      },
      {
        header: t('report.shift'),
        className: 'nowrap',
        getCell: ({ shift }) => (shift ? formatShiftHours(shift, format) : ''),
      },
      {
        header: t('report.hours'),
        className: 'number',
        getCell: ({ workedSeconds }) =>
          workedSeconds > 0 ? formatHoursAndMinutes(Math.floor(workedSeconds / 60)) : '',
        total: formatHoursAndMinutes(summary.workedMinutes),
      },
      {
        header: t('statistics.earned'),
        className: 'number',
        getCell: ({ workedSeconds, earned }) =>
          workedSeconds > 0 ? format.money(round(earned), currency) : '',
        total: format.money(summary.earnedMinor, currency),
      },
    ],
    records,
  );
  return html`<section>
    <h2>${t('report.timesheet', { month: format.day(monthStart, 'monthAndYear') })}</h2>
    ${table}
  </section>`;
}

function renderEarningsChart(
  records: readonly DayRecord[],
  { ledger, period, format }: EarningsReportInput,
): Markup {
  const { from, to } = getPeriodRange(period);
  const isYear = period.unit === 'year';
  const getBarStart = (day: Day) => (isYear ? getMonthStart(day) : day);
  const recordsByBar = groupItems(records, ({ day }) => getBarStart(day));
  const bars = [...new Set(listDays(from, to).map(getBarStart))].map((day) => ({
    label: isYear ? format.day(day, 'monthShort') : String(partsOf(day).date),
    value:
      summarizeDays(recordsByBar.get(day) ?? []).earnedMinor / minorPerUnit(ledger.plan.currency),
  }));
  const heading = i18n.t(isYear ? 'statistics.monthlyEarnings' : 'report.dailyEarnings');
  return html`<section>
    <h2>${heading} (${ledger.plan.currency})</h2>
    ${renderBarChart(bars, format)}
  </section>`;
}

/** A summary and a chart, followed by one timesheet per month. */
export function createEarningsReport(input: EarningsReportInput): PrintDocument {
  const { t } = i18n;
  const { ledger, period, now, format } = input;
  const records = listDayRecords(ledger, getPeriodRange(period), now);
  const summary = summarizeDays(records);
  const figureRows = listTimeFigures(summary, format).map(
    ({ label, value }) =>
      html`<tr>
        <td>${label}</td>
        <td class="number">${value}</td>
      </tr>`,
  );
  const timesheets = [...groupItems(records, ({ day }) => getMonthStart(day))].map(
    ([monthStart, monthRecords]) => renderTimesheet(monthStart, monthRecords, input),
  );

  const body = html`<div class="muted">${t('statistics.earned')}</div>
    <div class="hero">${format.money(summary.earnedMinor, ledger.plan.currency)}</div>
    <table>
      ${figureRows}
    </table>
    ${renderEarningsChart(records, input)}
    <p class="muted">${t('report.footnote')}</p>
    ${timesheets}`;
  return createPrintDocument(
    {
      eyebrow: t('report.asOf', { date: formatInstant(toInstant(now), format) }),
      heading: `${t('report.heading')} ${formatPeriod(period, format)}`,
      body,
    },
    format,
  );
}
