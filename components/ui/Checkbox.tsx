import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
  style?: StyleProp<ViewStyle>;
};

export function CheckboxIcon({ isChecked }: Pick<CheckboxProps, 'isChecked'>) {
  return (
    <Icon
      name={isChecked ? 'check-box' : 'check-box-outline-blank'}
      color={isChecked ? 'positive' : 'fieldBorder'}
    />
  );
}

export function Checkbox({ label, isChecked, onToggle, style }: CheckboxProps) {
  const playFeedback = useHaptics();

  function handlePress() {
    playFeedback('tick');
    onToggle();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.target, style]}
    >
      <CheckboxIcon isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { alignItems: 'center' } });
