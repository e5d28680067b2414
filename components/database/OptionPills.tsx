import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { getSelectedOptions } from '@/rules/property-options';
import type { Property, PropertyValue } from '@/types/database';

import { Pill } from '../ui/Pill';

type OptionPillsProps = {
  property: Property;
  value: PropertyValue | undefined;
  isWrapping?: boolean;
};

export function OptionPills({ property, value, isWrapping }: OptionPillsProps) {
  return (
    <View style={[styles.pills, isWrapping && styles.wrapping]}>
      {getSelectedOptions(property, value).map(({ name, tone }, index) => (
        <Pill key={index} label={name} tone={tone} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', gap: SPACE.xs, overflow: 'hidden' },
  wrapping: { flexWrap: 'wrap' },
});
