import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { MilestoneKey } from '@/types/milestone';

import { Icon, type IconName } from './ui/Icon';
import { LogoTile } from './ui/LogoTile';

type MilestoneBadgeProps = { milestoneKey: MilestoneKey; size: number; isLocked?: boolean };

const BADGES: Record<MilestoneKey, { icon: IconName; color: ColorName }> = {
  m1: { icon: 'water-drop', color: 'button' },
  m2: { icon: 'waves', color: 'teal' },
  m3: { icon: 'surfing', color: 'positive' },
  m4: { icon: 'sailing', color: 'violet' },
  m5: { icon: 'anchor', color: 'pink' },
  m6: { icon: 'explore', color: 'warning' },
  m7: { icon: 'diamond', color: 'gold' },
};

export function MilestoneBadge({ milestoneKey, size, isLocked }: MilestoneBadgeProps) {
  const colors = useTheme();
  const { icon, color } = BADGES[milestoneKey];
  return (
    // The key replays the entrance animation on unlock.
    <LogoTile key={String(isLocked)} size={size} color={colors[isLocked ? 'mutedTint' : color]}>
      <Icon name={icon} size={size * 0.55} color={isLocked ? 'fieldBorder' : 'onButton'} />
    </LogoTile>
  );
}
