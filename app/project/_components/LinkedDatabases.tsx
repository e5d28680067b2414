import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatabaseRow } from '@/components/database/DatabaseRow';
import { Group } from '@/components/ui/Group';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { databasesStore, selectDatabaseList } from '@/context/database-stores';
import { toggleDatabaseLink } from '@/context/projects-store';
import { useSaved } from '@/context/storage/saved-store';
import type { Database } from '@/types/database';
import type { Project } from '@/types/project';

type LinkedDatabasesProps = { project: Project };

export function LinkedDatabases({ project }: LinkedDatabasesProps) {
  const { t } = useTranslation();
  const databases = useSaved(databasesStore, selectDatabaseList);
  const [isPicking, setIsPicking] = useState(false);
  const isLinked = ({ id }: Database) => project.linkedDatabaseIds.includes(id);
  const linkable = databases.filter((database) => !isLinked(database));

  return (
    <Group title={t('projects.linkedDatabases')}>
      {databases.filter(isLinked).map((database) => (
        <DatabaseRow
          key={database.id}
          database={database}
          accessory={
            <IconButton
              icon="link-off"
              color="muted"
              label={t('projects.unlink', { name: database.name })}
              onPress={() => toggleDatabaseLink(project.id, database.id)}
            />
          }
        />
      ))}
      {linkable.length > 0 && (
        <ListRow
          icon="add-link"
          title={t('projects.link')}
          titleColor="link"
          trailing={null}
          onPress={() => setIsPicking(true)}
        />
      )}
      {databases.length === 0 && (
        <ListRow
          icon="add-link"
          tone="muted"
          title={t('projects.noDatabasesTitle')}
          detail={t('projects.noDatabasesDetail')}
        />
      )}
      {isPicking && (
        <MenuSheet
          title={t('projects.link')}
          items={linkable.map(({ id, icon, name }) => ({
            emoji: icon,
            title: name,
            onPress: () => toggleDatabaseLink(project.id, id),
          }))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Group>
  );
}
