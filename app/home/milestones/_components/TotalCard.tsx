import { useTranslation } from 'react-i18next';

import { Amount } from '@/components/Amount';
import { LabeledProgress } from '@/components/LabeledProgress';
import { Private } from '@/components/Private';
import { FittedText } from '@/components/ui/FittedText';
import { HeroCard } from '@/components/ui/HeroCard';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import type { MilestoneStatus, NextMilestone } from '@/rules/milestones';

type TotalCardProps = { status: MilestoneStatus };

export function TotalCard({ status: { totalMinor, next } }: TotalCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { trackingStart } = useLedger().plan;
  return (
    <HeroCard eyebrow={t('milestones.total', { date: format.day(trackingStart, 'medium') })}>
      <Amount minor={totalMinor} variant="hero" color="brand" centered testID="milestones-total" />
      {next ? (
        <NextMilestoneProgress next={next} />
      ) : (
        <Text variant="strong" color="positive" centered>
          {t('milestones.allReached')}
        </Text>
      )}
    </HeroCard>
  );
}

function NextMilestoneProgress({ next }: { next: NextMilestone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const expectedDate = next.crossing
    ? format.day(next.crossing.day, 'medium')
    : t('milestones.afterYear', { year: LIMITS.lastYear });
  return (
    <>
      <LabeledProgress
        label={t('milestones.next', { name: t(`milestones.names.${next.key}`) })}
        progress={next.progress}
      />
      <SplitRow
        figures={[
          {
            label: t('milestones.remaining'),
            value: <Amount minor={next.remainingMinor} centered />,
          },
          {
            label: t('milestones.expected'),
            value: (
              <Private variant="title" centered>
                <FittedText variant="title">{expectedDate}</FittedText>
              </Private>
            ),
          },
        ]}
      />
    </>
  );
}
