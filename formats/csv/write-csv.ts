import Papa from 'papaparse';

import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { getValueConventions } from '@/i18n/value-format';
import { stringifyValue } from '@/rules/property-values';
import type { Entry, Property } from '@/types/database';

import { FORMULA_PATTERN } from './formula-escape';

/** Writes UTF-8 with a byte order mark, and the list separator that Excel expects in the region. */
export function writeCsv(
  properties: readonly Property[],
  entries: readonly Entry[],
  format: Format,
): string {
  const conventions = getValueConventions(format);
  const uncheckedText = i18n.t('common.no');

  function getCell(property: Property, { values }: Entry): string {
    const text = stringifyValue(property, values[property.id], conventions);
    return property.type === 'checkbox' && text === '' ? uncheckedText : text;
  }

  const rows = [
    [i18n.t('databases.title'), ...properties.map(({ name }) => name)],
    ...entries.map((entry) => [
      entry.title,
      ...properties.map((property) => getCell(property, entry)),
    ]),
  ];
  const csv = Papa.unparse(rows, {
    delimiter: conventions.decimalMark === ',' ? ';' : ',',
    escapeFormulae: FORMULA_PATTERN,
    // Quoting every candidate delimiter keeps detection unambiguous on import.
    quotes: (cell: string) => /[;\t]|,\D/.test(cell),
  });
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
