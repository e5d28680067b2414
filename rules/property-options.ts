import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { TONES } from '@/constants/theme';
import type { Property, PropertyOption, PropertyType, PropertyValue } from '@/types/database';
import { NameSchema } from '@/types/primitives';

import type { Reading } from './form-schema';
import { memoizeByReference } from './memoize';

export const hasOptions = (type: PropertyType) => type === 'status' || type === 'tags';

/** Maps each option id of a property to its position. */
export const getOptionIndexes = memoizeByReference(
  ({ options }: Property) => new Map(options.map(({ id }, index) => [id, index])),
);

export function getOptionIds(value: PropertyValue | undefined): string[] {
  if (Array.isArray(value)) return value;
  return typeof value === 'string' ? [value] : [];
}

/** Returns the options that `value` refers to. Ids of deleted options are ignored. */
export function getSelectedOptions(
  property: Property,
  value: PropertyValue | undefined,
): PropertyOption[] {
  const indexes = getOptionIndexes(property);
  return getOptionIds(value).flatMap((id) => property.options[indexes.get(id) ?? -1] ?? []);
}

/** Commas separate tags, so no tag name contains one. A status name may. */
export function splitOptionNames(text: string, type: PropertyType): string[] {
  const names = type === 'tags' ? text.split(',') : [text];
  return [...new Set(names.map((name) => name.trim()))].filter(Boolean);
}

/** Appends an option for each of `names` that `options` lacks, cycling through the tones. */
export function addOptions(
  options: readonly PropertyOption[],
  names: readonly string[],
  createId: () => string,
): Reading<PropertyOption[]> {
  const extended = [...options];
  for (const name of names) {
    if (extended.some((option) => option.name === name)) continue;
    const result = v.safeParse(NameSchema, name);
    if (!result.success) return { problem: result.issues[0].message };
    if (extended.length >= LIMITS.options) return { problem: 'databases.problems.tooManyOptions' };
    extended.push({ id: createId(), name, tone: TONES[extended.length % TONES.length] ?? 'muted' });
  }
  return { value: extended };
}

export function findOptionIds(
  options: readonly PropertyOption[],
  names: readonly string[],
): string[] {
  return names.flatMap((name) => options.find((option) => option.name === name)?.id ?? []);
}
