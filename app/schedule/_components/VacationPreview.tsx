import { useTranslation } from 'react-i18next';

import { Amount } from '@/components/Amount';
import { Banner } from '@/components/ui/Banner';
import { SplitRow } from '@/components/ui/SplitRow';
import { daysOffStore } from '@/context/days-off-store';
import { useSaved } from '@/context/storage/saved-store';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import { listDays } from '@/rules/days';
import { countWorkdays } from '@/rules/days-off';
import { createLedger } from '@/rules/ledger';
import { upsert } from '@/rules/lists';
import { getHourlyMinor } from '@/rules/salary';
import type { Vacation } from '@/types/calendar';

type VacationPreviewProps = { vacation: Vacation };

/** Shows the workdays that an unsaved `vacation` uses and the hourly rate after saving it. */
export function VacationPreview({ vacation }: VacationPreviewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { plan } = useLedger();
  const { vacations } = useSaved(daysOffStore);
  const { rate } = createLedger({ ...plan, vacations: upsert(vacations, vacation) }).day(
    vacation.start,
  );
  return (
    <>
      <SplitRow
        figures={[
          {
            label: t('pay.workdays'),
            value: format.number(countWorkdays(plan, listDays(vacation.start, vacation.end))),
          },
          {
            label: t('schedule.newRate'),
            value: (
              <Amount
                minor={getHourlyMinor(rate)}
                color="positive"
                centered
                testID="vacation-rate"
              />
            ),
          },
        ]}
      />
      <Banner message={t('schedule.rateHint')} />
    </>
  );
}
