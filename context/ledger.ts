import { shallow } from 'zustand/shallow';

import { createLedger, type Ledger } from '@/rules/ledger';

import { daysOffStore } from './days-off-store';
import { manualMinutesStore } from './manual-minutes-store';
import { profileStore } from './profile-store';

/** The stores that pay is worked out from. */
export const PAY_STORES = [profileStore, daysOffStore, manualMinutesStore];

let known: { states: unknown[]; ledger: Ledger | undefined } | undefined;

function buildLedger(): Ledger | undefined {
  const profile = profileStore.getState().data;
  if (!profile || PAY_STORES.some((store) => store.getState().status !== 'ready')) return undefined;
  return createLedger({
    ...profile,
    ...daysOffStore.getState().data,
    manualMinutes: manualMinutesStore.getState().data,
  });
}

/** The same ledger until pay data changes. None before onboarding or while any of it is unread. */
export function currentLedger(): Ledger | undefined {
  const states = PAY_STORES.map((store) => store.getState());
  if (!known || !shallow(known.states, states)) known = { states, ledger: buildLedger() };
  return known.ledger;
}
