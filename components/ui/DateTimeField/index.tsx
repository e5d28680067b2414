import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, type InputProps } from '../Field';
import { IconButton } from '../IconButton';
import { Picker } from './Picker';
import type { PickerProps } from './types';

type DateTimeFieldProps = InputProps<string> & Pick<PickerProps, 'mode'> & { isOptional?: boolean };

/** A day as `YYYY-MM-DD` or a time as `HH:mm`. Empty means none. */
export function DateTimeField({ hint, error, style, isOptional, ...picker }: DateTimeFieldProps) {
  const { t } = useTranslation();
  return (
    <Field label={picker.label} hint={hint} error={error} style={style}>
      <View style={styles.row}>
        <Picker isInvalid={!!error} {...picker} />
        {isOptional && picker.value !== '' && (
          <IconButton
            icon="close"
            color="muted"
            label={t('common.clearNamed', { name: picker.label })}
            onPress={() => picker.onChange('')}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
