import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { daysOffStore } from '@/context/days-off-store';
import { useSaved } from '@/context/storage/saved-store';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import { daysBetween } from '@/rules/days';
import { nextStart } from '@/rules/work-status';

import { useMinuteFigures } from '../_hooks/useLiveFigures';

const LOOKS = {
  working: { tone: 'positive', icon: 'play-arrow' },
  break: { tone: 'warning', icon: 'local-cafe' },
  off: { tone: 'muted', icon: 'bedtime' },
} as const;

const NEXT_START_BY_DISTANCE = ['live.nextToday', 'live.nextTomorrow'] as const;

export function WorkState() {
  const { t } = useTranslation();
  const format = useFormat();
  const ledger = useLedger();
  const { holidays } = useSaved(daysOffStore);
  const { status, now, dayProgress } = useMinuteFigures();
  const next = status.kind === 'off' ? nextStart(ledger, now) : undefined;

  function describe(): string {
    if (status.kind === 'working')
      return t('live.left', { duration: format.duration(status.minutesLeft) });
    if (status.kind === 'break') return t('live.backAt', { time: format.time(status.until) });
    const holiday = status.reason === 'holiday' && holidays.find(({ date }) => date === now.day);
    return holiday
      ? holiday.name
      : t(`live.reason.${status.reason}`, { date: format.day(ledger.plan.trackingStart) });
  }

  return (
    <>
      <View style={styles.state}>
        <Pill label={t(`live.${status.kind}`)} {...LOOKS[status.kind]} />
        <Text variant="small" color="muted" centered>
          {describe()}
        </Text>
      </View>
      {next && (
        <Text variant="small" color="muted" centered>
          {t(NEXT_START_BY_DISTANCE[daysBetween(now.day, next.day)] ?? 'live.nextOn', {
            date: format.day(next.day, 'weekdayAndDate'),
            time: format.time(next.time),
          })}
        </Text>
      )}
      <ProgressBar label={t('live.dayProgress')} share={dayProgress} />
    </>
  );
}

const styles = StyleSheet.create({
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
});
