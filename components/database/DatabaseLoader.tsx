import type { ReactNode } from 'react';

import { databasesStore, getEntriesStore } from '@/context/database-stores';
import { useSaved } from '@/context/storage/saved-store';
import { getOwnValue } from '@/rules/lists';
import type { Database } from '@/types/database';

import { LoadedScreen } from '../LoadedScreen';
import { NotFoundScreen } from '../NotFoundScreen';

type DatabaseLoaderProps = { databaseId: string; children: (database: Database) => ReactNode };

/** Renders a screen for `databaseId` once its entries have loaded. Requires `databasesStore`. */
export function DatabaseLoader({ databaseId, children }: DatabaseLoaderProps) {
  const database = useSaved(databasesStore, (databases) => getOwnValue(databases, databaseId));
  if (!database) return <NotFoundScreen />;
  return (
    <LoadedScreen stores={[getEntriesStore(databaseId)]} title={database.name}>
      {children(database)}
    </LoadedScreen>
  );
}
