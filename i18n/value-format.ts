import { stringifyValue, type ValueConventions } from '@/rules/property-values';
import type { Entry, Property, PropertyValue } from '@/types/database';

import { i18n } from '.';
import type { Format } from './format';

export function getValueConventions(format: Format): ValueConventions {
  return { decimalMark: format.decimalMark(), checkedText: i18n.t('common.yes') };
}

export function formatEntryTitle({ title }: Pick<Entry, 'title'>): string {
  return title.trim() || i18n.t('databases.untitled');
}

/** Formats `value` for display. A blank value yields an empty string. */
export function formatValue(
  property: Property,
  value: PropertyValue | undefined,
  format: Format,
  minDecimals = 0,
): string {
  if (value === undefined) return '';
  if (typeof value === 'number') return format.formatDecimal(value, minDecimals);
  if (typeof value !== 'string' || property.type === 'status')
    return stringifyValue(property, value, getValueConventions(format));
  return property.type === 'date' ? format.day(value, 'medium') : value;
}
