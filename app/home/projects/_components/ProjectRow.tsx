import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DueDate } from '@/components/project/DueDate';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { getProjectProgress } from '@/rules/projects';
import type { Project } from '@/types/project';

type ProjectRowProps = { project: Project };

export const ProjectRow = memo(function ProjectRow({ project }: ProjectRowProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const { doneCount, taskCount, progress } = getProjectProgress(project);
  const isDone = progress === 1;
  return (
    <ListRow
      icon={isDone ? 'task-alt' : 'folder-open'}
      tone={isDone ? 'positive' : 'teal'}
      title={project.name}
      detail={
        <View style={styles.detail}>
          <Text variant="caption" color="muted">
            {t('projects.tasksDone', { done: doneCount, count: taskCount })}
          </Text>
          {project.dueDate && <DueDate dueDate={project.dueDate} isDone={isDone} />}
          <ProgressBar label={t('projects.progress')} share={progress} />
        </View>
      }
      trailing={
        <Text variant="strong" color={isDone ? 'positive' : 'link'} style={styles.percentage}>
          {format.percent(progress)}
        </Text>
      }
      onPress={() => navigate('project', { projectId: project.id })}
      style={layout.spacedRow}
      testID="project-row"
    />
  );
});

const styles = StyleSheet.create({
  detail: { gap: SPACE.xs },
  percentage: { minWidth: 46, textAlign: 'right' },
});
