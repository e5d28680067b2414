import { View } from 'react-native';

import { useEntry } from '@/app/entry/_hooks/useEntry';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { Database, EntryReference } from '@/types/database';

import { PropertyField } from './PropertyField';
import { TitleField } from './TitleField';

type EntryFieldsProps = { database: Database; reference: EntryReference };

/** The title and property values. Each change is saved immediately. */
export function EntryFields({ database, reference }: EntryFieldsProps) {
  const styles = useStyles();
  const entry = useEntry(reference);
  if (!entry) return null;
  return (
    <View style={styles.fields}>
      <TitleField reference={reference} title={entry.title} />
      {database.properties.map((property) => (
        <PropertyField
          key={property.id}
          reference={reference}
          property={property}
          value={entry.values[property.id]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fields: {
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.sm,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
