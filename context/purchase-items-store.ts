import { upsert, withoutId } from '@/rules/lists';
import { PURCHASE_ITEMS_KIND, type PurchaseItem } from '@/types/purchase-item';

import { getDocumentStore } from './storage/saved-store';

export const purchaseItemsStore = getDocumentStore(PURCHASE_ITEMS_KIND, []);

/** Items are ordered by `createdAt`, so saving a deleted item restores its position. */
export function savePurchaseItem(item: PurchaseItem): void {
  purchaseItemsStore.update((items) =>
    upsert(items, item).sort((a, b) => a.createdAt - b.createdAt),
  );
}

export function deletePurchaseItem(id: string): void {
  purchaseItemsStore.update((items) => withoutId(items, id));
}
