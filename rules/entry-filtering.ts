import type {
  DatabaseView,
  Entry,
  Property,
  PropertyOption,
  PropertyValue,
} from '@/types/database';

import { memoizeByReference } from './memoize';
import { countDecimals } from './parse-number';
import { getOptionIds, getSelectedOptions } from './property-options';
import { stringifyValue } from './property-values';
import { foldText } from './text';
import type { DecimalMark } from './typed-number';

export type ActiveFilter = { property: Property; options: PropertyOption[] };

/** Resolves `filters`, ignoring deleted properties and options. */
export function getActiveFilters(
  properties: readonly Property[],
  filters: DatabaseView['filters'],
): ActiveFilter[] {
  return properties
    .map((property) => ({ property, options: getSelectedOptions(property, filters[property.id]) }))
    .filter(({ options }) => options.length > 0);
}

/** Keeps the entries that have at least one selected option in every filter. */
export function filterEntries(
  entries: readonly Entry[],
  filters: readonly ActiveFilter[],
): readonly Entry[] {
  if (filters.length === 0) return entries;
  return entries.filter((entry) =>
    filters.every(({ property, options }) => {
      const ids = getOptionIds(entry.values[property.id]);
      return options.some(({ id }) => ids.includes(id));
    }),
  );
}

/** Returns the initial values that make a new entry match `filters`. */
export function getFilterDefaults(filters: readonly ActiveFilter[]): Entry['values'] {
  const values: Entry['values'] = {};
  for (const { property, options } of filters) {
    const id = options[0]?.id;
    if (id) values[property.id] = property.type === 'tags' ? [id] : id;
  }
  return values;
}

/** Keeps the entries whose `getSearchText`, already folded, contains every word of `query`. */
export function searchEntries(
  entries: readonly Entry[],
  query: string,
  getSearchText: (entry: Entry) => string,
): readonly Entry[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => words.every((word) => getSearchText(entry).includes(word)));
}

/** Returns a cached lookup of the folded text of an entry's title and values. */
export function createSearchIndex(properties: readonly Property[], decimalMark: DecimalMark) {
  const conventions = { decimalMark, checkedText: '' };
  function getValueText(property: Property, value: PropertyValue | undefined): string {
    // The table pads 12.5 to 12.50, so both spellings must match.
    if (typeof value === 'number' && countDecimals(value) < 2)
      return value.toFixed(2).replace('.', decimalMark);
    return stringifyValue(property, value, conventions);
  }
  return memoizeByReference(({ title, values }: Entry) =>
    foldText(
      [title, ...properties.map((property) => getValueText(property, values[property.id]))].join(
        '\n',
      ),
    ),
  );
}
