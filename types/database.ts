import * as v from 'valibot';

import { TONES } from '@/constants/theme';

import { IdSchema, InstantSchema, NameSchema } from './primitives';

export const PROPERTY_TYPES = [
  'text',
  'number',
  'date',
  'status',
  'tags',
  'checkbox',
  'url',
] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];

const VIEW_LAYOUTS = ['table', 'board'] as const;

/** Identifies the title wherever a property id would identify a column. */
export const TITLE_COLUMN_ID = 'title';

const PropertyOptionSchema = v.object({ id: IdSchema, name: NameSchema, tone: v.picklist(TONES) });
export type PropertyOption = v.InferOutput<typeof PropertyOptionSchema>;

const PropertySchema = v.object({
  id: IdSchema,
  name: NameSchema,
  type: v.picklist(PROPERTY_TYPES),
  options: v.array(PropertyOptionSchema),
});
export type Property = v.InferOutput<typeof PropertySchema>;

const DatabaseViewSchema = v.object({
  layout: v.picklist(VIEW_LAYOUTS),
  sort: v.optional(v.object({ columnId: IdSchema, isDescending: v.boolean() })),
  /** Selected option ids by property id. */
  filters: v.record(IdSchema, v.array(IdSchema)),
  /** The status property that groups the board. */
  groupPropertyId: v.optional(IdSchema),
});
export type DatabaseView = v.InferOutput<typeof DatabaseViewSchema>;

const DatabaseSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  icon: v.string(),
  createdAt: InstantSchema,
  order: v.number(),
  properties: v.array(PropertySchema),
  view: DatabaseViewSchema,
});
export type Database = v.InferOutput<typeof DatabaseSchema>;

/** A date is `YYYY-MM-DD`, a status is an option id, and tags are a list of option ids. */
export type PropertyValue = string | number | boolean | string[];

// A predicate, because a union schema allocates an issue for each alternative that it rejects.
function isPropertyValue(value: unknown): boolean {
  if (Array.isArray(value)) return value.every((item) => typeof item === 'string');
  return typeof value === 'string' || typeof value === 'boolean' || Number.isFinite(value);
}

const EntrySchema = v.object({
  id: IdSchema,
  title: v.string(),
  /** Values by property id. Blank values and unchecked checkboxes are omitted. */
  values: v.record(v.string(), v.custom<PropertyValue>(isPropertyValue)),
  createdAt: InstantSchema,
  updatedAt: InstantSchema,
});
export type Entry = v.InferOutput<typeof EntrySchema>;

export type EntryReference = { databaseId: string; entryId: string };

export const DATABASE_KIND = { name: 'database', schema: DatabaseSchema };
export const ENTRY_SHARD_KIND = { name: 'entries', schema: v.array(EntrySchema) };
