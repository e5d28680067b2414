import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BlurToggle } from '@/components/BlurToggle';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsPremium } from '@/hooks/usePremium';

import { YearStatistics } from './statistics/_components/YearStatistics';

export function StatisticsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isPremium = useIsPremium();
  return (
    <Screen
      eyebrow={t('premium.title')}
      title={t('statistics.title')}
      actions={isPremium && <BlurToggle />}
    >
      {isPremium && <YearStatistics />}
      {isPremium === false && (
        <EmptyState
          icon="lock"
          tone="warning"
          title={t('statistics.lockedTitle')}
          message={t('premium.features.statisticsDetail')}
        >
          <Button
            icon="workspace-premium"
            label={t('premium.upgrade')}
            onPress={() => navigate('upgrade')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
