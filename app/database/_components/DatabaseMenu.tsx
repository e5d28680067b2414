import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDatabaseDeletion } from '@/components/database/confirm-database-deletion';
import { DatabaseSheet } from '@/components/database/DatabaseSheet';
import { IconButton } from '@/components/ui/IconButton';
import { createDeleteItem } from '@/components/ui/menu-items';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { deleteDatabase } from '@/context/database-actions';
import type { Database, Entry } from '@/types/database';

type DatabaseMenuProps = { database: Database; visibleEntries: readonly Entry[] };

export function DatabaseMenu({ database }: DatabaseMenuProps) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename'>();
  const closeSheet = () => setOpenSheet(undefined);

  async function confirmAndDelete() {
    if (!(await confirmDatabaseDeletion(database))) return;
    goBack();
    await deleteDatabase(database.id);
  }

  const items: MenuItem[] = [
    { icon: 'edit', title: t('databases.rename'), onPress: () => setOpenSheet('rename') },
    createDeleteItem(confirmAndDelete),
  ];

  return (
    <>
      <IconButton icon="more-vert" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet title={database.name} items={items} onClose={closeSheet} />
      )}
      {openSheet === 'rename' && <DatabaseSheet database={database} onClose={closeSheet} />}
    </>
  );
}
