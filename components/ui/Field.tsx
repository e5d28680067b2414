import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Text } from './Text';

type FieldProps = {
  label?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** What every kind of field takes. `fieldProps` supplies the last four. */
export type InputProps<Value> = Pick<FieldProps, 'hint' | 'style'> & {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  error?: string;
};

/** A control with its label above, and its error or else its hint below. */
export function Field({ label, hint, error, style, children }: FieldProps) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="small" color={error ? 'danger' : 'muted'}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.button, boxShadow: `0 0 0 1px ${colors.button}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
