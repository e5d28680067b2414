import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Services } from '@/api/services';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Prompts } from '@/components/ui/Prompts';
import { profileStore } from '@/context/profile-store';
import { ServicesContext } from '@/context/ServicesContext';
import { useHasElapsed } from '@/hooks/useHasElapsed';

import { CrashScreen } from './_components/CrashScreen';
import { ThemeProvider } from './_components/ThemeProvider';
import { useLaunch } from './_hooks/useLaunch';
import { useLifecycleWatch } from './_hooks/useLifecycleWatch';
import { StackLayout } from './_navigation/_layout';
import { LazyComponent } from './_navigation/LazyComponent';

type RootLayoutProps = {
  services: Services;
  /** Whatever the entry point draws over the app. */
  children?: ReactNode;
};

// Evaluating the lazy module blocks the JavaScript thread, so it waits for the first frames.
export const BACKGROUND_TASKS_DELAY_MS = 250;

export function RootLayout({ services, children }: RootLayoutProps) {
  const hasLaunched = useLaunch();
  // A profile that cannot be read is not a new user's, and onboarding must not replace it.
  const isNewUser = useStore(profileStore, ({ status, data }) => status === 'ready' && !data);
  const isStartupOver = useHasElapsed(hasLaunched, BACKGROUND_TASKS_DELAY_MS);
  useLifecycleWatch();

  if (!hasLaunched) return null;
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <ThemeProvider>
            <ErrorBoundary fallback={(retry) => <CrashScreen onRetry={retry} />}>
              {isNewUser ? <LazyComponent name="OnboardingLayout" /> : <StackLayout />}
            </ErrorBoundary>
            <ErrorBoundary fallback={() => null}>
              {isStartupOver && <LazyComponent name="BackgroundTasks" />}
            </ErrorBoundary>
            <ErrorBoundary fallback={() => null}>
              {isStartupOver && <LazyComponent name="GlobalOverlays" />}
            </ErrorBoundary>
            <Prompts />
            {children}
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
