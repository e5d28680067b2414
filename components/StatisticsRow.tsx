import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from './ui/ListRow';

export function StatisticsRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="bar-chart"
      tone="warning"
      title={t('statistics.title')}
      detail={t('statistics.linkDetail')}
      onPress={() => navigate('statistics')}
    />
  );
}
