import type { Entry, Property, PropertyType, PropertyValue } from '@/types/database';

import { detectDateOrder, parseColumn } from './parse-column';
import { getSelectedOptions, hasOptions } from './property-options';
import { stringifyValue, type ValueConventions } from './property-values';

export type PropertyConversion = {
  /** Has a new id, so that old and new values can coexist until the switch is stored. */
  property: Property;
  valuesByEntryId: Map<string, PropertyValue | undefined>;
  /** The values that cannot be converted without loss. */
  conflicts: { title: string; text: string }[];
};

export function convertProperty(
  source: Property,
  type: PropertyType,
  entries: readonly Entry[],
  conventions: ValueConventions,
  createId: () => string,
): PropertyConversion {
  const texts = entries.map(({ values }) => stringifyValue(source, values[source.id], conventions));
  const format = {
    type,
    decimalMark: conventions.decimalMark,
    dateOrder: type === 'date' ? detectDateOrder(texts) : undefined,
  };
  const retainedOptions = hasOptions(type)
    ? source.options.filter(({ name }) => !name.includes(','))
    : [];
  const { options, values, rejectedIndexes } = parseColumn(
    texts,
    format,
    createId,
    retainedOptions,
  );

  const rejected = new Set(rejectedIndexes);
  const hasTooManyTags = (entry: Entry) =>
    type === 'status' && getSelectedOptions(source, entry.values[source.id]).length > 1;
  return {
    property: { id: createId(), name: source.name, type, options },
    valuesByEntryId: new Map(entries.map(({ id }, index) => [id, values[index]])),
    conflicts: entries.flatMap((entry, index) =>
      rejected.has(index) || hasTooManyTags(entry)
        ? { title: entry.title, text: texts[index] ?? '' }
        : [],
    ),
  };
}
