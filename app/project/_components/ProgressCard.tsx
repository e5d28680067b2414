import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DueDate } from '@/components/project/DueDate';
import { HeroCard } from '@/components/ui/HeroCard';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { getProjectProgress } from '@/rules/projects';
import type { Project } from '@/types/project';

type ProgressCardProps = { project: Project };

export function ProgressCard({ project }: ProgressCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { doneCount, taskCount, progress } = getProjectProgress(project);
  return (
    <HeroCard eyebrow={t('projects.progress')}>
      <Text variant="hero" color="brand" centered testID="project-progress">
        {format.percent(progress)}
      </Text>
      <ProgressBar label={t('projects.progress')} share={progress} />
      <View style={[layout.wrap, styles.summary]}>
        <Text variant="caption" color="muted">
          {t('projects.tasksDone', { done: doneCount, count: taskCount })}
        </Text>
        {project.dueDate && <DueDate dueDate={project.dueDate} isDone={progress === 1} />}
      </View>
      {project.description !== '' && (
        <Text variant="small" selectable>
          {project.description}
        </Text>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ summary: { justifyContent: 'space-between' } });
