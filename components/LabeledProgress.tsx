import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';

import { Private } from './Private';
import { PrivateProgress } from './PrivateProgress';
import { layout } from './ui/layout';
import { Text } from './ui/Text';

type LabeledProgressProps = {
  label: string;
  /** From 0 to 1. */
  progress: number;
};

/** A label, a percentage and a bar. Blur mode masks the percentage and empties the bar. */
export function LabeledProgress({ label, progress }: LabeledProgressProps) {
  const format = useFormat();
  return (
    <>
      <View style={layout.row}>
        <Text variant="strong" style={layout.fill}>
          {label}
        </Text>
        <Private variant="strong" color="link">
          <Text variant="strong" color="link">
            {format.percent(progress, 1)}
          </Text>
        </Private>
      </View>
      <PrivateProgress label={label} share={progress} />
    </>
  );
}
