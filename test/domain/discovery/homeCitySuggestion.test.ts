import { getHomeCities } from '../../../app/catalog/homeCities';
import { prioritizeCountry, suggestHomeCity } from '../../../app/domain/discovery/homeCitySuggestion';

const cities = getHomeCities();

test('suggests the largest city of the time zone', () => {
  expect(suggestHomeCity(cities, 'Europe/Warsaw').id).toBe('pl-warsaw');
});

test.each([
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Asia/Katmandu', 'Asia/Kathmandu'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['America/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['US/Pacific', 'America/Los_Angeles'],
])('the alias %s suggests a city in %s', (alias, expectedTimeZone) => {
  expect(suggestHomeCity(cities, alias).timeZone).toBe(expectedTimeZone);
});

test.each(['UTC', null])('time zone %s has no suggestion', (timeZone) => {
  expect(suggestHomeCity(cities, timeZone)).toBeUndefined();
});

test('prioritizeCountry lists the cities of the country first', () => {
  expect(prioritizeCountry(cities, 'JP')[0].id).toBe('jp-tokyo');
});
