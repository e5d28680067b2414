import { upsert, withoutId } from '@/rules/lists';
import { DAYS_OFF_KIND, type Holiday, type Vacation } from '@/types/calendar';

import { getDocumentStore } from './storage/saved-store';

export const daysOffStore = getDocumentStore(DAYS_OFF_KIND, { holidays: [], vacations: [] });

export function saveHoliday(holiday: Holiday): void {
  daysOffStore.update((daysOff) => ({ ...daysOff, holidays: upsert(daysOff.holidays, holiday) }));
}

export function deleteHoliday(id: string): void {
  daysOffStore.update((daysOff) => ({ ...daysOff, holidays: withoutId(daysOff.holidays, id) }));
}

export function saveVacation(vacation: Vacation): void {
  daysOffStore.update((daysOff) => ({
    ...daysOff,
    vacations: upsert(daysOff.vacations, vacation),
  }));
}

export function deleteVacation(id: string): void {
  daysOffStore.update((daysOff) => ({ ...daysOff, vacations: withoutId(daysOff.vacations, id) }));
}
