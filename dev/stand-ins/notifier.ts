import { create } from 'zustand';

import type { Notifier } from '@/api/notifier';
import { upsert } from '@/rules/lists';

import { useDevSettings } from '../dev-settings';

export type LocalNotification = { id: string; date: Date; title: string; body: string };

type NotifierState = { scheduled: LocalNotification[]; delivered?: LocalNotification };

// Polling also detects a change of the device clock, which a timeout would miss.
const POLL_INTERVAL_MS = 5000;

export const useNotifierState = create<NotifierState>(() => ({ scheduled: [] }));

const tapListeners = new Set<(id: string) => void>();
let pollTimer: ReturnType<typeof setInterval> | undefined;

function deliverDueNotifications(): void {
  const { scheduled } = useNotifierState.getState();
  const dueCount = scheduled.filter(({ date }) => date.getTime() <= Date.now()).length;
  if (dueCount > 0)
    useNotifierState.setState({
      scheduled: scheduled.slice(dueCount),
      delivered: scheduled[dueCount - 1],
    });
}

export function dismissNotification(): void {
  useNotifierState.setState({ delivered: undefined });
}

export function tapNotification(id: string): void {
  dismissNotification();
  tapListeners.forEach((listener) => listener(id));
}

export const memoryNotifier: Notifier = {
  async schedule(id, date, title, body) {
    const scheduled = upsert(useNotifierState.getState().scheduled, { id, date, title, body });
    useNotifierState.setState({
      scheduled: scheduled.sort((a, b) => a.date.getTime() - b.date.getTime()),
    });
    pollTimer ??= setInterval(deliverDueNotifications, POLL_INTERVAL_MS);
  },
  async cancelAll() {
    deliverDueNotifications();
    clearInterval(pollTimer);
    pollTimer = undefined;
    useNotifierState.setState({ scheduled: [] });
  },
  permission: async () => useDevSettings.getState().permission,
  async requestPermission() {
    const { permission, permissionResponse } = useDevSettings.getState();
    if (permission === 'undetermined') useDevSettings.setState({ permission: permissionResponse });
    return useDevSettings.getState().permission;
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
