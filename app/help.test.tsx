import { screen } from '@testing-library/react-native';

import { press, type } from '@/test/support/app';
import { openPath } from '@/test/support/navigation';

it('links an answer to its screen', async () => {
  await openPath('help');
  await type('Search Help', 'overtme');
  await press(/How do I log overtime/);
  await press('Take me there');
  expect(screen.getByText('March 2027')).toBeOnTheScreen();
});

it('shows an empty state when nothing matches', async () => {
  await openPath('help');
  await type('Search Help', 'xqzzyw');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});
