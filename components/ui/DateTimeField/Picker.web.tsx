import { useState } from 'react';
import { View } from 'react-native';

import { SIZE, TYPE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useFieldStyles } from '../Field';
import { layout } from '../layout';
import type { PickerProps } from './types';

const DATE_RANGE = { min: '1900-01-01', max: '2100-12-31' };

export function Picker({ mode, label, value, onChange, onBlur, isInvalid }: PickerProps) {
  const frame = useFieldStyles();
  const colors = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[layout.fill, frame.box, isFocused && frame.focused, isInvalid && frame.invalid]}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={{ ...INPUT_STYLE, color: colors.text, colorScheme: colors.scheme }}
        {...(mode === 'date' && DATE_RANGE)}
      />
    </View>
  );
}

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: SIZE.touch,
  marginRight: -8,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: TYPE.body.fontFamily,
  fontSize: TYPE.body.fontSize,
};
