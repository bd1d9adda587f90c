import type { RegionTemplate } from '../../types/catalog';

/** Returns the main language of `country`, then the other languages of its regions. */
export function getCountryLanguageCodes(
  country: { countryCode: string; languageCode: string },
  regions: RegionTemplate[],
): string[] {
  const countryRegions = regions.filter((region) => region.countryCode === country.countryCode);
  return [...new Set([country.languageCode, ...countryRegions.map((region) => region.languageCode)])];
}
