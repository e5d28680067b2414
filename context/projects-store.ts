import { createRecordMetadata } from '@/device/ids';
import {
  listIds,
  moveItem,
  setRecordValue,
  toggled,
  updateRecordValue,
  upsert,
  withoutId,
} from '@/rules/lists';
import { type Project, PROJECT_KIND, type Task } from '@/types/project';

import { savedGroup } from './storage/saved-store';

export const projectsStore = savedGroup(PROJECT_KIND);

export function createProject(fields: Pick<Project, 'name' | 'description' | 'dueDate'>): string {
  const project = { ...fields, ...createRecordMetadata(), linkedDatabaseIds: [], tasks: [] };
  projectsStore.update((projects) => ({ ...projects, [project.id]: project }));
  return project.id;
}

export function updateProject(
  id: string,
  getChanges: (project: Project) => Partial<Project>,
): void {
  projectsStore.update((projects) => updateRecordValue(projects, id, getChanges));
}

export function deleteProject(id: string): void {
  projectsStore.update((projects) => setRecordValue(projects, id, undefined));
}

export function saveTask(projectId: string, task: Task): void {
  updateProject(projectId, ({ tasks }) => ({ tasks: upsert(tasks, task) }));
}

export function moveTask(projectId: string, fromIndex: number, toIndex: number): void {
  updateProject(projectId, ({ tasks }) => ({ tasks: moveItem(tasks, fromIndex, toIndex) }));
}

/** Returns a function that restores `task` at its former index. */
export function deleteTask(projectId: string, task: Task): () => void {
  const index = listIds(projectsStore.getState().data[projectId]?.tasks ?? []).indexOf(task.id);
  updateProject(projectId, ({ tasks }) => ({ tasks: withoutId(tasks, task.id) }));
  return () =>
    updateProject(projectId, ({ tasks }) => ({ tasks: tasks.toSpliced(index, 0, task) }));
}

export function toggleDatabaseLink(projectId: string, databaseId: string): void {
  updateProject(projectId, ({ linkedDatabaseIds }) => ({
    linkedDatabaseIds: toggled(linkedDatabaseIds, databaseId),
  }));
}

export function unlinkDatabase(databaseId: string): void {
  for (const { id, linkedDatabaseIds } of Object.values(projectsStore.getState().data)) {
    if (linkedDatabaseIds.includes(databaseId)) toggleDatabaseLink(id, databaseId);
  }
}
