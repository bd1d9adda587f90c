import type { CountryCode } from './countries';

export const CONTINENT_IDS = ['europe', 'asia', 'northAmerica', 'southAmerica', 'africa', 'oceania'] as const;
export type ContinentId = (typeof CONTINENT_IDS)[number];

/** Each catalog country is in exactly one continent. */
// prettier-ignore
export const COUNTRY_CODES_BY_CONTINENT: Record<ContinentId, CountryCode[]> = {
  europe: [
    'AT', 'BE', 'BG', 'CH', 'CZ', 'DE', 'DK', 'EE', 'ES', 'FI', 'FR', 'GB', 'GE', 'GR', 'HR', 'HU',
    'IE', 'IS', 'IT', 'LT', 'LV', 'ME', 'NL', 'NO', 'PL', 'PT', 'RO', 'SE', 'SI', 'SK', 'TR',
  ],
  asia: ['CN', 'ID', 'IN', 'JO', 'JP', 'KR', 'LK', 'MY', 'NP', 'OM', 'SG', 'TH', 'TW', 'VN'],
  northAmerica: ['CA', 'CR', 'MX', 'US'],
  southAmerica: ['AR', 'BR', 'CL', 'CO', 'EC', 'PE', 'UY'],
  africa: ['EG', 'KE', 'MA', 'NA', 'TZ', 'ZA'],
  oceania: ['AU', 'NZ'],
};
