import { setRecordValue } from '@/rules/lists';
import { MANUAL_MINUTES_KIND } from '@/types/calendar';
import type { Day } from '@/types/primitives';

import { getDocumentStore } from './storage/saved-store';

export const manualMinutesStore = getDocumentStore(MANUAL_MINUTES_KIND, {});

/** Overrides the time log of `day`. Undefined `minutes` restores the automatic log. */
export function setManualMinutes(day: Day, minutes: number | undefined): void {
  manualMinutesStore.update((minutesByDay) => setRecordValue(minutesByDay, day, minutes));
}
