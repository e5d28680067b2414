import type { Services } from '@/api/services';

import { localBackupStore } from './backup-store';
import { localBilling } from './billing';
import { memoryNotifier } from './notifier';
import { PlaceholderBanner } from './PlaceholderBanner';

export const standIns: Services = {
  notifier: memoryNotifier,
  billing: localBilling,
  backupStore: localBackupStore,
  adSlot: { Banner: PlaceholderBanner },
};
