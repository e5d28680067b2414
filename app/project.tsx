import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Loaded } from '@/components/Loaded';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { ProjectSheet } from '@/components/project/ProjectSheet';
import { type RowMenu, SortableList } from '@/components/ui/drag/SortableList';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { createDeleteItem, createEditItem } from '@/components/ui/menu-items';
import { Screen, useContentPadding } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { databasesStore } from '@/context/database-stores';
import { deleteProject, deleteTask, moveTask, projectsStore } from '@/context/projects-store';
import { confirmDeletion, showUndoToast } from '@/context/prompt-store';
import { useSaved } from '@/context/storage/saved-store';
import { getOwnValue, listIds } from '@/rules/lists';
import type { Project, Task } from '@/types/project';

import type { StackRoutes } from './_navigation/routes';
import { LinkedDatabases } from './project/_components/LinkedDatabases';
import { NewTaskField } from './project/_components/NewTaskField';
import { ProgressCard } from './project/_components/ProgressCard';
import { TaskRow } from './project/_components/TaskRow';
import { TaskSheet } from './project/_components/TaskSheet';

export function ProjectScreen() {
  const { projectId } = useRoute<RouteProp<StackRoutes, 'project'>>().params;
  const project = useSaved(projectsStore, (projects) => getOwnValue(projects, projectId));
  return project ? <ProjectContent key={projectId} project={project} /> : <NotFoundScreen />;
}

function ProjectContent({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const padding = useContentPadding();
  const [isEditing, setIsEditing] = useState(false);
  const [editedTask, setEditedTask] = useState<Task>();
  const tasksById = new Map(project.tasks.map((task) => [task.id, task]));
  const deleteTaskWithUndo = (task: Task) =>
    showUndoToast(task.title, deleteTask(project.id, task));

  async function handleDelete() {
    if (
      !(await confirmDeletion(
        t('common.deleteTitle', { name: project.name }),
        t('projects.deleteMessage'),
      ))
    )
      return;
    goBack();
    deleteProject(project.id);
  }

  function renderRow(id: string) {
    const task = tasksById.get(id);
    return task ? <TaskRow projectId={project.id} task={task} onEdit={setEditedTask} /> : null;
  }

  function getMenu(id: string): RowMenu | undefined {
    const task = tasksById.get(id);
    return (
      task && {
        title: task.title,
        items: [
          createEditItem(() => setEditedTask(task)),
          createDeleteItem(() => deleteTaskWithUndo(task)),
        ],
      }
    );
  }

  return (
    <Screen
      eyebrow={t('tabs.projects')}
      title={project.name}
      actions={
        <IconButton icon="edit" label={t('projects.edit')} onPress={() => setIsEditing(true)} />
      }
      isFixed
    >
      <SortableList
        ids={listIds(project.tasks)}
        renderRow={renderRow}
        getMenu={getMenu}
        onMove={(fromIndex, toIndex) => moveTask(project.id, fromIndex, toIndex)}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <View style={layout.stack}>
            <ProgressCard project={project} />
            <SectionTitle>{t('projects.tasks')}</SectionTitle>
          </View>
        }
        ListFooterComponent={
          <View style={[layout.stack, layout.spacedRow]}>
            <NewTaskField project={project} />
            <Loaded stores={[databasesStore]}>
              <LinkedDatabases project={project} />
            </Loaded>
          </View>
        }
      />
      {isEditing && (
        <ProjectSheet
          project={project}
          onDelete={handleDelete}
          onClose={() => setIsEditing(false)}
        />
      )}
      {editedTask && (
        <TaskSheet
          projectId={project.id}
          task={editedTask}
          onDelete={() => deleteTaskWithUndo(editedTask)}
          onClose={() => setEditedTask(undefined)}
        />
      )}
    </Screen>
  );
}
