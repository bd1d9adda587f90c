import { getRegionTemplate } from '../../catalog/regions';
import { getAllScenarios } from '../../catalog/scenarios';
import { getScenarioArtwork } from '../../constants/artwork';
import { hashText } from '../../domain/hash';

const artworkCache = new Map<string, number>();

/** The hash varies the scenery between countries, since the catalog is ordered by archetype. */
function pickCountryArtwork(countryCode: string): number {
  const scenarios = getAllScenarios().filter(
    (scenario) => getRegionTemplate(scenario).countryCode === countryCode,
  );
  return getScenarioArtwork(scenarios[hashText(countryCode) % scenarios.length]?.id ?? '');
}

/** Returns the picture of one of the country's scenarios. */
export function getCountryArtwork(countryCode: string): number {
  const artwork = artworkCache.get(countryCode) ?? pickCountryArtwork(countryCode);
  artworkCache.set(countryCode, artwork);
  return artwork;
}
