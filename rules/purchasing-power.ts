import type { PurchaseItem } from '@/types/purchase-item';

import { relabelMinor } from './currency';
import { type Fraction, round, times } from './fraction';

export type PurchasingPower = {
  unitCount: number;
  /** Progress toward one more unit, from 0 to 1. */
  progress: number;
  /** Work time for one unit. Undefined if the rate is 0. */
  workSeconds: number | undefined;
};

/** `rate` is in minor units per second. */
export function getPurchasingPower(
  priceMinor: number,
  earnedMinor: number,
  rate: Fraction,
): PurchasingPower {
  const secondsPerMinor = { over: rate.under, under: rate.over };
  return {
    unitCount: Math.floor(earnedMinor / priceMinor),
    progress: (earnedMinor % priceMinor) / priceMinor,
    workSeconds:
      rate.over === 0n ? undefined : Math.max(1, round(times(secondsPerMinor, priceMinor))),
  };
}

export function getItemPrice(item: PurchaseItem, currency: string): number {
  return relabelMinor(item.priceMinor, item.currency, currency);
}
