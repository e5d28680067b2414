import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AdBanner } from '@/components/AdBanner';
import { BlurToggle } from '@/components/BlurToggle';
import { StatisticsRow } from '@/components/StatisticsRow';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import { useToday } from '@/hooks/useToday';

import { TodayCard } from './live/_components/TodayCard';
import { YearCard } from './live/_components/YearCard';
import { useEarningTick } from './live/_hooks/useEarningTick';
import { FiguresContext, useFiguresStore } from './live/_hooks/useLiveFigures';

export function LiveScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const today = useToday();
  const ledger = useLedger();
  const figures = useFiguresStore(ledger);
  useEarningTick(figures, ledger.plan.currency);

  return (
    <Screen
      eyebrow={t('tabs.live')}
      title={format.day(today, 'weekdayAndMonth')}
      actions={<BlurToggle />}
    >
      <FiguresContext value={figures}>
        <TodayCard />
        <YearCard />
      </FiguresContext>
      <ListRow
        icon="shopping-bag"
        tone="pink"
        title={t('purchases.title')}
        detail={t('purchases.linkDetail')}
        onPress={() => navigate('purchasingPower')}
      />
      <StatisticsRow />
      <AdBanner />
    </Screen>
  );
}
