import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';

type StepperProps = {
  label: string;
  unit: 'month' | 'year';
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
};

/** Steps through months or years. */
export function Stepper({ label, unit, hasPrevious, hasNext, onStep }: StepperProps) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-left"
        label={t(`common.previous.${unit}`)}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Text
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="title"
        centered
        style={layout.fill}
      >
        {label}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t(`common.next.${unit}`)}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
