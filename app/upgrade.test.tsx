import { act, fireEvent, screen } from '@testing-library/react-native';

import { grantPremium, premiumStore } from '@/context/premium-store';
import { useDevSettings } from '@/dev/dev-settings';
import { standIns } from '@/dev/stand-ins';
import { localBilling } from '@/dev/stand-ins/billing';
import { figure, install, openApp, press } from '@/test/support/app';
import { launchAtPath, openPath } from '@/test/support/navigation';

const services = { billing: localBilling, adSlot: standIns.adSlot };
const isPremium = () => premiumStore.getState().data;

beforeEach(() => useDevSettings.setState(useDevSettings.getInitialState()));

it('returns to Statistics after a purchase', async () => {
  await openPath('statistics', { services, now: '2027-03-10T18:00' });
  await press('Upgrade to Premium');
  await press('Buy');
  expect(figure('statistics-total')).toBe('$11,264.37');
});

it.each([
  ['cancelled', 'The purchase was cancelled.'],
  ['failed', 'The purchase failed. Try again later.'],
])('leaves premium off when the purchase is %s', async (purchaseOutcome, message) => {
  useDevSettings.setState({ purchaseOutcome });
  await openPath('upgrade', { services });
  await press('Buy');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(isPremium()).toBe(false);
});

it('buys once on a double tap', async () => {
  const buy = jest.fn(localBilling.buy);
  await openPath('upgrade', { services: { billing: { ...localBilling, buy } } });
  const button = screen.getByTestId('upgrade-buy');
  await act(async () => [button, button].forEach((target) => fireEvent.press(target)));
  expect(buy).toHaveBeenCalledTimes(1);
});

it('grants premium when a past purchase is restored', async () => {
  useDevSettings.setState({ pastPurchase: 'found' });
  await openPath('upgrade', { services });
  await press('Restore purchase');
  expect(isPremium()).toBe(true);
});

it('reports that there is no purchase to restore', async () => {
  await openPath('upgrade', { services });
  await press('Restore purchase');
  expect(screen.getByText(/No earlier purchase was found/)).toBeOnTheScreen();
});

it.each([
  ['the store is unreachable', services],
  ['there is no Billing service', {}],
])('disables Buy when %s', async (_, providedServices) => {
  useDevSettings.setState({ storeStatus: 'unreachable' });
  await openPath('upgrade', { services: providedServices });
  expect(screen.getByText('Price unavailable')).toBeOnTheScreen();
  expect(screen.getByTestId('upgrade-buy')).toBeDisabled();
});

it.each([
  ['live', 1],
  ['databases', 1],
  ['payday', 0],
  ['projects', 0],
])('shows on %s %i ad', async (path, expectedCount) => {
  await openPath(path, { services });
  expect(screen.queryAllByTestId('ad-slot')).toHaveLength(expectedCount);
});

it('collapses the ad slot when the banner fails', async () => {
  useDevSettings.setState({ adOutcome: 'fails' });
  await openApp({ services });
  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

it('masks the amounts, axes and spoken summaries of Statistics in blur mode', async () => {
  await install();
  await grantPremium();
  await launchAtPath('statistics');
  expect(screen.getByLabelText(/January: \$4,827\.59/)).toBeOnTheScreen();
  await press('Hide amounts');
  expect([...screen.queryAllByText(/\$|\d,000/), ...screen.queryAllByLabelText(/\$/)]).toHaveLength(
    0,
  );
});
