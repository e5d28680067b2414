import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StatisticsRow } from '@/components/StatisticsRow';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { useIsPremium, usePremiumGate } from '@/hooks/usePremium';

export function PremiumGroup() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  return (
    <Group title={t('premium.title')}>
      <ListRow
        icon="workspace-premium"
        tone="warning"
        title={t(isPremium ? 'premium.active' : 'premium.upgrade')}
        detail={t(isPremium ? 'premium.thanks' : 'premium.tagline')}
        onPress={() => navigate('upgrade')}
      />
      <StatisticsRow />
      <ListRow
        icon="picture-as-pdf"
        tone="warning"
        title={t('report.title')}
        detail={t('report.linkDetail')}
        onPress={() => requirePremium(() => navigate('report'))}
      />
    </Group>
  );
}
