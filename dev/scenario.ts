import type { Language } from '@/constants/languages';
import { daysOffStore } from '@/context/days-off-store';
import { manualMinutesStore } from '@/context/manual-minutes-store';
import { createProfile } from '@/context/profile-store';
import { changeSettings } from '@/context/settings-store';
import { replaceAllRecords } from '@/context/storage/bulk';
import { flushSaves } from '@/context/storage/save-queue';
import { newId } from '@/device/ids';
import type { ManualMinutes, Vacation } from '@/types/calendar';
import type { Day } from '@/types/primitives';
import type { ProfileTerms } from '@/types/profile';

export type Scenario = ProfileTerms & {
  language?: Language;
  holidays?: (Day | { date: Day; name: string })[];
  vacations?: Omit<Vacation, 'id'>[];
  overrides?: ManualMinutes;
};

export async function loadScenario({
  language,
  holidays = [],
  vacations = [],
  overrides = {},
  ...terms
}: Scenario): Promise<void> {
  await replaceAllRecords([]);
  changeSettings({ language });
  daysOffStore.update(() => ({
    holidays: holidays.map((holiday) => ({
      id: newId(),
      ...(typeof holiday === 'string' ? { date: holiday, name: 'Holiday' } : holiday),
    })),
    vacations: vacations.map((vacation) => ({ id: newId(), ...vacation })),
  }));
  manualMinutesStore.update(() => overrides);
  createProfile(terms);
  await flushSaves();
}
