import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TYPE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A text input in the app's type and colours, with no frame. */
export function Input({ style, ...props }: BareInputProps) {
  const styles = useStyles();
  const colors = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.button}
      keyboardAppearance={colors.scheme}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    // The frame around it shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
