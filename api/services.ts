import type { AdSlot } from './ad-slot';
import type { BackupStore } from './backup-store';
import type { Billing } from './billing';
import type { Notifier } from './notifier';

/** What an entry point hands to the root. The app works without any of them. */
export type Services = {
  notifier?: Notifier;
  billing?: Billing;
  backupStore?: BackupStore;
  adSlot?: AdSlot;
};
