import { useEffect } from 'react';
import { useShallow } from 'zustand/shallow';

import { PAY_STORES } from '@/context/ledger';
import { useLifecycle } from '@/context/lifecycle-store';
import { requestNavigation } from '@/context/navigation-store';
import {
  refreshPermission,
  replaceReminders,
  requestPermission,
  useNotificationPermission,
} from '@/context/reminder-store';
import { useServices } from '@/context/ServicesContext';
import { settingsStore } from '@/context/settings-store';
import { useSaved } from '@/context/storage/saved-store';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerIfAny } from '@/hooks/useLedger';
import { useLoadStatus } from '@/hooks/useLoadStatus';
import { buildReminders, REMINDER_TYPES, type ReminderSettings } from '@/rules/reminders';
import type { Settings } from '@/types/settings';

function selectReminderSettings({
  notify5,
  notify3,
  notify0,
  notifyTime,
}: Settings): ReminderSettings {
  return { notify5, notify3, notify0, notifyTime };
}

/** Reschedules the reminders on foreground and whenever their dates, time or language change. */
export function useReminderSync(): void {
  const { notifier } = useServices();
  const format = useFormat();
  const plan = useLedgerIfAny()?.plan;
  const { isActive, today } = useLifecycle();
  const permission = useNotificationPermission();
  const settings = useSaved(settingsStore, useShallow(selectReminderSettings));
  // While any input is unreadable, the reminders that are already scheduled remain valid.
  const isLoaded = useLoadStatus([...PAY_STORES, settingsStore]) === 'ready';
  const isEnabled = REMINDER_TYPES.some(({ setting }) => settings[setting]);

  useEffect(() => notifier?.onTap(() => requestNavigation('/payday')), [notifier]);

  useEffect(() => {
    if (notifier && isActive) void refreshPermission(notifier);
  }, [notifier, isActive]);

  useEffect(() => {
    // A restore can enable reminders on a device that has never been asked.
    if (notifier && isEnabled && permission === 'undetermined') void requestPermission(notifier);
  }, [notifier, isEnabled, permission]);

  useEffect(() => {
    if (!notifier || !isActive || !isLoaded || permission !== 'granted') return;
    void replaceReminders(notifier, plan ? buildReminders(plan, settings, Date.now()) : [], format);
  }, [notifier, isActive, isLoaded, permission, plan, settings, format, today]);
}
