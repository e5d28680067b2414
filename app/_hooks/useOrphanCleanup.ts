import { useEffect } from 'react';

import { deleteOrphanedData } from '@/context/orphan-cleanup';

const CLEANUP_DELAY_MS = 3000;

export function useOrphanCleanup(): void {
  useEffect(() => {
    const timer = setTimeout(deleteOrphanedData, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
