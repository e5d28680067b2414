import { useState } from 'react';

import { getEntriesStore } from '@/context/database-stores';
import { showProblem } from '@/context/prompt-store';
import { applyConversion, saveProperty } from '@/context/property-actions';
import { newId } from '@/device/ids';
import { useDraft } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import { getValueConventions } from '@/i18n/value-format';
import { listEntries } from '@/rules/entry-shards';
import { withoutId } from '@/rules/lists';
import { convertProperty, type PropertyConversion } from '@/rules/property-conversion';
import { createPropertySchema, type PropertyFormValues } from '@/rules/property-form';
import { getOptionIds } from '@/rules/property-options';
import type { Database, Property, PropertyType } from '@/types/database';

/** The form for a new property, or for `property`. A type change is validated against the entries. */
export function usePropertyForm(database: Database, property: Property | undefined) {
  const format = useFormat();
  // Snapshots, so that saving does not revalidate the form against its own result.
  const [entries] = useState(() => listEntries(getEntriesStore(database.id).getState().data));
  const [usedNames] = useState(() =>
    withoutId(database.properties, property?.id ?? '').map(({ name }) => name),
  );
  const [conversionCache] = useState(() => new Map<PropertyType, PropertyConversion>());

  /** Returns undefined if `type` needs no conversion. */
  function getConversion(type: PropertyType): PropertyConversion | undefined {
    if (!property || type === property.type) return undefined;
    if (!conversionCache.has(type))
      conversionCache.set(
        type,
        convertProperty(property, type, entries, getValueConventions(format), newId),
      );
    return conversionCache.get(type);
  }

  const initial: PropertyFormValues = {
    name: property?.name ?? '',
    type: property?.type ?? 'text',
    options: property?.options ?? [],
    newOption: '',
  };
  const form = useDraft({
    initial,
    schema: createPropertySchema(
      usedNames,
      (type) => !getConversion(type)?.conflicts.length,
      newId,
    ),
    async onSave(fields) {
      const conversion = getConversion(fields.type);
      if (!property || !conversion)
        return saveProperty(database.id, { ...fields, id: property?.id ?? newId() });
      const isApplied = await applyConversion(database.id, property.id, {
        ...conversion,
        property: { ...fields, id: conversion.property.id },
      });
      if (!isApplied) showProblem('databases.problems.conversionNotSaved');
    },
  });

  /** Replaces the draft's options with those that the values have under `type`. */
  function syncOptions(type: PropertyType): void {
    if (property)
      form.setFieldValue('options', (getConversion(type)?.property ?? property).options);
  }

  function countOptionUses(optionId: string): number {
    if (!property) return 0;
    const converted = getConversion(form.state.values.type)?.valuesByEntryId;
    return entries.filter(({ id, values }) =>
      getOptionIds(converted ? converted.get(id) : values[property.id]).includes(optionId),
    ).length;
  }

  return { form, getConversion, syncOptions, countOptionUses };
}
