import type { Scenario } from '../../../app/types/catalog';
import type { Architecture } from '../types';

const COUNTRY_CODES_BY_ARCHITECTURE: [Architecture, string][] = [
  ['european', 'at ch cz de ee fr hu lt lv pl ro si sk'],
  ['british', 'gb ie'],
  ['dutch', 'be dk nl'],
  ['nordic', 'fi is no se'],
  ['mediterranean', 'bg es ge gr hr it me pt'],
  ['ottoman', 'tr'],
  ['desert', 'eg jo ke ma om tz'],
  ['eastAsian', 'cn jp kr tw vn'],
  ['tropicalAsian', 'id lk my sg th'],
  ['southAsian', 'in'],
  ['himalayan', 'np'],
  ['colonial', 'ar br cl co cr ec mx pe uy'],
  ['newWorld', 'au ca na nz us za'],
];

export function getCountryCode({ id }: Scenario): string {
  return id.slice(0, 2);
}

/** Returns the building style of the scenario's region. Throws for a country that has none. */
export function getArchitecture(scenario: Scenario): Architecture {
  const countryCode = getCountryCode(scenario);
  if (countryCode === 'fr' && scenario.landscape === 'mediterranean') return 'mediterranean';
  if (countryCode === 'gr' && scenario.reasonKeys.some((key) => key === 'seaAir' || key === 'beaches'))
    return 'aegean';
  const entry = COUNTRY_CODES_BY_ARCHITECTURE.find(([, countryCodes]) =>
    countryCodes.split(' ').includes(countryCode),
  );
  if (!entry)
    throw new Error(
      `COUNTRY_CODES_BY_ARCHITECTURE has no entry for "${countryCode}" (scenario ${scenario.id})`,
    );
  return entry[0];
}
