import { newId } from '@/device/ids';
import { relabelMinor } from '@/rules/currency';
import { mapHistory, withChange, withoutTerms } from '@/rules/history';
import type { Day } from '@/types/primitives';
import {
  type History,
  PROFILE_KIND,
  type ProfileTerms,
  type Salary,
  type WorkSchedule,
} from '@/types/profile';

import { getDocumentStore } from './storage/saved-store';

/** Holds nothing until onboarding is done. */
export const profileStore = getDocumentStore(PROFILE_KIND, undefined);

export function createProfile(terms: ProfileTerms): void {
  profileStore.update(() => ({ ...terms, id: newId(), updatedAt: Date.now() }));
}

export function changeProfile(change: (terms: ProfileTerms) => Partial<ProfileTerms>): void {
  profileStore.update(
    (profile) => profile && { ...profile, ...change(profile), updatedAt: Date.now() },
  );
}

export function addSalary(salary: Salary): void {
  changeProfile(({ salaries }) => ({ salaries: withChange(salaries, salary) }));
}

/** Replaces the salary that starts on `from`. The first one keeps its place and its date. */
export function correctSalary(from: Day, salary: Salary): void {
  changeProfile(({ salaries }) => {
    const [first, ...later] = salaries;
    if (first.from === from) return { salaries: [{ ...salary, from }, ...later] };
    return { salaries: withChange(withoutTerms(salaries, from), salary) };
  });
}

export function removeSalary(from: Day): void {
  changeProfile(({ salaries }) => ({ salaries: withoutTerms(salaries, from) }));
}

export function changeCurrency(currency: string): void {
  changeProfile((terms) => ({
    currency,
    salaries: mapHistory(terms.salaries, (salary) => ({
      ...salary,
      amountMinor: relabelMinor(salary.amountMinor, terms.currency, currency),
    })),
  }));
}

export function setSchedules(schedules: History<WorkSchedule>): void {
  changeProfile(() => ({ schedules }));
}
