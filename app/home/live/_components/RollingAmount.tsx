import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { widthInEms } from '@/components/ui/FittedText';
import { TYPE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { FINE_DIGITS } from '@/rules/live';

import { useFigure } from '../_hooks/useLiveFigures';
import { RollingGlyph } from './RollingGlyph';

type RollingAmountProps = { currency: string };

const FINE_SCALE = 0.55;

/** Today's earnings. While the day counts, two smaller digits follow the minor unit. */
export function RollingAmount({ currency }: RollingAmountProps) {
  const format = useFormat();
  const [room, setRoom] = useState(Infinity);
  const rounded = format.money(
    useFigure((figures) => figures.today),
    currency,
  );
  const fine = useFigure(({ status, todayFine }) =>
    status.kind === 'off' ? undefined : todayFine,
  );

  const text = fine === undefined ? rounded : format.money(fine, currency, FINE_DIGITS);
  const digitsEnd = text.search(/\D*$/);
  const fineStart = fine === undefined ? digitsEnd : digitsEnd - FINE_DIGITS;
  const width = widthInEms(text) - widthInEms(text.slice(fineStart, digitsEnd)) * (1 - FINE_SCALE);
  const size = Math.floor(Math.min(TYPE.hero.fontSize, room / width));

  return (
    <View
      accessible
      role="group"
      aria-label={rounded}
      testID="live-today"
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      <View aria-hidden style={styles.glyphs}>
        {[...text].map((glyph, index) => (
          // Keyed by place value, so that a new leading digit does not set the others rolling.
          <RollingGlyph
            key={index - fineStart}
            glyph={glyph}
            lineSize={size}
            size={index >= fineStart && index < digitsEnd ? Math.round(size * FINE_SCALE) : size}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { height: TYPE.hero.lineHeight, justifyContent: 'center' },
  glyphs: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
});
