import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';

type FigureRowProps = { label: string; value: ReactNode };

export function FigureRow({ label, value }: FigureRowProps) {
  return (
    <View accessible style={layout.row}>
      <Text variant="small" color="muted" style={layout.fill}>
        {label}
      </Text>
      {typeof value === 'string' ? <Text variant="strong">{value}</Text> : value}
    </View>
  );
}
