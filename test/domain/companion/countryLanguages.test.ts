import { getCountryLanguageCodes } from '../../../app/domain/companion/countryLanguages';

test('returns the main language first, then each other language of the country once', () => {
  const regions = [
    { id: 'ch-geneva', countryCode: 'CH', languageCode: 'fr' },
    { id: 'ch-vaud', countryCode: 'CH', languageCode: 'fr' },
    { id: 'ch-zurich', countryCode: 'CH', languageCode: 'de' },
    { id: 'pl-masuria', countryCode: 'PL', languageCode: 'pl' },
  ];
  expect(getCountryLanguageCodes({ countryCode: 'CH', languageCode: 'de' }, regions)).toEqual(['de', 'fr']);
});
