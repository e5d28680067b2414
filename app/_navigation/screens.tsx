import type { ParseKeys } from 'i18next';
import type { FunctionComponent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { LoadedScreen } from '@/components/LoadedScreen';
import type { Loadable } from '@/context/storage/saved-store';

import { CrashScreen } from '../_components/CrashScreen';

/** A route's component. It waits for the stores that it needs, and survives a throw. */
export function screenOf(
  content: ReactElement,
  title: ParseKeys,
  stores: readonly Loadable[] = [],
): FunctionComponent {
  return function Route() {
    const { t } = useTranslation();
    return (
      <ErrorBoundary fallback={(retry) => <CrashScreen onRetry={retry} />}>
        <LoadedScreen stores={stores} title={t(title)}>
          {content}
        </LoadedScreen>
      </ErrorBoundary>
    );
  };
}
