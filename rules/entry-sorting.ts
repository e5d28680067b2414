import {
  type Database,
  type DatabaseView,
  type Entry,
  type Property,
  TITLE_COLUMN_ID,
} from '@/types/database';

import { toDayNumber } from './days';
import { groupItems } from './lists';
import { getOptionIds, getOptionIndexes, hasOptions } from './property-options';

type CompareText = (a: string, b: string) => number;
/** Undefined for a blank value. */
type SortKey = string | number | undefined;

function getSortKey(entry: Entry, property: Property | undefined): SortKey {
  if (!property) return entry.title.trim() || undefined;
  const value = entry.values[property.id];
  if (property.type === 'checkbox') return value === true ? 1 : 0;
  if (hasOptions(property.type)) {
    const indexes = getOptionIds(value).flatMap((id) => getOptionIndexes(property).get(id) ?? []);
    return indexes.length > 0 ? Math.min(...indexes) : undefined;
  }
  if (typeof value !== 'string') return typeof value === 'number' ? value : undefined;
  return property.type === 'date' ? toDayNumber(value) : value.trim() || undefined;
}

/** Returns `view.sort`, or undefined if its property was deleted. */
export function getActiveSort({ properties, view: { sort } }: Database): DatabaseView['sort'] {
  return sort?.columnId === TITLE_COLUMN_ID || properties.some(({ id }) => id === sort?.columnId)
    ? sort
    : undefined;
}

/** Sorts stably, with blank values last in both directions. */
export function sortEntries(
  entries: readonly Entry[],
  properties: readonly Property[],
  sort: DatabaseView['sort'],
  compareText: CompareText,
): readonly Entry[] {
  if (!sort) return entries;
  const property = properties.find(({ id }) => id === sort.columnId);
  // Only distinct keys are compared, because each collation is a native call on Hermes.
  const entriesByKey = groupItems(entries, (entry) => getSortKey(entry, property));
  const direction = sort.isDescending ? -1 : 1;
  const keys = [...entriesByKey.keys()]
    .filter((key) => key !== undefined)
    .sort(
      (a, b) =>
        direction *
        (typeof a === 'number' && typeof b === 'number'
          ? a - b
          : compareText(String(a), String(b))),
    );
  return [...keys, undefined].flatMap((key) => entriesByKey.get(key) ?? []);
}
