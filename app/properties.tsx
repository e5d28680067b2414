import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatabaseLoader } from '@/components/database/DatabaseLoader';
import { PROPERTY_ICONS } from '@/components/database/property-types';
import { type RowMenu, SortableList } from '@/components/ui/drag/SortableList';
import { SortHandle } from '@/components/ui/drag/SortHandle';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { createDeleteItem, createEditItem } from '@/components/ui/menu-items';
import { Screen, useContentPadding } from '@/components/ui/Screen';
import { LIMITS } from '@/constants/limits';
import { confirmDeletion, showProblem } from '@/context/prompt-store';
import { deleteProperty, moveProperty } from '@/context/property-actions';
import { listIds } from '@/rules/lists';
import { joinDetails, truncateText } from '@/rules/text';
import type { Database, Property } from '@/types/database';

import type { StackRoutes } from './_navigation/routes';
import { PropertySheet } from './properties/_components/PropertySheet';

export function PropertiesScreen() {
  const { databaseId } = useRoute<RouteProp<StackRoutes, 'properties'>>().params;
  return (
    <DatabaseLoader databaseId={databaseId}>
      {(database) => <PropertyList database={database} />}
    </DatabaseLoader>
  );
}

function PropertyList({ database }: { database: Database }) {
  const { t } = useTranslation();
  const padding = useContentPadding(true);
  const [editor, setEditor] = useState<{ property?: Property }>();
  const findProperty = (id: string) => database.properties.find((property) => property.id === id);

  function addProperty() {
    if (database.properties.length >= LIMITS.properties)
      showProblem('databases.problems.tooManyProperties');
    else setEditor({});
  }

  async function handleDelete({ id, name }: Property) {
    if (
      await confirmDeletion(t('common.deleteTitle', { name }), t('databases.deletePropertyMessage'))
    )
      await deleteProperty(database.id, id);
  }

  function renderRow(id: string) {
    const property = findProperty(id);
    if (!property) return null;
    const optionNames = truncateText(
      property.options.map(({ name }) => name).join(', '),
      LIMITS.nameLength,
    );
    return (
      <ListRow
        icon={PROPERTY_ICONS[property.type]}
        title={property.name}
        detail={joinDetails(t(`databases.types.${property.type}`), optionNames)}
        accessory={<SortHandle id={id} name={property.name} />}
        onPress={() => setEditor({ property })}
        style={layout.spacedRow}
        testID={`property-${property.type}`}
      />
    );
  }

  function getMenu(id: string): RowMenu | undefined {
    const property = findProperty(id);
    return (
      property && {
        title: property.name,
        items: [
          createEditItem(() => setEditor({ property })),
          createDeleteItem(() => handleDelete(property)),
        ],
      }
    );
  }

  return (
    <Screen
      eyebrow={database.name}
      title={t('databases.properties')}
      add={{ label: t('databases.addProperty'), onPress: addProperty }}
      isFixed
    >
      <SortableList
        ids={listIds(database.properties)}
        renderRow={renderRow}
        getMenu={getMenu}
        onMove={(fromIndex, toIndex) => moveProperty(database.id, fromIndex, toIndex)}
        contentContainerStyle={padding}
        ListEmptyComponent={
          <EmptyState
            icon="tune"
            title={t('databases.noPropertiesTitle')}
            message={t('databases.noPropertiesMessage')}
          />
        }
      />
      {editor && (
        <PropertySheet
          database={database}
          property={editor.property}
          onDelete={handleDelete}
          onClose={() => setEditor(undefined)}
        />
      )}
    </Screen>
  );
}
