import { createRange } from './numbers';

const MAX_INTERVAL_COUNT = 4;

/** Returns evenly spaced integer ticks from 0 to at least `maxValue`, in steps of 1, 2 or 5 × 10ⁿ. */
export function getAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  return createRange(0, Math.max(1, Math.ceil(maxValue / step))).map((index) => index * step);
}
