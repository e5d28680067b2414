import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { formatEntryTitle, formatValue } from '@/i18n/value-format';
import { summarizeNumberColumns } from '@/rules/entry-aggregation';
import { createRange } from '@/rules/numbers';
import { joinDetails } from '@/rules/text';
import type { Database, Entry, PropertyType } from '@/types/database';
import type { Day } from '@/types/primitives';

import { html } from './html';
import { createPrintDocument, type PrintDocument } from './print-document';
import { type PrintColumn, renderTable } from './table-html';

const MAX_PORTRAIT_PROPERTIES = 4;
// Further properties continue in another table, which repeats the titles.
const MAX_PROPERTIES_PER_TABLE = 8;

const CLASS_NAMES: Partial<Record<PropertyType, PrintColumn<Entry>['className']>> = {
  number: 'number',
  date: 'nowrap',
};

export function createDatabaseReport(
  { name, properties }: Database,
  entries: readonly Entry[],
  today: Day,
  format: Format,
): PrintDocument {
  const { t } = i18n;
  const summaries = summarizeNumberColumns(entries, properties);
  const titleColumn: PrintColumn<Entry> = {
    header: t('databases.title'),
    className: 'text',
    getCell: formatEntryTitle,
  };
  const columns = properties.map((property): PrintColumn<Entry> => {
    const summary = summaries.get(property.id);
    return {
      header: property.name,
      className: CLASS_NAMES[property.type] ?? 'text',
      getCell: ({ values }) =>
        formatValue(property, values[property.id], format, summary?.minDecimals),
      total: summary && format.formatDecimal(summary.total, summary.minDecimals),
    };
  });

  const tableCount = Math.max(1, Math.ceil(columns.length / MAX_PROPERTIES_PER_TABLE));
  const tables = createRange(0, tableCount - 1).map((index) => {
    const start = index * MAX_PROPERTIES_PER_TABLE;
    return html`${renderTable([titleColumn, ...columns.slice(start, start + MAX_PROPERTIES_PER_TABLE)], entries)}<br />`;
  });
  return createPrintDocument(
    {
      eyebrow: joinDetails(t('databases.entryCount', { count: entries.length }), format.day(today)),
      heading: name,
      body: html`${tables}`,
      isLandscape: properties.length > MAX_PORTRAIT_PROPERTIES,
    },
    format,
  );
}
