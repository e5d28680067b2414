import type { Entry, Property, PropertyValue } from '@/types/database';

import { setRecordValue } from './lists';
import { stringifyNumber } from './parse-number';
import { getSelectedOptions, hasOptions } from './property-options';
import type { DecimalMark } from './typed-number';

export type ValueConventions = { decimalMark: DecimalMark; checkedText: string };

export function isBlankValue(value: PropertyValue | undefined): boolean {
  return Array.isArray(value)
    ? value.length === 0
    : value === undefined || value === '' || value === false;
}

export function setEntryValue(
  entry: Entry,
  propertyId: string,
  value: PropertyValue | undefined,
): Entry {
  const storedValue = isBlankValue(value) ? undefined : value;
  if (entry.values[propertyId] === storedValue) return entry;
  return { ...entry, values: setRecordValue(entry.values, propertyId, storedValue) };
}

/** Returns the lossless text form of `value`, which `parseColumn` reads back. */
export function stringifyValue(
  property: Property,
  value: PropertyValue | undefined,
  conventions: ValueConventions,
): string {
  if (hasOptions(property.type))
    return getSelectedOptions(property, value)
      .map(({ name }) => name)
      .join(', ');
  if (typeof value === 'number') return stringifyNumber(value, conventions.decimalMark);
  if (typeof value === 'string') return value;
  return value === true ? conventions.checkedText : '';
}
