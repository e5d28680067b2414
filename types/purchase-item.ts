import * as v from 'valibot';

import { CurrencySchema, IdSchema, InstantSchema, MinorSchema, NameSchema } from './primitives';

const PurchaseItemSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  priceMinor: MinorSchema,
  /** The currency that `priceMinor` was typed in, so a currency change rewrites only the profile. */
  currency: CurrencySchema,
  emoji: v.string(),
  createdAt: InstantSchema,
});
export type PurchaseItem = v.InferOutput<typeof PurchaseItemSchema>;

export const PURCHASE_ITEMS_KIND = { name: 'purchase-items', schema: v.array(PurchaseItemSchema) };
