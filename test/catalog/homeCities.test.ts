import { getHomeCities, getHomeCity } from '../../app/catalog/homeCities';
import { REGION_TEMPLATES } from '../../app/catalog/regions';
import cityNames from '../../app/i18n/locales/en/cities.json';
import countryNames from '../../app/i18n/locales/en/countries.json';
import { iso1A2Codes } from './countryCoder';

const cities = getHomeCities();
const timeZones = [...new Set(cities.map((city) => city.timeZone))];

describe('home cities', () => {
  test('number at least 300', () => {
    expect(cities.length).toBeGreaterThanOrEqual(300);
  });

  test('have unique ids', () => {
    expect(new Set(cities.map((city) => city.id)).size).toBe(cities.length);
  });

  test('have ids that start with the country code', () => {
    expect(cities.filter(({ id, countryCode }) => !id.startsWith(`${countryCode.toLowerCase()}-`))).toEqual(
      [],
    );
  });

  test('lie inside their country', () => {
    const misplacedCities = cities.filter(
      (city) => !iso1A2Codes([city.longitude, city.latitude]).includes(city.countryCode),
    );
    expect(misplacedCities).toEqual([]);
  });

  test('have valid time zones', () => {
    expect(() => timeZones.map((timeZone) => new Intl.DateTimeFormat('en', { timeZone }))).not.toThrow();
  });

  test('have exactly one name each', () => {
    expect(Object.keys(cityNames)).toEqual(cities.map((city) => city.id));
  });

  test('have a name for their country', () => {
    expect(cities.filter((city) => !countryNames[city.countryCode])).toEqual([]);
  });

  test('cover every country of the catalog', () => {
    const countryCodes = new Set(cities.map((city) => city.countryCode));
    expect(REGION_TEMPLATES.filter((region) => !countryCodes.has(region.countryCode))).toEqual([]);
  });

  test.each([
    ['America/New_York', 'us-new-york'],
    ['America/Sao_Paulo', 'br-sao-paulo'],
    ['Asia/Tokyo', 'jp-tokyo'],
    ['Europe/Warsaw', 'pl-warsaw'],
  ])('list the largest city of %s first', (timeZone, expectedId) => {
    expect(cities.find((city) => city.timeZone === timeZone).id).toBe(expectedId);
  });
});

describe('getHomeCity', () => {
  test('returns the city with the id', () => {
    expect(getHomeCity('pl-krakow')).toMatchObject({ countryCode: 'PL', timeZone: 'Europe/Warsaw' });
  });

  test('returns undefined for an unknown id', () => {
    expect(getHomeCity('xx-unknown')).toBeUndefined();
  });
});
