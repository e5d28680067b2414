import { create } from 'zustand';

import type { Ledger } from '@/rules/ledger';
import { entriesOf } from '@/rules/lists';
import { getMilestoneStatus, type NextMilestone } from '@/rules/milestones';
import { type MilestoneKey, MILESTONES_KIND } from '@/types/milestone';

import { getDocumentStore } from './storage/saved-store';

export const milestonesStore = getDocumentStore(MILESTONES_KIND, {});

/** The milestones of the celebration on screen. Empty when there is none. */
export const useCelebratedKeys = create<MilestoneKey[]>(() => []);

export function endCelebration(): void {
  useCelebratedKeys.setState([], true);
}

/** Stores and celebrates newly reached milestones. Returns the next locked one. */
export function recordReachedMilestones(ledger: Ledger): NextMilestone | undefined {
  const { reached, newKeys, next } = getMilestoneStatus(
    ledger,
    milestonesStore.getState().data,
    Date.now(),
  );
  if (newKeys.length > 0) {
    milestonesStore.update((stored) => ({ ...stored, ...reached }));
    useCelebratedKeys.setState(newKeys, true);
  }
  return next;
}

/** A record stored under a clock that was set ahead is only valid for the pay data of that time. */
export function deleteFutureMilestones(): void {
  const records = entriesOf(milestonesStore.getState().data);
  const pastRecords = records.filter(([, { reachedAt }]) => reachedAt <= Date.now());
  if (pastRecords.length < records.length)
    milestonesStore.update(() => Object.fromEntries(pastRecords));
}
