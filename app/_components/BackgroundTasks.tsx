import { useHolidaySync } from '../_hooks/useHolidaySync';
import { useMilestoneSync } from '../_hooks/useMilestoneSync';
import { useOrphanCleanup } from '../_hooks/useOrphanCleanup';
import { useReminderSync } from '../_hooks/useReminderSync';
import { MilestoneCelebration } from './MilestoneCelebration';

/** Keeps derived state in sync with the stores on every screen. Mounts after the first render. */
export function BackgroundTasks() {
  useReminderSync();
  useHolidaySync();
  useMilestoneSync();
  useOrphanCleanup();
  return <MilestoneCelebration />;
}
