import { useMemo } from 'react';
import { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';

import { DURATION } from '@/constants/theme';

// Reanimated's CSS animations cost far less than its JavaScript ones, but ignore reduced motion.

/** A style that eases changes to one property. */
export function useTransition<Property extends 'transform' | 'opacity'>(
  property: Property,
  duration: number = DURATION.enter,
) {
  const isReduced = useReducedMotion();
  return useMemo(
    () =>
      isReduced
        ? undefined
        : ({
            transitionProperty: property,
            transitionDuration: duration,
            transitionTimingFunction: 'ease-out',
          } as const),
    [isReduced, property, duration],
  );
}

/** A style that plays keyframes once, on mounting. */
export function useEntrance(keyframes: CSSAnimationKeyframes, duration: number = DURATION.enter) {
  const isReduced = useReducedMotion();
  return useMemo(
    () =>
      isReduced
        ? undefined
        : ({
            animationName: keyframes,
            animationDuration: duration,
            animationTimingFunction: 'ease-out',
          } as const),
    [isReduced, keyframes, duration],
  );
}

export const FADE_IN: CSSAnimationKeyframes = { from: { opacity: 0 } };
export const RISE_IN: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateY: 24 }] },
};
export const SLIDE_UP: CSSAnimationKeyframes = { from: { transform: [{ translateY: 400 }] } };
