import { currentLedger } from '@/context/ledger';
import { endCelebration, recordReachedMilestones } from '@/context/milestones-store';
import { savePurchaseItem } from '@/context/purchase-items-store';
import { createRecordMetadata } from '@/device/ids';

const ITEMS = [
  ['☕', 'Coffee', 450],
  ['🍕', 'Pizza night', 2800],
  ['🎧', 'Headphones', 24_900],
  ['✈️', 'A week in Lisbon', 310_000],
] as const;

export function seedPurchaseItems(): void {
  for (const [emoji, name, priceMinor] of ITEMS)
    savePurchaseItem({ ...createRecordMetadata(), emoji, name, priceMinor, currency: 'USD' });
}

/** A long-time user has already seen the celebrations of past milestones. */
export function seedMilestones(): void {
  const ledger = currentLedger();
  if (ledger) recordReachedMilestones(ledger);
  endCelebration();
}
