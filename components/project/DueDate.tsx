import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { isOverdue } from '@/rules/projects';
import type { Day } from '@/types/primitives';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type DueDateProps = { dueDate: Day; isDone: boolean };

export function DueDate({ dueDate, isDone }: DueDateProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLate = isOverdue(dueDate, isDone, useToday());
  const color = isLate ? 'danger' : 'muted';
  return (
    <View style={styles.row}>
      <Icon name={isLate ? 'error-outline' : 'event'} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {t(isLate ? 'projects.overdue' : 'projects.due', { date: format.day(dueDate, 'medium') })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  text: { flexShrink: 1 },
});
