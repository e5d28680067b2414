import { newId } from '@/device/ids';
import {
  type HolidayImportContext,
  importMissingYears,
  listMissingYears,
} from '@/rules/public-holidays';
import type { DaysOff, HolidaySubscription } from '@/types/calendar';
import type { HolidayTable } from '@/types/holiday-table';
import type { Day } from '@/types/primitives';

import { daysOffStore } from './days-off-store';
import { useLifecycle } from './lifecycle-store';
import { useLocale } from './locale-store';

export async function loadHolidayTable(): Promise<HolidayTable> {
  return (await import('@/constants/public-holidays.generated.json')).default;
}

function createImportContext(table: HolidayTable, trackingStart: Day): HolidayImportContext {
  const { today } = useLifecycle.getState();
  return { table, trackingStart, today, language: useLocale.getState().language, createId: newId };
}

function removeImportedHolidays({ holidays, vacations }: DaysOff): DaysOff {
  return { holidays: holidays.filter(({ isImported }) => !isImported), vacations };
}

export function subscribeToHolidays(
  table: HolidayTable,
  trackingStart: Day,
  selection: Omit<HolidaySubscription, 'importedYears'>,
): void {
  const subscription = { ...selection, importedYears: [] };
  daysOffStore.update((daysOff) =>
    importMissingYears(
      { ...removeImportedHolidays(daysOff), subscription },
      createImportContext(table, trackingStart),
    ),
  );
}

export function unsubscribeFromHolidays(): void {
  daysOffStore.update(removeImportedHolidays);
}

/** Imports the years that the subscription lacks. The table loads only if there are any. */
export async function syncPublicHolidays(trackingStart: Day, today: Day): Promise<void> {
  const { subscription } = daysOffStore.getState().data;
  if (!subscription || listMissingYears(subscription, trackingStart, today).length === 0) return;
  const context = createImportContext(await loadHolidayTable(), trackingStart);
  daysOffStore.update((daysOff) => importMissingYears(daysOff, context));
}
