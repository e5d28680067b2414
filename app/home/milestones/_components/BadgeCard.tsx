import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MilestoneBadge } from '@/components/MilestoneBadge';
import { Private } from '@/components/Private';
import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SHADOW, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { MILESTONE_UNITS } from '@/rules/milestones';
import type { MilestoneKey } from '@/types/milestone';
import type { Day } from '@/types/primitives';

type BadgeCardProps = { milestoneKey: MilestoneKey; currency: string; reachedDay: Day | undefined };

export function BadgeCard({ milestoneKey, currency, reachedDay }: BadgeCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card accessible style={styles.card} testID={`milestone-${milestoneKey}`}>
      <MilestoneBadge milestoneKey={milestoneKey} size={56} isLocked={!reachedDay} />
      <FittedText variant="title">
        {format.wholeMoney(MILESTONE_UNITS[milestoneKey], currency)}
      </FittedText>
      <Text variant="label" centered>
        {t(`milestones.names.${milestoneKey}`)}
      </Text>
      {reachedDay ? (
        // The dates of two thresholds are enough to derive the salary.
        <Private variant="caption" centered>
          <Text variant="caption" color="positive" centered>
            {format.day(reachedDay)}
          </Text>
        </Private>
      ) : (
        <View style={styles.locked}>
          <Icon name="lock-outline" size={14} color="muted" />
          <Text variant="caption" color="muted">
            {t('milestones.locked')}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: 130,
    minWidth: 0,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.lg,
    boxShadow: SHADOW.bar,
  },
  locked: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
});
