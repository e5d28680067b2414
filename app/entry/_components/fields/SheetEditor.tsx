import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OptionPills } from '@/components/database/OptionPills';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { formatValue } from '@/i18n/value-format';
import { hasOptions } from '@/rules/property-options';

import { DateSheet } from './DateSheet';
import { OptionSheet } from './OptionSheet';
import type { ValueEditorProps } from './value-editor';

/** Displays a date, status or tags value, and edits it in a sheet. */
export function SheetEditor(props: ValueEditorProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { property, value } = props;
  const text = formatValue(property, value, useFormat());
  const label = text || t('databases.emptyValue');
  const ValueSheet = property.type === 'date' ? DateSheet : OptionSheet;
  return (
    <>
      <Touchable
        aria-label={`${property.name}: ${label}`}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        {text && hasOptions(property.type) ? (
          <OptionPills property={property} value={value} isWrapping />
        ) : (
          <Text color={text ? 'text' : 'muted'}>{label}</Text>
        )}
      </Touchable>
      {isEditing && <ValueSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingVertical: SPACE.sm } });
