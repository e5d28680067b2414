import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Amount } from '@/components/Amount';
import { BlurToggle } from '@/components/BlurToggle';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard } from '@/components/ui/HeroCard';
import { layout } from '@/components/ui/layout';
import { Screen, useContentPadding } from '@/components/ui/Screen';
import { LIMITS } from '@/constants/limits';
import { showProblem } from '@/context/prompt-store';
import { purchaseItemsStore } from '@/context/purchase-items-store';
import { useSaved } from '@/context/storage/saved-store';
import { useMinuteClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import { liveFigures } from '@/rules/live';
import { shownDay } from '@/rules/work-status';
import type { PurchaseItem } from '@/types/purchase-item';

import { ItemRow } from './purchasing-power/_components/ItemRow';
import { ItemSheet } from './purchasing-power/_components/ItemSheet';

export function PurchasingPowerScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const padding = useContentPadding(true);
  const ledger = useLedger();
  const items = useSaved(purchaseItemsStore);
  const now = useMinuteClock(items);
  const [editor, setEditor] = useState<{ item?: PurchaseItem }>();
  const { currency, trackingStart } = ledger.plan;
  const { period, lastPayday } = liveFigures(ledger, now);
  const { rate } = ledger.day(shownDay(ledger, now));
  const periodStart = trackingStart > lastPayday ? trackingStart : lastPayday;

  function addItem() {
    if (items.length >= LIMITS.purchaseItems) showProblem('purchases.problems.tooMany');
    else setEditor({});
  }

  return (
    <Screen
      eyebrow={t('tabs.live')}
      title={t('purchases.title')}
      actions={<BlurToggle />}
      add={{ label: t('purchases.add'), onPress: addItem }}
      isFixed
    >
      <FlatList
        data={items}
        tabIndex={0}
        contentContainerStyle={[layout.stack, padding]}
        ListHeaderComponent={
          <HeroCard eyebrow={t('milestones.total', { date: format.day(periodStart, 'short') })}>
            <Amount
              minor={period}
              variant="hero"
              color="brand"
              centered
              testID="purchasing-earned"
            />
          </HeroCard>
        }
        ListEmptyComponent={
          <EmptyState
            icon="shopping-bag"
            tone="pink"
            title={t('purchases.emptyTitle')}
            message={t('purchases.emptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <ItemRow
            item={item}
            currency={currency}
            earnedMinor={period}
            rate={rate}
            onPress={() => setEditor({ item })}
          />
        )}
      />
      {editor && (
        <ItemSheet item={editor.item} currency={currency} onClose={() => setEditor(undefined)} />
      )}
    </Screen>
  );
}
