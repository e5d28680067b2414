import { useCallback, useEffect, useState } from 'react';

import type { Billing } from '@/api/billing';
import { grantPremium } from '@/context/premium-store';
import { useServices } from '@/context/ServicesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { ProblemError } from '@/rules/problem-error';

type PriceState = { status: 'loading' | 'unavailable' } | { status: 'available'; text: string };

/** `onUnlocked` runs after a successful purchase or restore. */
export function usePurchase(onUnlocked: () => void) {
  const { billing } = useServices();
  const { runAction, isRunning } = useAsyncAction();
  const [price, setPrice] = useState<PriceState>({ status: billing ? 'loading' : 'unavailable' });
  const [errorMessage, setErrorMessage] = useState<string>();

  const loadPrice = useCallback(() => {
    billing?.getPrice().then(
      (text) => setPrice({ status: 'available', text }),
      () => setPrice({ status: 'unavailable' }),
    );
  }, [billing]);
  useEffect(loadPrice, [loadPrice]);

  /** `requestEntitlement` resolves to the translation key of a problem, or undefined on success. */
  function unlockPremium(requestEntitlement: (store: Billing) => Promise<string | undefined>) {
    setErrorMessage(undefined);
    const acquireEntitlement = async () => {
      const problem = billing ? await requestEntitlement(billing) : 'premium.problems.unreachable';
      if (problem) throw new ProblemError(problem);
      await grantPremium();
      onUnlocked();
    };
    return runAction(acquireEntitlement, 'premium.problems.unreachable', setErrorMessage);
  }

  const buyPremium = () =>
    unlockPremium(async (store) => {
      const outcome = await store.buy();
      return outcome === 'purchased' ? undefined : `premium.problems.${outcome}`;
    });

  const restorePurchase = () =>
    unlockPremium(async (store) =>
      (await store.restore()) ? undefined : 'premium.problems.notFound',
    );

  return { price, errorMessage, isRunning, loadPrice, buyPremium, restorePurchase };
}
