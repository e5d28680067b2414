import { useIsRestoreOpen } from '@/context/backup-status-store';

import { MilestoneCelebration } from './MilestoneCelebration';
import { RestoreSheet } from './RestoreSheet';

/** Overlays that outlive the screen below them. A restore replaces the welcome screen, for example. */
export function GlobalOverlays() {
  const isRestoreOpen = useIsRestoreOpen();
  return (
    <>
      <MilestoneCelebration />
      {isRestoreOpen && <RestoreSheet onClose={() => useIsRestoreOpen.setState(false, true)} />}
    </>
  );
}
