import { databasesStore } from '@/context/database-stores';
import { createProject, updateProject } from '@/context/projects-store';
import { newId } from '@/device/ids';
import { addDays, partsOf } from '@/rules/days';
import { createRange } from '@/rules/numbers';
import type { Day } from '@/types/primitives';

import type { Random } from './random';

const PROJECT_NAMES =
  'Tax return, Summer trip, Kitchen refresh, Emergency fund, Half marathon, Salary review, Learn Italian, Balcony garden, Family reunion, Home office'.split(
    ', ',
  );
const TASK_TITLES =
  'Set a budget, Collect ideas, Compare three offers, Pick a date, Gather the paperwork, Ask for advice, Make the booking, Review the costs'.split(
    ', ',
  );

export function seedProjects(projectCount: number, today: Day, random: Random): void {
  const databaseIds = Object.keys(databasesStore.getState().data);
  for (const index of createRange(0, projectCount - 1)) {
    const yearsAgo = Math.floor(index / PROJECT_NAMES.length);
    const dueDate = addDays(today, random.between(-10, 200) - yearsAgo * 365);
    const baseName = PROJECT_NAMES[index % PROJECT_NAMES.length] ?? '';
    const name = yearsAgo > 0 ? `${baseName} ${partsOf(dueDate).year}` : baseName;
    const id = createProject({
      name,
      dueDate,
      description: 'One step each week, with the costs kept in the linked database.',
    });

    const taskCount = random.between(4, TASK_TITLES.length);
    const doneCount = yearsAgo > 0 ? taskCount : random.between(0, taskCount);
    const tasks = TASK_TITLES.slice(0, taskCount).map((title, taskIndex) => ({
      id: newId(),
      title,
      done: taskIndex < doneCount,
      dueDate: taskIndex % 2 === 1 ? addDays(dueDate, (taskIndex - taskCount) * 7) : undefined,
    }));
    updateProject(id, () => ({ tasks, linkedDatabaseIds: [random.oneOf(databaseIds)] }));
  }
}
