import { useIsHidden } from '@/hooks/useIsHidden';

import { ProgressBar, type ProgressBarProps } from './ui/ProgressBar';

/** A bar that gives pay away, and so is empty under blur. */
export function PrivateProgress({ label, share }: ProgressBarProps) {
  return <ProgressBar label={label} share={useIsHidden() ? undefined : share} />;
}
