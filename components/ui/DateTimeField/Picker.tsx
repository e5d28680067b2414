import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { useOverlay } from '@/hooks/useOverlay';
import { useTheme } from '@/hooks/useTheme';
import { instantOf } from '@/rules/clock';

import { Button } from '../Button';
import { useFieldStyles } from '../Field';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { PickerProps } from './types';

// No clock changed on this date, so it has every time of day.
const PLAIN_DAY = '2001-01-10';
// Wider than the pay range, for dates such as birthdays. Each form's schema applies its own range.
const DATE_RANGE = { minimumDate: new Date(1900, 0, 1), maximumDate: new Date(2100, 11, 31) };

function toDate({ mode, value }: PickerProps): Date {
  if (mode === 'time') return new Date(instantOf(PLAIN_DAY, value || '12:00'));
  return value ? new Date(instantOf(value, '12:00')) : new Date();
}

const fromDate = (date: Date, mode: PickerProps['mode']) =>
  dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');

export function Picker(props: PickerProps) {
  const { mode, label, value, onChange, onBlur, isInvalid } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const frame = useFieldStyles();
  const [isPicking, setIsPicking] = useState(false);
  const shown = value
    ? mode === 'date'
      ? format.day(value, 'medium')
      : format.time(value)
    : t('common.choose');

  function pick(date: Date) {
    onChange(fromDate(date, mode));
    onBlur?.();
  }

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setIsPicking(true);
    DateTimePickerAndroid.open({
      mode,
      value: toDate(props),
      is24Hour: format.conventions.uses24HourClock,
      onValueChange: (_, date) => pick(date),
      ...DATE_RANGE,
    });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={[layout.fill, frame.box, isInvalid && frame.invalid]}
      >
        <Icon name={mode === 'date' ? 'calendar-today' : 'schedule'} size={18} color="muted" />
        <Text color={value ? 'text' : 'muted'} style={layout.fill}>
          {shown}
        </Text>
      </Touchable>
      {isPicking && <WheelSheet {...props} onPick={pick} onClose={() => setIsPicking(false)} />}
    </>
  );
}

type WheelSheetProps = PickerProps & { onPick: (date: Date) => void; onClose: () => void };

function WheelSheet({ onPick, onClose, ...picker }: WheelSheetProps) {
  const { t } = useTranslation();
  const { locale } = useFormat().conventions;
  const { scheme } = useTheme();
  const sheet = useOverlay(onClose);
  const [date, setDate] = useState(() => toDate(picker));
  return (
    <Sheet
      overlay={sheet}
      title={picker.label}
      footer={<Button label={t('common.done')} onPress={() => sheet.close(() => onPick(date))} />}
    >
      <DateTimePicker
        mode={picker.mode}
        display="spinner"
        value={date}
        onValueChange={(_, picked) => setDate(picked)}
        locale={locale}
        themeVariant={scheme}
        style={styles.wheel}
        testID="date-time-wheel"
        {...DATE_RANGE}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
