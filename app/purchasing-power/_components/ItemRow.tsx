import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Private } from '@/components/Private';
import { PrivateProgress } from '@/components/PrivateProgress';
import { FittedText } from '@/components/ui/FittedText';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useIsHidden } from '@/hooks/useIsHidden';
import type { Fraction } from '@/rules/fraction';
import { getItemPrice, getPurchasingPower } from '@/rules/purchasing-power';
import { joinDetails } from '@/rules/text';
import type { PurchaseItem } from '@/types/purchase-item';

type ItemRowProps = {
  item: PurchaseItem;
  currency: string;
  earnedMinor: number;
  rate: Fraction;
  onPress: () => void;
};

export function ItemRow({ item, currency, earnedMinor, rate, onPress }: ItemRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isHidden = useIsHidden();
  const priceMinor = getItemPrice(item, currency);
  const { unitCount, progress, workSeconds } = getPurchasingPower(priceMinor, earnedMinor, rate);

  function describeWorkTime(): string | undefined {
    if (isHidden || workSeconds === undefined) return undefined;
    const duration =
      workSeconds < 60
        ? t('common.secondsShort', { seconds: workSeconds })
        : format.duration(Math.round(workSeconds / 60));
    return t('purchases.workTime', { duration });
  }

  return (
    <ListRow
      emoji={item.emoji}
      tone="pink"
      title={item.name}
      detail={
        <View style={styles.detail}>
          <Text variant="caption" color="muted">
            {joinDetails(format.money(priceMinor, currency), describeWorkTime())}
          </Text>
          <PrivateProgress label={t('purchases.progress')} share={progress} />
        </View>
      }
      trailing={
        <View style={styles.units}>
          <Private variant="caption" centered>
            <FittedText
              variant="title"
              color={unitCount > 0 ? 'positive' : 'muted'}
              testID="item-units"
            >
              {`${format.number(unitCount)}×`}
            </FittedText>
          </Private>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ detail: { gap: SPACE.sm }, units: { width: '24%' } });
