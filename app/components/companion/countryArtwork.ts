import { getRegionTemplate } from '../../catalog/regions';
import { getAllScenarios } from '../../catalog/scenarios';
import { getScenarioArtwork } from '../../constants/artwork';
import { hashText } from '../../domain/hash';

/** Returns the picture of one of the country's scenarios. The hash varies the scenery between countries. */
export function getCountryArtwork(countryCode: string): number {
  const scenarios = getAllScenarios().filter(
    (scenario) => getRegionTemplate(scenario).countryCode === countryCode,
  );
  return getScenarioArtwork(scenarios[hashText(countryCode) % scenarios.length]?.id ?? '');
}
