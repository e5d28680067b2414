import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Field, type InputProps, useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { type BareInputProps, Input } from './Input';

export type TextFieldProps = InputProps<string> &
  Omit<BareInputProps, keyof InputProps<string> | 'onFocus'> & {
    icon?: IconName;
    /** Shows the label as the placeholder instead of above. */
    isLabelInside?: boolean;
    /** A control at the end of the frame. */
    accessory?: ReactNode;
    inputStyle?: StyleProp<TextStyle>;
  };

export function TextField({
  label,
  hint,
  error,
  style,
  onChange,
  onBlur,
  icon,
  isLabelInside,
  accessory,
  inputStyle,
  ...props
}: TextFieldProps) {
  const frame = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelInside ? undefined : label} hint={hint} error={error} style={style}>
      <View
        style={[
          frame.box,
          isFocused && frame.focused,
          !!error && frame.invalid,
          !!accessory && styles.withAccessory,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="muted" />}
        <Input
          aria-label={label}
          placeholder={isLabelInside ? label : undefined}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          {...props}
        />
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch' },
  multiline: { minHeight: 96, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  withAccessory: { paddingRight: SPACE.xs },
});
