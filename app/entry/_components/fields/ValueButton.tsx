import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OptionPills } from '@/components/database/OptionPills';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { formatValue } from '@/i18n/value-format';
import { hasOptions } from '@/rules/property-options';
import type { Property, PropertyValue } from '@/types/database';

type ValueButtonProps = {
  property: Property;
  value: PropertyValue | undefined;
  onPress: () => void;
};

/** Displays a date, status or tags value, and opens its editor. */
export function ValueButton({ property, value, onPress }: ValueButtonProps) {
  const { t } = useTranslation();
  const text = formatValue(property, value, useFormat());
  const label = text || t('databases.emptyValue');
  return (
    <Touchable aria-label={`${property.name}: ${label}`} onPress={onPress} style={styles.button}>
      {text && hasOptions(property.type) ? (
        <OptionPills property={property} value={value} isWrapping />
      ) : (
        <Text color={text ? 'text' : 'muted'}>{label}</Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { paddingVertical: SPACE.sm } });
