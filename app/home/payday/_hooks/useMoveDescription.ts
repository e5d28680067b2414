import { useTranslation } from 'react-i18next';

import { daysOffStore } from '@/context/days-off-store';
import { useSaved } from '@/context/storage/saved-store';
import { useFormat } from '@/hooks/useFormat';
import type { Payday } from '@/rules/payday';

/** Returns a function that explains why a payday moved, or returns undefined if it did not. */
export function useMoveDescription() {
  const { t } = useTranslation();
  const format = useFormat();
  const { holidays } = useSaved(daysOffStore);

  return function describeMove({ moved }: Payday): string | undefined {
    if (!moved) return undefined;
    return t(`payday.moved.${moved.reason}`, {
      date: format.day(moved.from, 'weekdayAndDate'),
      name: holidays.find(({ date }) => date === moved.from)?.name,
    });
  };
}
