import * as v from 'valibot';

import { COUNTRY_CODES, getCountry, getCultureCards } from '../../app/catalog/countries';
import { REGION_TEMPLATES } from '../../app/catalog/regions';
import cultureTexts from '../../app/i18n/locales/en/culture.json';
import { findSchemaIssues } from './scenarioSchemas';

const countries = COUNTRY_CODES.map(getCountry);
const cardTexts = Object.values(cultureTexts.cards).flatMap((cards) => Object.values(cards));

const phoneNumberSchema = v.pipe(v.string(), v.regex(/^\d{2,5}$/));

const countrySchema = v.object({
  emergencyNumbers: v.union([
    v.strictObject({ general: phoneNumberSchema }),
    v.strictObject({
      police: phoneNumberSchema,
      ambulance: v.optional(phoneNumberSchema),
      fire: v.optional(phoneNumberSchema),
    }),
  ]),
  plugTypes: v.pipe(v.array(v.pipe(v.string(), v.regex(/^[A-O]$/))), v.nonEmpty()),
  currencyCode: v.picklist(Intl.supportedValuesOf('currency')),
  drivingSide: v.picklist(['left', 'right']),
  languageCode: v.pipe(v.string(), v.regex(/^[a-z]{2}$/)),
});

describe('countries', () => {
  test('list each country of the region templates once', () => {
    const expectedCodes = [...new Set(REGION_TEMPLATES.map((region) => region.countryCode))].sort();
    expect(COUNTRY_CODES).toEqual(expectedCodes);
  });

  test('have facts that match the schema', () => {
    const entries = countries.map((country) => [country.countryCode, country]);
    expect(findSchemaIssues(countrySchema, entries)).toEqual([]);
  });

  test('have four culture topics each', () => {
    expect(countries.filter(({ cultureTopics }) => cultureTopics.length !== 4)).toEqual([]);
  });

  test('getCountry throws for an unknown countryCode', () => {
    expect(() => getCountry('XX')).toThrow('Unknown countryCode "XX"');
  });
});

describe('culture cards', () => {
  test('have exactly one text for each text key', () => {
    const expectedKeys = Object.entries(cultureTexts.cards).flatMap(([countryCode, cards]) =>
      Object.keys(cards).map((topic) => `culture.cards.${countryCode}.${topic}`),
    );
    expect(COUNTRY_CODES.flatMap(getCultureCards).map((card) => card.textKey)).toEqual(expectedKeys);
  });

  test('have exactly one title for each topic', () => {
    const topics = countries.flatMap((country) => country.cultureTopics);
    expect(new Set(Object.keys(cultureTexts.topics))).toEqual(new Set(topics));
  });

  test('have 70 to 120 characters', () => {
    expect(cardTexts.filter(({ length }) => length < 70 || length > 120)).toEqual([]);
  });

  test('have unique texts', () => {
    expect(new Set(cardTexts).size).toBe(cardTexts.length);
  });
});
