import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { FittedText } from './FittedText';
import { Text } from './Text';

type SplitRowProps = { figures: { label: string; value: ReactNode }[] };

/** Smaller figures side by side, under a rule. */
export function SplitRow({ figures }: SplitRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }, index) => (
        <View key={index} style={[styles.cell, index > 0 && styles.divided]}>
          <Text variant="caption" color="muted" centered>
            {label}
          </Text>
          {typeof value === 'string' ? <FittedText variant="title">{value}</FittedText> : value}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  cell: { flex: 1, justifyContent: 'space-between', gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  divided: { borderLeftWidth: 1, borderColor: colors.divider },
}));
