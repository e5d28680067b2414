import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { SectionTitle } from './SectionTitle';

type GroupProps = { title?: string; children: ReactNode };

/** Tells a `ListRow` that it shares a card with its neighbours. */
export const IsGrouped = createContext(false);

export function Group({ title, children }: GroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={styles.card}>
        <View style={styles.rows}>
          <IsGrouped value>{children}</IsGrouped>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: SPACE.sm },
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  // Every row draws a rule above itself; this hides the first.
  rows: { marginTop: -1 },
}));
