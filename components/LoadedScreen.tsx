import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Loadable } from '@/context/storage/saved-store';
import { useLoadStatus } from '@/hooks/useLoadStatus';

import { Screen } from './ui/Screen';
import { UnreadableData } from './UnreadableData';

type LoadedScreenProps = { stores: readonly Loadable[]; title: string; children: ReactNode };

/** Shows a whole screen once its stores have loaded, or why they have not. */
export function LoadedScreen({ stores, title, children }: LoadedScreenProps) {
  const { t } = useTranslation();
  const status = useLoadStatus(stores);
  if (status === 'ready') return children;
  return (
    <Screen eyebrow={t('common.appName')} title={title} isFixed={status === 'loading'}>
      {status !== 'loading' && <UnreadableData stores={stores} problem={status} />}
    </Screen>
  );
}
