import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useIsPremium } from '@/hooks/usePremium';

import { ErrorBoundary } from './ErrorBoundary';

type AdBannerProps = { style?: StyleProp<ViewStyle> };

/** Collapses for premium users, without an `AdSlot`, and when the banner fails or throws. */
export function AdBanner({ style }: AdBannerProps) {
  const { adSlot } = useServices();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const handleFailure = useCallback(() => setHasFailed(true), []);
  if (!adSlot || isPremium !== false || hasFailed || !isFocused) return null;
  return (
    <ErrorBoundary fallback={() => null}>
      <View style={style} testID="ad-slot">
        <adSlot.Banner onFailure={handleFailure} />
      </View>
    </ErrorBoundary>
  );
}
