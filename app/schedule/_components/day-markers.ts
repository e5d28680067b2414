import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { DayKind } from '@/rules/work-year';

/** Each marker has its own icon, so that colour is never the only cue. */
export const DAY_MARKERS: Record<DayKind | 'adjusted', { icon: IconName; tone: Tone }> = {
  work: { icon: 'work-outline', tone: 'link' },
  off: { icon: 'remove', tone: 'muted' },
  holiday: { icon: 'star', tone: 'violet' },
  vacation: { icon: 'beach-access', tone: 'positive' },
  adjusted: { icon: 'edit', tone: 'warning' },
};
