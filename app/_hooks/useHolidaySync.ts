import { useEffect } from 'react';

import { daysOffStore } from '@/context/days-off-store';
import { syncPublicHolidays } from '@/context/public-holidays';
import { useSaved } from '@/context/storage/saved-store';
import { useLedgerIfAny } from '@/hooks/useLedger';
import { useToday } from '@/hooks/useToday';

export function useHolidaySync(): void {
  const trackingStart = useLedgerIfAny()?.plan.trackingStart;
  const subscription = useSaved(daysOffStore, (daysOff) => daysOff.subscription);
  const today = useToday();

  useEffect(() => {
    if (trackingStart && subscription) void syncPublicHolidays(trackingStart, today);
  }, [trackingStart, subscription, today]);
}
