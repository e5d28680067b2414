import type { Day } from '@/types/primitives';
import type { Project } from '@/types/project';

import { toDayNumber } from './days';
import { shareOf } from './numbers';

export function getProjectProgress({ tasks }: Project) {
  const doneCount = tasks.filter(({ done }) => done).length;
  return { doneCount, taskCount: tasks.length, progress: shareOf(doneCount, tasks.length) };
}

export function isOverdue(dueDate: Day | undefined, isDone: boolean, today: Day): boolean {
  return dueDate !== undefined && !isDone && dueDate < today;
}

/** Orders unfinished projects first, then by due date, then newest first. */
export function sortProjects(projects: readonly Project[]): Project[] {
  const getFinishedRank = (project: Project) => Number(getProjectProgress(project).progress === 1);
  const getDueRank = ({ dueDate }: Project) =>
    dueDate ? toDayNumber(dueDate) : Number.MAX_SAFE_INTEGER;
  return [...projects].sort(
    (a, b) =>
      getFinishedRank(a) - getFinishedRank(b) ||
      getDueRank(a) - getDueRank(b) ||
      b.createdAt - a.createdAt,
  );
}
