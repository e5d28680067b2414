import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlurToggle } from '@/components/BlurToggle';
import { CurrencyRow } from '@/components/pay/CurrencyRow';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { changeCurrency } from '@/context/profile-store';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';

import { PayRuleSheet } from './salary/_components/PayRuleSheet';
import { SalaryHistory } from './salary/_components/SalaryHistory';
import { TrackingStartSheet } from './salary/_components/TrackingStartSheet';

export function SalaryScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, payRule, trackingStart } = useLedger().plan;
  const [editing, setEditing] = useState<'payRule' | 'trackingStart'>();
  const close = () => setEditing(undefined);

  function describePayRule(): string {
    if (payRule.kind === 'fixedDay') return t('pay.onDay', { day: payRule.day });
    if (payRule.kind === 'twiceMonthly')
      return t('pay.onDays', {
        first: Math.min(...payRule.days),
        second: Math.max(...payRule.days),
      });
    return t(`pay.rule.${payRule.kind}`);
  }

  return (
    <Screen
      eyebrow={t('tabs.settings')}
      title={t('settings.salaryProfile')}
      actions={<BlurToggle />}
    >
      <SalaryHistory />
      <Group title={t('salary.terms')}>
        <CurrencyRow value={currency} note={t('salary.currencyNote')} onChange={changeCurrency} />
        <ListRow
          icon="event"
          title={t('pay.payday')}
          detail={describePayRule()}
          onPress={() => setEditing('payRule')}
        />
        <ListRow
          icon="flag"
          title={t('pay.trackingStart')}
          detail={format.day(trackingStart)}
          onPress={() => setEditing('trackingStart')}
        />
      </Group>
      {editing === 'payRule' && <PayRuleSheet payRule={payRule} onClose={close} />}
      {editing === 'trackingStart' && (
        <TrackingStartSheet trackingStart={trackingStart} onClose={close} />
      )}
    </Screen>
  );
}
