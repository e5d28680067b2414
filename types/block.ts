import * as v from 'valibot';

import { IdSchema } from './primitives';

export const TEXT_BLOCK_TYPES = [
  'text',
  'h1',
  'h2',
  'h3',
  'bullet',
  'numbered',
  'todo',
  'quote',
  'code',
] as const;
export type TextBlockType = (typeof TEXT_BLOCK_TYPES)[number];

/** `<database id>_<entry id>_<image id>.jpg`. It cannot contain a path separator. */
export const ImageFileNameSchema = v.pipe(v.string(), v.regex(/^[\w-]+\.jpg$/));

const BlockSchema = v.object({
  id: IdSchema,
  type: v.picklist([...TEXT_BLOCK_TYPES, 'image']),
  content: v.string(),
  checked: v.optional(v.boolean()),
  /** A file name, because the iOS document directory moves when the app is updated. */
  imageUri: v.optional(ImageFileNameSchema),
  /** Image width divided by height. */
  aspectRatio: v.optional(v.pipe(v.number(), v.finite())),
  language: v.optional(v.string()),
});
export type Block = v.InferOutput<typeof BlockSchema>;

export const PAGE_KIND = { name: 'page', schema: v.array(BlockSchema) };
