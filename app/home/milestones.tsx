import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlurToggle } from '@/components/BlurToggle';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACE } from '@/constants/theme';
import { milestonesStore } from '@/context/milestones-store';
import { useSaved } from '@/context/storage/saved-store';
import { useMinuteClock } from '@/hooks/useClock';
import { useLedger } from '@/hooks/useLedger';
import { toInstant } from '@/rules/clock';
import { getMilestoneStatus } from '@/rules/milestones';
import { MILESTONE_KEYS } from '@/types/milestone';

import { BadgeCard } from './milestones/_components/BadgeCard';
import { TotalCard } from './milestones/_components/TotalCard';

export function MilestonesScreen() {
  const { t } = useTranslation();
  const ledger = useLedger();
  const stored = useSaved(milestonesStore);
  // A milestone stored in mid-minute must not be dated after the clock reading.
  const now = useMinuteClock(stored);
  const status = getMilestoneStatus(ledger, stored, toInstant(now));
  const reachedCount = Object.keys(status.reached).length;

  return (
    <Screen eyebrow={t('common.appName')} title={t('tabs.milestones')} actions={<BlurToggle />}>
      <TotalCard status={status} />
      <SectionTitle>
        {t('milestones.collected', { reached: reachedCount, total: MILESTONE_KEYS.length })}
      </SectionTitle>
      <View style={styles.grid}>
        {MILESTONE_KEYS.map((key) => (
          <BadgeCard
            key={key}
            milestoneKey={key}
            currency={ledger.plan.currency}
            reachedDay={status.reached[key]?.day}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
