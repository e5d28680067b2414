import type { Database, Entry, Property, PropertyOption } from '@/types/database';

import { groupItems } from './lists';
import { sum } from './numbers';
import { countDecimals } from './parse-number';
import { getSelectedOptions } from './property-options';

export type NumberSummary = {
  total: number;
  /** An upper bound for the magnitude of each value and of the total. */
  maxMagnitude: number;
  /** The minimum fraction digits to display, so that amounts such as 12.50 align. */
  minDecimals: number;
};

function summarizeNumbers(entries: readonly Entry[], propertyId: string): NumberSummary {
  const numbers = entries
    .map(({ values }) => values[propertyId])
    .filter((value) => typeof value === 'number');
  let decimals = 0;
  for (const value of numbers) {
    if (Math.round(value * 10 ** decimals) / 10 ** decimals !== value)
      decimals = Math.max(decimals, countDecimals(value));
  }
  // Summing scaled integers avoids binary rounding errors such as 0.1 + 0.2.
  const scale = 10 ** decimals;
  return {
    total: sum(numbers.map((value) => Math.round(value * scale))) / scale,
    maxMagnitude: Math.round(sum(numbers.map(Math.abs))),
    minDecimals: Math.min(decimals, 2),
  };
}

/** Returns a summary for each number property, by property id. */
export function summarizeNumberColumns(
  entries: readonly Entry[],
  properties: readonly Property[],
): Map<string, NumberSummary> {
  return new Map(
    properties
      .filter(({ type }) => type === 'number')
      .map(({ id }) => [id, summarizeNumbers(entries, id)]),
  );
}

/** `option` is undefined for the entries without a status. */
export type StatusGroup = { option: PropertyOption | undefined; entries: Entry[] };

export function findGroupProperty({ properties, view }: Database): Property | undefined {
  const statusProperties = properties.filter(({ type }) => type === 'status');
  return statusProperties.find(({ id }) => id === view.groupPropertyId) ?? statusProperties[0];
}

/** Returns one group per option, preceded by the entries without a status if there are any. */
export function groupEntriesByStatus(entries: readonly Entry[], property: Property): StatusGroup[] {
  const entriesByOption = groupItems(
    entries,
    ({ values }) => getSelectedOptions(property, values[property.id])[0],
  );
  const options = entriesByOption.has(undefined)
    ? [undefined, ...property.options]
    : property.options;
  return options.map((option) => ({ option, entries: entriesByOption.get(option) ?? [] }));
}
