import { getHomeCity } from '../../../app/catalog/homeCities';
import { getCurrentSeason, getHemisphere, getPeriodMonths } from '../../../app/domain/discovery/seasons';

test('July is winter for the home city Melbourne', () => {
  const hemisphere = getHemisphere(getHomeCity('au-melbourne'), 'GB');
  expect(getCurrentSeason({ month: 7, hemisphere })).toBe('winter');
});

test('the home city takes precedence over the device region', () => {
  expect(getHemisphere(getHomeCity('jp-tokyo'), 'AU')).toBe('north');
});

test.each([
  ['NZ', 'south'],
  ['PL', 'north'],
  [null, 'north'],
])('without a home city, device region %s is in the %s', (regionCode, expectedHemisphere) => {
  expect(getHemisphere(null, regionCode)).toBe(expectedHemisphere);
});

test.each([
  ['now', 'north', [5]],
  [11, 'south', [11]],
  ['winter', 'north', [12, 1, 2]],
  ['winter', 'south', [6, 7, 8]],
])('period %s in the %s means months %j', (period, hemisphere, expectedMonths) => {
  expect(getPeriodMonths(period, { month: 5, hemisphere })).toEqual(expectedMonths);
});
