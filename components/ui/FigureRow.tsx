import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';

type FigureRowProps = { label: string; value: ReactNode };

export function FigureRow({ label, value }: FigureRowProps) {
  return (
    <View accessible style={[layout.wrap, styles.row]}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      {typeof value === 'string' ? <Text variant="strong">{value}</Text> : <View>{value}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', justifyContent: 'space-between', rowGap: 0 },
});
