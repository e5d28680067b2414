import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ProjectSheet } from '@/components/project/ProjectSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, useContentPadding } from '@/components/ui/Screen';
import { LIMITS } from '@/constants/limits';
import { projectsStore } from '@/context/projects-store';
import { showProblem } from '@/context/prompt-store';
import { useSavedWhileFocused } from '@/hooks/useSavedWhileFocused';
import { sortProjects } from '@/rules/projects';

import { ProjectRow } from './projects/_components/ProjectRow';

export function ProjectsScreen() {
  const { t } = useTranslation();
  const padding = useContentPadding(true);
  const projectsById = useSavedWhileFocused(projectsStore);
  const projects = useMemo(() => sortProjects(Object.values(projectsById)), [projectsById]);
  const [isCreating, setIsCreating] = useState(false);

  function addProject() {
    if (projects.length >= LIMITS.projects) showProblem('projects.problems.tooManyProjects');
    else setIsCreating(true);
  }

  return (
    <Screen
      eyebrow={t('common.appName')}
      title={t('tabs.projects')}
      add={{ label: t('projects.create'), onPress: addProject }}
      isFixed
    >
      <FlatList
        data={projects}
        renderItem={({ item }) => <ProjectRow project={item} />}
        windowSize={7}
        contentContainerStyle={padding}
        ListEmptyComponent={
          <EmptyState
            icon="task-alt"
            tone="teal"
            title={t('projects.emptyTitle')}
            message={t('projects.emptyMessage')}
          >
            <Button icon="add" label={t('projects.create')} onPress={addProject} />
          </EmptyState>
        }
      />
      {isCreating && <ProjectSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
