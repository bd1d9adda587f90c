import { getAllScenarios } from '../../app/catalog/scenarios';
import { getMatchScore, rankScenarios } from '../../app/domain/matching';
import { assertForAllProfiles, createProfile, createScenario } from './scenarioFixtures';

const LJUBLJANA = { latitude: 46.05, longitude: 14.51 };

function getRankedIds(overridesList, context = {}) {
  const defaults = { profile: createProfile(['viewWater']), month: 6, home: null };
  return rankScenarios(overridesList.map(createScenario), { ...defaults, ...context }).map(({ id }) => id);
}

describe('getMatchScore', () => {
  const result = {
    scores: { lakeSilence: 50, forestHideaway: 30, cityWander: 20, adventureDay: 0 },
    primaryId: 'lakeSilence',
    secondaryId: 'forestHideaway',
  };

  test.each([
    ['lakeSilence', 'forestHideaway', 100],
    ['forestHideaway', 'lakeSilence', 82],
    ['lakeSilence', 'cityWander', 93],
    ['lakeSilence', undefined, 80],
    ['adventureDay', undefined, 0],
  ])('scores %s with %s as %i', (archetypeId, secondaryArchetypeId, expected) => {
    expect(getMatchScore(createScenario({ archetypeId, secondaryArchetypeId }), result)).toBe(expected);
  });

  test('reaches 100 when the result has no secondary archetype', () => {
    const singleResult = {
      scores: { lakeSilence: 100, forestHideaway: 0 },
      primaryId: 'lakeSilence',
      secondaryId: null,
    };
    expect(getMatchScore(createScenario(), singleResult)).toBe(100);
  });
});

describe('rankScenarios with a profile', () => {
  const rankCatalog = (profile) => rankScenarios(getAllScenarios(), { profile, month: 1, home: LJUBLJANA });

  test('orders scores from at most 100 downwards', () => {
    assertForAllProfiles((profile) => {
      const scores = rankCatalog(profile).map((scenario) => getMatchScore(scenario, profile.result));
      return scores.every((score, index) => score <= (scores[index - 1] ?? 100));
    });
  });

  test('returns every scenario once', () => {
    assertForAllProfiles((profile) => {
      const ranked = rankCatalog(profile);
      return ranked.length === getAllScenarios().length && new Set(ranked).size === ranked.length;
    });
  });

  test.each([
    ['crowd', 'crowdNobody', { crowd: 'high' }],
    ['energy', 'paceResting', { energy: 'high' }],
    ['children', 'companyChildren', { familyFriendly: false }],
    ['length', 'lengthThreeDays', { idealDayCount: 7 }],
  ])('breaks a tie by fit with the %s answer before season', (_, optionId, mismatch) => {
    const profile = createProfile(['viewWater', optionId]);
    expect(
      getRankedIds(
        [
          { id: 'at-a', ...mismatch },
          { id: 'si-b', bestMonths: [1] },
        ],
        { profile },
      ),
    ).toEqual(['si-b', 'at-a']);
  });

  test('breaks a tie by season before distance', () => {
    const scenarios = [
      { id: 'at-near', bestMonths: [1] },
      { id: 'se-far', latitude: 60 },
    ];
    expect(getRankedIds(scenarios, { home: LJUBLJANA })).toEqual(['se-far', 'at-near']);
  });

  test('treats January as the month after December', () => {
    const scenarios = [
      { id: 'at-a', bestMonths: [2] },
      { id: 'si-b', bestMonths: [1] },
    ];
    expect(getRankedIds(scenarios, { month: 12 })).toEqual(['si-b', 'at-a']);
  });

  test('breaks a tie by distance before id', () => {
    expect(getRankedIds([{ id: 'ar-far', latitude: -40 }, { id: 'si-near' }], { home: LJUBLJANA })).toEqual([
      'si-near',
      'ar-far',
    ]);
  });

  test('breaks the last tie by id', () => {
    expect(getRankedIds([{ id: 'si-b' }, { id: 'at-a' }])).toEqual(['at-a', 'si-b']);
  });

  test('alternates countries within one score', () => {
    const scenarios = ['at-a', 'at-b', 'at-c', 'si-a', 'si-b'].map((id) => ({ id }));
    expect(getRankedIds(scenarios)).toEqual(['at-a', 'si-a', 'at-b', 'si-b', 'at-c']);
  });

  test('does not alternate countries across scores', () => {
    const scenarios = [{ id: 'at-a' }, { id: 'at-b' }, { id: 'si-a', archetypeId: 'cityWander' }];
    expect(getRankedIds(scenarios)).toEqual(['at-a', 'at-b', 'si-a']);
  });

  test('accepts an empty list', () => {
    expect(getRankedIds([])).toEqual([]);
  });
});

describe.each([
  ['no home city', null],
  ['a home city', LJUBLJANA],
])('rankScenarios with no profile and %s', (_, home) => {
  const ranked = rankScenarios(getAllScenarios(), { profile: null, month: 6, home });

  test('puts in-season scenarios first', () => {
    const flags = ranked.map(({ bestMonths }) => bestMonths.includes(6));
    expect(flags.lastIndexOf(true)).toBe(flags.indexOf(false) - 1);
  });

  test('mixes archetypes at the start', () => {
    expect(new Set(ranked.slice(0, 10).map(({ archetypeId }) => archetypeId)).size).toBeGreaterThanOrEqual(8);
  });

  test('separates scenarios of one country at the start', () => {
    const countries = ranked.slice(0, 20).map(({ id }) => id.slice(0, 2));
    expect(countries.filter((country, index) => country === countries[index - 1])).toEqual([]);
  });
});
