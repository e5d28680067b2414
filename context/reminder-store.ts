import { create } from 'zustand';

import type { Notifier, Permission } from '@/api/notifier';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import type { Reminder } from '@/rules/reminders';

import { createTaskQueue } from './task-queue';

/** Undefined until the notifier has been queried. */
export const useNotificationPermission = create<Permission | undefined>(() => undefined);

// Overlapping reschedules would cancel each other's notifications.
const enqueueNotifierTask = createTaskQueue();

export async function refreshPermission(notifier: Notifier): Promise<void> {
  useNotificationPermission.setState(await notifier.permission(), true);
}

export async function requestPermission(notifier: Notifier): Promise<Permission> {
  const permission = await notifier.requestPermission();
  useNotificationPermission.setState(permission, true);
  return permission;
}

function scheduleReminder(
  notifier: Notifier,
  { id, instant, daysBefore, payday }: Reminder,
  format: Format,
): Promise<void> {
  const date = format.day(payday, 'weekdayAndMonth');
  const isPayday = daysBefore === 0;
  const title = isPayday
    ? i18n.t('payday.today')
    : i18n.t('reminders.upcomingTitle', { days: daysBefore });
  const body = isPayday
    ? i18n.t('reminders.todayBody')
    : i18n.t('reminders.upcomingBody', { date });
  return notifier.schedule(id, new Date(instant), title, body);
}

/** Replaces all scheduled notifications. One rejected reminder does not block the others. */
export function replaceReminders(
  notifier: Notifier,
  reminders: readonly Reminder[],
  format: Format,
): Promise<void> {
  return enqueueNotifierTask(async () => {
    await notifier.cancelAll();
    await Promise.allSettled(
      reminders.map((reminder) => scheduleReminder(notifier, reminder, format)),
    );
  });
}
