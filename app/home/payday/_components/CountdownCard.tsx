import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/Amount';
import { Confetti } from '@/components/Confetti';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useLedger } from '@/hooks/useLedger';
import { addDays } from '@/rules/days';
import { round } from '@/rules/fraction';
import { getRegularPayment, type PaydayCountdown } from '@/rules/payday-countdown';

import { useMoveDescription } from '../_hooks/useMoveDescription';
import { ProgressRing } from './ProgressRing';

type CountdownCardProps = { countdown: PaydayCountdown };

// The ring has a fixed diameter, which bounds the text inside it.
const MAX_FONT_SCALE = 1.3;

export function CountdownCard({ countdown }: CountdownCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const ledger = useLedger();
  const isOnScreen = useIsOnScreen();
  const describeMove = useMoveDescription();
  const { last, next, isPayday, days, hours, minutes, progress } = countdown;
  const regularPayment = getRegularPayment(ledger.plan, isPayday ? last.day : next.day);
  const periodForecast = round(ledger.forecast(last.day, addDays(next.day, -1)));

  return (
    <HeroCard eyebrow={t(isPayday ? 'common.today' : 'payday.countdown')}>
      <ProgressRing label={t('payday.progress')} progress={isPayday ? 1 : progress}>
        {isPayday ? (
          <>
            <Icon name="celebration" size={56} color="gold" />
            <Text variant="heading" centered>
              {t('payday.today')}
            </Text>
            {isOnScreen && <Confetti />}
          </>
        ) : (
          <View accessible testID="payday-countdown">
            <Text variant="hero" color="brand" centered>
              {days}
            </Text>
            <Text variant="eyebrow" color="muted" centered maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('payday.dayUnit', { count: days })}
            </Text>
            <Text
              variant="title"
              centered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.time}
            >
              {t('common.hoursShort', { hours })} {t('common.minutesShort', { minutes })}
            </Text>
          </View>
        )}
      </ProgressRing>
      <View>
        {isPayday && (
          <Text variant="caption" color="muted" centered>
            {t('payday.next')}
          </Text>
        )}
        <Text variant="strong" centered testID="payday-date">
          {format.day(next.day, 'full')}
        </Text>
        {next.moved && (
          <Text variant="small" color="muted" centered>
            {describeMove(next)}
          </Text>
        )}
      </View>
      <SplitRow
        figures={[
          {
            label: t('payday.expectedPay'),
            value: (
              <Amount minor={regularPayment} color="positive" centered testID="payday-expected" />
            ),
          },
          {
            label: t('payday.periodForecast'),
            value: <Amount minor={periodForecast} centered testID="payday-forecast" />,
          },
        ]}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ time: { marginTop: SPACE.sm, fontVariant: ['tabular-nums'] } });
