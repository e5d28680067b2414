import { useAutomaticBackup } from '../_hooks/useAutomaticBackup';
import { useHolidaySync } from '../_hooks/useHolidaySync';
import { useMilestoneSync } from '../_hooks/useMilestoneSync';
import { useOrphanCleanup } from '../_hooks/useOrphanCleanup';
import { useReminderSync } from '../_hooks/useReminderSync';
import { useWidgetSync } from '../_hooks/useWidgetSync';

/** Keeps derived state in sync with the stores on every screen. Mounts after the first render. */
export function BackgroundTasks() {
  useReminderSync();
  useHolidaySync();
  useMilestoneSync();
  useWidgetSync();
  useOrphanCleanup();
  useAutomaticBackup();
  return null;
}
