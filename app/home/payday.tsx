import { useTranslation } from 'react-i18next';

import { BlurToggle } from '@/components/BlurToggle';
import { Loaded } from '@/components/Loaded';
import { ReminderGroup } from '@/components/ReminderGroup';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { settingsStore } from '@/context/settings-store';
import { useMinuteClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import { daysBetween } from '@/rules/days';
import { type Payday, paydaysAfter } from '@/rules/payday';
import { getPaydayCountdown } from '@/rules/payday-countdown';
import { joinDetails } from '@/rules/text';

import { CountdownCard } from './payday/_components/CountdownCard';
import { useMoveDescription } from './payday/_hooks/useMoveDescription';

const UPCOMING_COUNT = 3;

export function PaydayScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { plan } = useLedger();
  const now = useMinuteClock();
  const describeMove = useMoveDescription();
  const countdown = getPaydayCountdown(plan, now);

  function describePayday(payday: Payday): string {
    const distance = t('payday.inDays', { count: daysBetween(now.day, payday.day) });
    return joinDetails(distance, describeMove(payday));
  }

  return (
    <Screen eyebrow={t('common.appName')} title={t('tabs.payday')} actions={<BlurToggle />}>
      <CountdownCard countdown={countdown} />
      <Loaded stores={[settingsStore]}>
        <ReminderGroup />
      </Loaded>
      <Group title={t('payday.upcoming')}>
        {paydaysAfter(plan, countdown.next.day, UPCOMING_COUNT).map((payday) => (
          <ListRow
            key={payday.day}
            icon="event"
            title={format.day(payday.day, 'weekdayAndMonth')}
            detail={describePayday(payday)}
          />
        ))}
      </Group>
    </Screen>
  );
}
