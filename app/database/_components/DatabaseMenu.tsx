import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDatabaseDeletion } from '@/components/database/confirm-database-deletion';
import { DatabaseSheet } from '@/components/database/DatabaseSheet';
import { IconButton } from '@/components/ui/IconButton';
import { createDeleteItem } from '@/components/ui/menu-items';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { exportCsv } from '@/context/csv-actions';
import { deleteDatabase } from '@/context/database-actions';
import { exportDatabasePdf } from '@/context/pdf-actions';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePremiumGate } from '@/hooks/usePremium';
import type { Database, Entry } from '@/types/database';

type DatabaseMenuProps = { database: Database; visibleEntries: readonly Entry[] };

export function DatabaseMenu({ database, visibleEntries }: DatabaseMenuProps) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename'>();
  const { runAction, isRunning } = useAsyncAction();
  const requirePremium = usePremiumGate();
  const closeSheet = () => setOpenSheet(undefined);

  async function handleDelete() {
    if (!(await confirmDatabaseDeletion(database))) return;
    goBack();
    await deleteDatabase(database.id);
  }

  const items: MenuItem[] = [
    { icon: 'edit', title: t('databases.rename'), onPress: () => setOpenSheet('rename') },
    {
      icon: 'ios-share',
      title: t('csv.export'),
      detail: t('csv.exportDetail'),
      onPress: () => runAction(() => exportCsv(database), 'problems.exportFailed'),
    },
    {
      icon: 'picture-as-pdf',
      title: t('report.export'),
      detail: t('report.databaseDetail'),
      onPress: () =>
        requirePremium(() =>
          runAction(() => exportDatabasePdf(database, visibleEntries), 'problems.exportFailed'),
        ),
    },
    createDeleteItem(handleDelete),
  ];

  return (
    <>
      <IconButton
        icon="more-vert"
        label={t('common.more')}
        disabled={isRunning}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet title={database.name} items={items} onClose={closeSheet} />
      )}
      {openSheet === 'rename' && <DatabaseSheet database={database} onClose={closeSheet} />}
    </>
  );
}
