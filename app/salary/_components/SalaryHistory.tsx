import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount } from '@/components/Amount';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListRow } from '@/components/ui/ListRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import { useToday } from '@/hooks/useToday';
import { inForceOn } from '@/rules/history';
import type { Salary } from '@/types/profile';

import { SalarySheet } from './SalarySheet';

export function SalaryHistory() {
  const { t } = useTranslation();
  const format = useFormat();
  const { salaries } = useLedger().plan;
  const current = inForceOn(salaries, useToday());
  const [isAsking, setIsAsking] = useState(false);
  const [edit, setEdit] = useState<{ corrected?: Salary }>();

  const describePeriod = ({ period, paymentsPerYear = 12 }: Salary) =>
    t(period === 'year' ? 'salary.aYear' : 'salary.aMonth', { payments: paymentsPerYear });

  return (
    <>
      <HeroCard eyebrow={t('pay.grossSalary')}>
        <Amount minor={current.amountMinor} variant="display" color="brand" centered />
        <Text variant="small" color="muted" centered>
          {describePeriod(current)}
        </Text>
        <Button label={t('salary.change')} icon="edit" onPress={() => setIsAsking(true)} />
      </HeroCard>
      {salaries.length > 1 && (
        <Group title={t('salary.history')}>
          {salaries.toReversed().map((salary) => (
            <ListRow
              key={salary.from}
              icon={salary === current ? 'check' : 'history'}
              tone={salary === current ? 'positive' : 'muted'}
              title={
                salary === salaries[0]
                  ? t('salary.fromStart')
                  : t('salary.fromDate', { date: format.day(salary.from, 'medium') })
              }
              detail={
                <>
                  <Amount minor={salary.amountMinor} variant="label" />
                  <Text variant="caption" color="muted">
                    {describePeriod(salary)}
                  </Text>
                </>
              }
              onPress={() => setEdit({ corrected: salary })}
            />
          ))}
        </Group>
      )}
      {isAsking && (
        <MenuSheet
          title={t('salary.kind')}
          items={[
            {
              icon: 'trending-up',
              tone: 'positive',
              title: t('salary.raise'),
              detail: t('salary.raiseHint'),
              onPress: () => setEdit({}),
            },
            {
              icon: 'edit',
              title: t('salary.correction'),
              detail: t('salary.correctionHint'),
              onPress: () => setEdit({ corrected: current }),
            },
          ]}
          onClose={() => setIsAsking(false)}
        />
      )}
      {edit && <SalarySheet corrected={edit.corrected} onClose={() => setEdit(undefined)} />}
    </>
  );
}
