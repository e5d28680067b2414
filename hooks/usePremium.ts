import { useNavigation } from '@react-navigation/native';

import { premiumStore } from '@/context/premium-store';
import { useSaved } from '@/context/storage/saved-store';

import { useLoadStatus } from './useLoadStatus';

/** Undefined while the entitlement is loading, so that neither an ad nor a lock flashes. */
export function useIsPremium(): boolean | undefined {
  const isLoading = useLoadStatus([premiumStore]) === 'loading';
  const isPremium = useSaved(premiumStore);
  return isLoading ? undefined : isPremium;
}

/** Returns a function that runs `action` with premium, or opens Upgrade and runs it after a purchase. */
export function usePremiumGate() {
  const navigation = useNavigation();
  const isPremium = useIsPremium();

  return function requirePremium(action: () => void): void {
    if (isPremium) return action();
    navigation.navigate('upgrade');
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (premiumStore.getState().data) action();
    });
  };
}
