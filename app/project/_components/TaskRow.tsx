import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { DueDate } from '@/components/project/DueDate';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { SortHandle } from '@/components/ui/drag/SortHandle';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { saveTask } from '@/context/projects-store';
import type { Task } from '@/types/project';

type TaskRowProps = { projectId: string; task: Task; onEdit: (task: Task) => void };

export const TaskRow = memo(function TaskRow({ projectId, task, onEdit }: TaskRowProps) {
  const { id, title, done, dueDate } = task;
  return (
    <Card style={styles.row} testID="task-row">
      <Checkbox
        label={title}
        isChecked={done}
        onToggle={() => saveTask(projectId, { ...task, done: !done })}
      />
      <Touchable onPress={() => onEdit(task)} style={layout.fill}>
        <Text color={done ? 'muted' : 'text'} style={done && styles.done}>
          {title}
        </Text>
        {dueDate && <DueDate dueDate={dueDate} isDone={done} />}
      </Touchable>
      <SortHandle id={id} name={title} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginVertical: SPACE.xs,
    padding: 6,
    borderRadius: RADIUS.row,
    boxShadow: [],
  },
  done: { textDecorationLine: 'line-through' },
});
