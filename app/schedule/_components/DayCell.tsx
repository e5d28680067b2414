import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { partsOf } from '@/rules/days';
import { joinDetails } from '@/rules/text';
import type { WorkDay } from '@/rules/work-year';
import type { Day } from '@/types/primitives';

import { DAY_MARKERS } from './day-markers';

type DayCellProps = { day: Day; workDay: WorkDay; isToday: boolean; onPress: (day: Day) => void };

export const DayCell = memo(function DayCell({
  day,
  workDay: { kind, isManual },
  isToday,
  onPress,
}: DayCellProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useTheme();
  const marker = isManual ? 'adjusted' : kind;
  const { icon, tone } = DAY_MARKERS[marker];
  return (
    <Touchable
      aria-label={joinDetails(
        format.day(day, 'full'),
        t(`schedule.dayTypes.${marker}`),
        isToday && t('common.today'),
      )}
      onPress={() => onPress(day)}
      style={styles.target}
      testID="calendar-day"
    >
      <View
        style={[
          styles.cell,
          marker !== 'off' && { backgroundColor: colors[`${tone}Tint`] },
          isToday && { borderColor: colors.text },
        ]}
      >
        <Text
          variant="label"
          color={marker === 'off' ? 'muted' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {partsOf(day).date}
        </Text>
        <Icon name={icon} size={12} color={tone} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { minWidth: 0, padding: 2 },
  cell: {
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
