import fc from 'fast-check';

import { getAllScenarios } from '../../app/catalog/scenarios';
import { rankScenarios } from '../../app/domain/matching';
import { getReasonIds, REASON_WORDING_COUNT } from '../../app/domain/reasons';
import reasonTexts from '../../app/i18n/locales/en/reasons.json';
import { REASON_KEYS } from '../../app/types/catalog';
import {
  createProfile,
  createScenario,
  profileArbitrary,
  PROPERTY_OPTIONS,
  scenarioArbitrary,
} from './scenarioFixtures';

const LAKE_PROFILE = createProfile([
  'viewWater',
  'needSilence',
  'paceResting',
  'crowdNobody',
  'afternoonBoat',
  'eveningStars',
]);

const getReasonKeys = (scenario, { options }) => getReasonIds(scenario, options).map((id) => id.slice(0, -1));
const assertForAllPairs = (predicate) =>
  fc.assert(fc.property(scenarioArbitrary, profileArbitrary, predicate), PROPERTY_OPTIONS);

describe('getReasonIds', () => {
  test('names only traits that the destination has', () => {
    assertForAllPairs((scenario, profile) =>
      getReasonKeys(scenario, profile).every((key) => scenario.reasonKeys.includes(key)),
    );
  });

  test('names only traits that an answer asks for', () => {
    assertForAllPairs((scenario, profile) =>
      getReasonKeys(scenario, profile).every((key) =>
        profile.options.some(({ reasonKeys }) => reasonKeys.includes(key)),
      ),
    );
  });

  test('returns the two best matches', () => {
    const scenario = createScenario({ reasonKeys: ['museums', 'gardens', 'waterfalls', 'stillWater'] });
    expect(getReasonKeys(scenario, LAKE_PROFILE)).toEqual(['gardens', 'stillWater']);
  });

  test('prefers a distinctive trait to a common one', () => {
    const scenario = createScenario({ reasonKeys: ['stillWater', 'fewPeople', 'boatRides'] });
    expect(getReasonKeys(scenario, LAKE_PROFILE)).toEqual(['stillWater', 'boatRides']);
  });

  test('returns one id when one trait matches', () => {
    expect(getReasonKeys(createScenario({ reasonKeys: ['museums', 'stillWater'] }), LAKE_PROFILE)).toEqual([
      'stillWater',
    ]);
  });

  test('returns no id when no trait matches', () => {
    expect(getReasonIds(createScenario({ reasonKeys: ['museums'] }), LAKE_PROFILE.options)).toEqual([]);
  });

  test('gives the top 20 results at least 12 different reasons', () => {
    const results = rankScenarios(getAllScenarios(), { profile: LAKE_PROFILE, month: 6, home: null }).slice(
      0,
      20,
    );
    const reasons = results.map((scenario) => getReasonIds(scenario, LAKE_PROFILE.options).join());
    expect(new Set(reasons).size).toBeGreaterThanOrEqual(12);
  });
});

describe('reason texts', () => {
  test('are exactly the wordings of every reason key', () => {
    const expectedIds = REASON_KEYS.flatMap((key) =>
      Array.from({ length: REASON_WORDING_COUNT }, (_, index) => `${key}${index + 1}`),
    );
    expect(Object.keys(reasonTexts).sort()).toEqual(expectedIds.sort());
  });

  test('have at most 60 characters', () => {
    expect(Object.values(reasonTexts).filter((text) => text.length > 60)).toEqual([]);
  });
});
