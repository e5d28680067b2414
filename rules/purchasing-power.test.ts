import { fraction, ZERO } from './fraction';
import { getItemPrice, getPurchasingPower } from './purchasing-power';

const RATE_20_PER_HOUR = fraction(2000, 3600);

it('counts whole units and the progress to the next', () => {
  expect(getPurchasingPower(400, 4100, RATE_20_PER_HOUR)).toMatchObject({
    unitCount: 10,
    progress: 0.25,
  });
});

it('divides the price by the rate to get the work time', () => {
  expect(getPurchasingPower(400, 0, RATE_20_PER_HOUR).workSeconds).toBe(720);
});

it('has no work time at a rate of 0', () => {
  expect(getPurchasingPower(400, 0, ZERO).workSeconds).toBeUndefined();
});

it('keeps the typed price after a currency change', () => {
  expect(getItemPrice({ priceMinor: 400, currency: 'USD' }, 'JPY')).toBe(4);
});
