import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import { useToday } from '@/hooks/useToday';
import { dayOf, getMonthStart, listMonthWeeks } from '@/rules/days';
import { entriesOf } from '@/rules/lists';
import type { Day } from '@/types/primitives';

import { DAY_MARKERS } from './day-markers';
import { DayCell } from './DayCell';
import { DaySheet } from './DaySheet';

type CalendarCardProps = { monthStart: Day; onMonthChange: (monthStart: Day) => void };

export function CalendarCard({ monthStart, onMonthChange }: CalendarCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const ledger = useLedger();
  const today = useToday();
  const [selectedDay, setSelectedDay] = useState<Day>();

  return (
    <Card style={styles.card}>
      <Stepper
        label={format.day(monthStart, 'monthAndYear')}
        unit="month"
        hasPrevious={monthStart > dayOf(LIMITS.firstYear, 1, 1)}
        hasNext={monthStart < dayOf(LIMITS.lastYear, 12, 1)}
        onStep={(offset) => onMonthChange(getMonthStart(monthStart, offset))}
      />
      <View>
        <View aria-hidden style={styles.week}>
          {format.week.map((weekday) => (
            <Text
              key={weekday}
              variant="caption"
              color="muted"
              centered
              maxFontSizeMultiplier={1.2}
              style={layout.fill}
            >
              {format.weekday(weekday, 'weekdayShort')}
            </Text>
          ))}
        </View>
        {listMonthWeeks(monthStart, format.conventions.firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, dayIndex) => (
              <View key={dayIndex} style={layout.fill}>
                {day && (
                  <DayCell
                    day={day}
                    workDay={ledger.day(day)}
                    isToday={day === today}
                    onPress={setSelectedDay}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden style={[layout.wrap, styles.legend]}>
        {entriesOf(DAY_MARKERS).map(([marker, { icon, tone }]) => (
          <View key={marker} style={styles.legendItem}>
            <Icon name={icon} size={14} color={tone} />
            <Text variant="caption" color="muted">
              {t(`schedule.dayTypes.${marker}`)}
            </Text>
          </View>
        ))}
      </View>
      {selectedDay && <DaySheet day={selectedDay} onClose={() => setSelectedDay(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
  week: { flexDirection: 'row' },
  legend: { justifyContent: 'center', columnGap: SPACE.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
