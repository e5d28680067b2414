import { LIMITS } from '@/constants/limits';
import { MILESTONE_KEYS, type MilestoneKey, type MilestoneRecords } from '@/types/milestone';
import type { Day } from '@/types/primitives';

import { type Moment, momentAt, SECONDS_PER_DAY, toInstant } from './clock';
import { minorPerUnit } from './currency';
import { addDays, type DayRange, getYearRange, partsOf, toDay, toDayNumber } from './days';
import { type Fraction, plus, round, ZERO } from './fraction';
import type { Ledger } from './ledger';
import { memoizeByReference } from './memoize';
import { shareOf } from './numbers';

/** Thresholds in whole currency units. */
export const MILESTONE_UNITS: Record<MilestoneKey, number> = {
  m1: 1,
  m2: 100,
  m3: 1000,
  m4: 10_000,
  m5: 100_000,
  m6: 500_000,
  m7: 1_000_000,
};

/** When a total reaches a threshold: the workday, and the wall-clock time. */
type Crossing = { day: Day; moment: Moment };

export type NextMilestone = {
  key: MilestoneKey;
  remainingMinor: number;
  progress: number;
  /** Undefined if it is not reached by `LIMITS.lastYear`. */
  crossing: Crossing | undefined;
};

export type MilestoneStatus = {
  totalMinor: number;
  /** Stored records that are not in the future, plus those of `newKeys`. */
  reached: MilestoneRecords;
  /** Milestones that are reached but not stored yet. */
  newKeys: MilestoneKey[];
  next: NextMilestone | undefined;
};

/** Returns the smallest integer from `min` to `max` that satisfies the monotonic `predicate`. */
function findLowerBound(min: number, max: number, predicate: (value: number) => boolean): number {
  let [low, high] = [min, max];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

function getTotalMinor(ledger: Ledger, now: Moment): number {
  return round(ledger.earned(ledger.plan.trackingStart, now.day, now));
}

/** Searches `range`, given `priorTotal`, the earnings of all days before it. */
function findCrossingInRange(
  ledger: Ledger,
  { from, to }: DayRange,
  priorTotal: Fraction,
  thresholdMinor: number,
): Crossing {
  const isReached = (earnings: Fraction) => round(plus(priorTotal, earnings)) >= thresholdMinor;
  const day = toDay(
    findLowerBound(toDayNumber(from), toDayNumber(to), (dayNumber) =>
      isReached(ledger.forecast(from, toDay(dayNumber))),
    ),
  );
  const toMoment = (second: number): Moment => ({
    day: addDays(day, Math.floor(second / SECONDS_PER_DAY)),
    second: second % SECONDS_PER_DAY,
  });
  // A night shift can keep earning until the end of the following date.
  const second = findLowerBound(0, 2 * SECONDS_PER_DAY, (candidate) =>
    isReached(ledger.earned(from, day, toMoment(candidate))),
  );
  return { day, moment: toMoment(second) };
}

function findCrossing(ledger: Ledger, thresholdMinor: number): Crossing | undefined {
  let priorTotal = ZERO;
  for (let year = partsOf(ledger.plan.trackingStart).year; year <= LIMITS.lastYear; year++) {
    const range = getYearRange(year);
    const total = plus(priorTotal, ledger.forecast(range.from, range.to));
    if (round(total) >= thresholdMinor)
      return findCrossingInRange(ledger, range, priorTotal, thresholdMinor);
    priorTotal = total;
  }
  return undefined;
}

const getCrossingCache = memoizeByReference((_: Ledger) => new Map<number, Crossing | undefined>());

function getCrossing(ledger: Ledger, thresholdMinor: number): Crossing | undefined {
  const cache = getCrossingCache(ledger);
  if (!cache.has(thresholdMinor)) cache.set(thresholdMinor, findCrossing(ledger, thresholdMinor));
  return cache.get(thresholdMinor);
}

/** A stored record dated after `nowInstant` came from a wrong clock and is ignored. */
export function getMilestoneStatus(
  ledger: Ledger,
  stored: MilestoneRecords,
  nowInstant: number,
): MilestoneStatus {
  const totalMinor = getTotalMinor(ledger, momentAt(nowInstant));
  const status: MilestoneStatus = { totalMinor, reached: {}, newKeys: [], next: undefined };

  for (const key of MILESTONE_KEYS) {
    const record = stored[key];
    if (record && record.reachedAt <= nowInstant) {
      status.reached[key] = record;
      continue;
    }
    if (status.next) continue;
    const thresholdMinor = MILESTONE_UNITS[key] * minorPerUnit(ledger.plan.currency);
    const crossing = getCrossing(ledger, thresholdMinor);
    if (crossing && totalMinor >= thresholdMinor) {
      status.reached[key] = {
        day: crossing.day,
        reachedAt: Math.min(toInstant(crossing.moment), nowInstant),
      };
      status.newKeys.push(key);
    } else {
      status.next = {
        key,
        crossing,
        remainingMinor: thresholdMinor - totalMinor,
        progress: shareOf(totalMinor, thresholdMinor),
      };
    }
  }
  return status;
}
