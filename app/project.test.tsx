import { screen } from '@testing-library/react-native';

import { install, pass, press, type } from '@/test/support/app';
import { seedBooks } from '@/test/support/databases';
import { launchAtPath, pickDateTime } from '@/test/support/navigation';

async function createProjectWithTasks(...titles) {
  await install();
  await seedBooks();
  await launchAtPath('projects');
  await press('New project');
  await type('Name', 'Move house');
  await press('Save');
  await pass(200);
  for (const title of titles) {
    await type('New task', title);
    await press('Add');
  }
}

const listTaskTitles = () =>
  screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);

it('shows 0% without tasks', async () => {
  await createProjectWithTasks();
  expect(screen.getByTestId('project-progress')).toHaveTextContent('0%');
});

it('restores a deleted task at its index on Undo', async () => {
  await createProjectWithTasks('Pack', 'Clean');
  await press('Pack');
  await press('Delete');
  await press('Undo');
  expect(listTaskTitles()).toEqual(['Pack', 'Clean']);
});

it('marks an overdue task', async () => {
  await createProjectWithTasks('Pack');
  await press('Pack');
  await pickDateTime('Due date', '2027-03-09T12:00');
  await press('Save');
  expect(screen.getByText('Overdue: Mar 9, 2027')).toBeOnTheScreen();
});

it('keeps a task that was typed just before going back', async () => {
  await createProjectWithTasks();
  await type('New task', 'Pack');
  await press('Back');
  expect(screen.getByText('0 of 1 task')).toBeOnTheScreen();
});

it('opens a linked database', async () => {
  await createProjectWithTasks();
  await press('Link a database');
  await press('Books');
  await press(/3 entries/);
  expect(screen.getByText('Dune')).toBeOnTheScreen();
});
