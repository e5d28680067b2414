import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';

import { usePurchase } from '../_hooks/usePurchase';

type PurchaseControlsProps = { onUnlocked: () => void };

export function PurchaseControls({ onUnlocked }: PurchaseControlsProps) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { price, errorMessage, isRunning, loadPrice, buyPremium, restorePurchase } =
    usePurchase(onUnlocked);
  return (
    <>
      <Text variant="title" centered>
        {price.status === 'available'
          ? t('premium.price.available', { price: price.text })
          : t(`premium.price.${price.status}`)}
      </Text>
      {billing && price.status === 'unavailable' && (
        <Button variant="link" icon="refresh" label={t('common.tryAgain')} onPress={loadPrice} />
      )}
      {errorMessage !== undefined && <Banner tone="warning" message={errorMessage} />}
      <Button
        label={t('premium.buy')}
        disabled={price.status !== 'available'}
        busy={isRunning}
        onPress={buyPremium}
        testID="upgrade-buy"
      />
      <Button
        variant="link"
        label={t('premium.restore')}
        disabled={isRunning}
        onPress={restorePurchase}
      />
    </>
  );
}
