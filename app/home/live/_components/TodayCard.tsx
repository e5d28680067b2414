import { useTranslation } from 'react-i18next';

import { Private } from '@/components/Private';
import { HeroCard } from '@/components/ui/HeroCard';
import { SplitRow } from '@/components/ui/SplitRow';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import { startOfYear } from '@/rules/days';

import { useFigure } from '../_hooks/useLiveFigures';
import { LiveAmount } from './LiveAmount';
import { RollingAmount } from './RollingAmount';
import { WorkState } from './WorkState';

export function TodayCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, trackingStart } = useLedger().plan;
  const isLastNight = useFigure((figures) => figures.isLastNight);
  const isPeriodCut = useFigure((figures) => trackingStart > figures.lastPayday);
  const isYearCut = useFigure((figures) => trackingStart > startOfYear(figures.now.day));
  const since = (key: 'live.periodSince' | 'live.yearSince') =>
    t(key, { date: format.day(trackingStart, 'short') });

  return (
    <HeroCard eyebrow={t(isLastNight ? 'live.lastNight' : 'live.earnedToday')}>
      <Private variant="hero" color="brand" centered testID="live-today">
        <RollingAmount currency={currency} />
      </Private>
      <WorkState />
      <SplitRow
        figures={[
          {
            label: isPeriodCut ? since('live.periodSince') : t('live.period'),
            value: <LiveAmount figure="period" color="positive" centered />,
          },
          {
            label: isYearCut ? since('live.yearSince') : t('live.year'),
            value: <LiveAmount figure="year" centered />,
          },
        ]}
      />
    </HeroCard>
  );
}
