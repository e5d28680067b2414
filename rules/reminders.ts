import type { Day } from '@/types/primitives';
import type { Settings } from '@/types/settings';

import { instantOf, momentAt } from './clock';
import { addDays } from './days';
import { paydaysAfter } from './payday';
import type { PayPlan } from './work-year';

export const REMINDER_TYPES = [
  { setting: 'notify5', daysBefore: 5 },
  { setting: 'notify3', daysBefore: 3 },
  { setting: 'notify0', daysBefore: 0 },
] as const;

export type ReminderSetting = (typeof REMINDER_TYPES)[number]['setting'];
export type ReminderSettings = Pick<Settings, ReminderSetting | 'notifyTime'>;
export type Reminder = { id: string; instant: number; daysBefore: number; payday: Day };

// Three reminders per payday stay below the iOS limit of 64 pending notifications.
const PAYDAY_COUNT = 12;

/** Returns the enabled reminders that are due after `nowInstant`, including today's. */
export function buildReminders(
  plan: PayPlan,
  settings: ReminderSettings,
  nowInstant: number,
): Reminder[] {
  const yesterday = addDays(momentAt(nowInstant).day, -1);
  const enabledTypes = REMINDER_TYPES.filter(({ setting }) => settings[setting]);
  return paydaysAfter(plan, yesterday, PAYDAY_COUNT)
    .flatMap(({ day }) =>
      enabledTypes.map(({ daysBefore }) => ({
        id: `payday-${day}-${daysBefore}`,
        instant: instantOf(addDays(day, -daysBefore), settings.notifyTime),
        daysBefore,
        payday: day,
      })),
    )
    .filter(({ instant }) => instant > nowInstant);
}
