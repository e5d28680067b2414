import type { Billing } from '@/api/billing';

import { useDevSettings } from '../dev-settings';

function assertReachable(): void {
  if (useDevSettings.getState().storeStatus === 'unreachable')
    throw new Error('storeStatus is "unreachable"');
}

export const localBilling: Billing = {
  async getPrice() {
    assertReachable();
    return '$4.99';
  },
  async buy() {
    assertReachable();
    const { purchaseOutcome } = useDevSettings.getState();
    if (purchaseOutcome === 'purchased') useDevSettings.setState({ pastPurchase: 'found' });
    return purchaseOutcome;
  },
  async restore() {
    assertReachable();
    return useDevSettings.getState().pastPurchase === 'found';
  },
};
