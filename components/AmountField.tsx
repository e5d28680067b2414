import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TYPE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { clamp } from '@/rules/numbers';
import { readAmount } from '@/rules/typed-amount';

import type { InputProps } from './ui/Field';
import { widthInEms } from './ui/FittedText';
import { TextField } from './ui/TextField';

type AmountFieldProps = InputProps<string> & {
  currency: string;
  autoFocus?: boolean;
  /** Words the amount as it was understood. */
  describe?: (minor: number) => string;
};

/** Money typed large. The typing is never rewritten; what it was read as shows below. */
export function AmountField({ currency, describe, hint, ...field }: AmountFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [room, setRoom] = useState(Infinity);
  const { value: minor } = readAmount(field.value, { currency, decimalMark: format.decimalMark() });
  const understood =
    minor && (describe?.(minor) ?? t('common.readAs', { amount: format.money(minor, currency) }));
  const fontSize = clamp(
    room / (widthInEms(field.value) + 0.2),
    TYPE.body.fontSize,
    TYPE.hero.fontSize,
  );
  return (
    <TextField
      inputMode="decimal"
      placeholder="0"
      autoComplete="off"
      allowFontScaling={false}
      hint={understood || hint}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      inputStyle={[styles.input, { fontSize }]}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  input: { height: 76, fontFamily: TYPE.hero.fontFamily, textAlign: 'center' },
});
