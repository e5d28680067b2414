import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { BackupStoreStatus } from '@/api/backup-store';
import type { PurchaseOutcome } from '@/api/billing';
import type { Permission } from '@/api/notifier';

export type DevSettings = {
  permission: Permission;
  /** The result of the next permission request. */
  permissionResponse: Exclude<Permission, 'undetermined'>;
  storeStatus: 'reachable' | 'unreachable';
  purchaseOutcome: PurchaseOutcome;
  pastPurchase: 'none' | 'found';
  backupStatus: BackupStoreStatus;
  adOutcome: 'loads' | 'fails';
};

const DEFAULTS: DevSettings = {
  permission: 'undetermined',
  permissionResponse: 'granted',
  storeStatus: 'reachable',
  purchaseOutcome: 'purchased',
  pastPurchase: 'none',
  backupStatus: 'ready',
  adOutcome: 'loads',
};

/** The behaviour of the stand-ins, as set in the dev panel. */
export const useDevSettings = create(
  persist(() => DEFAULTS, {
    name: 'dev:settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
