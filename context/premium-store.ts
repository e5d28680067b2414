import { PREMIUM_KIND } from '@/types/premium';

import { getDocumentStore, loadOrReset } from './storage/saved-store';

export const premiumStore = getDocumentStore(PREMIUM_KIND, false);

export async function grantPremium(): Promise<void> {
  await loadOrReset(premiumStore);
  premiumStore.update(() => true);
}
