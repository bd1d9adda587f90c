import type cultureTexts from '../i18n/locales/en/culture.json';
import countries from './countries.json';

/** In display order. */
export const EMERGENCY_SERVICES = ['general', 'police', 'ambulance', 'fire'] as const;
export type EmergencyService = (typeof EMERGENCY_SERVICES)[number];

export type DrivingSide = 'left' | 'right';
export type CultureTopic = keyof typeof cultureTexts.topics;

type CardTexts = typeof cultureTexts.cards;

/** Upper-case ISO 3166-1 alpha-2 code of a country in the catalog. */
export type CountryCode = keyof CardTexts;

type CultureCardTextKey = {
  [Code in CountryCode]: `culture.cards.${Code}.${keyof CardTexts[Code] & string}`;
}[CountryCode];

export interface Country {
  countryCode: CountryCode;
  /**
   * Numbers as dialled from a mobile phone: either `general` alone or one per service.
   * A service without a confirmed nationwide number is omitted.
   */
  emergencyNumbers: Partial<Record<EmergencyService, string>>;
  /** Plug type letters, "A" to "O". */
  plugTypes: string[];
  /** ISO 4217 code. */
  currencyCode: string;
  drivingSide: DrivingSide;
  /** ISO 639-1 code of the main language. A region's `languageCode` may differ. */
  languageCode: string;
  /** In display order. */
  cultureTopics: CultureTopic[];
}

export interface CultureCard {
  topic: CultureTopic;
  textKey: CultureCardTextKey;
}

// TypeScript widens JSON strings to `string`; test/catalog/countries.test.ts checks the values.
const COUNTRIES = countries as Country[];

const COUNTRIES_BY_CODE = new Map<string, Country>(
  COUNTRIES.map((country) => [country.countryCode, country]),
);

export const COUNTRY_CODES: CountryCode[] = COUNTRIES.map((country) => country.countryCode);

export function getCountry(countryCode: string): Country {
  const country = COUNTRIES_BY_CODE.get(countryCode);
  if (!country) {
    throw new Error(`Unknown countryCode "${countryCode}"`);
  }
  return country;
}

/** Each country has text for its own topics only, so the cards carry a translation key that `t` accepts. */
export function getCultureCards(countryCode: string): CultureCard[] {
  return getCountry(countryCode).cultureTopics.map((topic) => ({
    topic,
    textKey: `culture.cards.${countryCode}.${topic}` as CultureCardTextKey,
  }));
}
