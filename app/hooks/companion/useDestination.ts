import { useState } from 'react';
import { getCountry } from '../../catalog/countries';
import { getRegionTemplate } from '../../catalog/regions';
import { getScenario } from '../../catalog/scenarios';
import type { RegionTemplate } from '../../types/catalog';
import { useNextTrip } from '../trips/useTrip';

export type Destination = Pick<RegionTemplate, 'countryCode' | 'languageCode'>;

/** Returns the country with its main language. */
export function getCountryDestination(countryCode: string): Destination {
  return { countryCode, languageCode: getCountry(countryCode).languageCode };
}

/** Undefined without a next trip, and when this release does not have the trip's scenario. */
export function useNextTripRegion(): RegionTemplate | undefined {
  const nextTrip = useNextTrip();
  const scenario = nextTrip && getScenario(nextTrip.scenarioId);
  return scenario && getRegionTemplate(scenario);
}

/** The user's choice, else `initialDestination`, else the region of the next trip. */
export function useDestination(
  initialDestination: Destination | undefined,
): [Destination | undefined, (destination: Destination) => void] {
  const nextTripRegion = useNextTripRegion();
  const [chosenDestination, setChosenDestination] = useState<Destination>();
  return [chosenDestination ?? initialDestination ?? nextTripRegion, setChosenDestination];
}
