import { PREMIUM_KIND } from '@/types/premium';

import { getDocumentStore, loadOrResetStore } from './storage/saved-store';

export const premiumStore = getDocumentStore(PREMIUM_KIND, false);

export async function grantPremium(): Promise<void> {
  await loadOrResetStore(premiumStore);
  premiumStore.update(() => true);
}
