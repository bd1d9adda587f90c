import { getAllScenarios } from '../../../app/catalog/scenarios';
import { rankWeekendScenarios, WEEKEND_VARIANT_KINDS } from '../../../app/domain/discovery/weekend';
import { buildPlan } from '../../../app/domain/plans/buildPlan';
import { ARCHETYPE_IDS, LEVELS } from '../../../app/types/catalog';
import { createScenario } from '../scenarioFixtures';

const context = { month: 6, home: null };
const request = { archetypeId: 'lakeSilence', energy: 'low' };

const getProposals = (energy) =>
  ARCHETYPE_IDS.flatMap((archetypeId) =>
    rankWeekendScenarios(getAllScenarios(), { archetypeId, energy }, context),
  );

function getVisitedEfforts(scenario, energy) {
  const names = buildPlan(scenario, WEEKEND_VARIANT_KINDS[energy]).steps.map(({ heading }) => heading.name);
  return scenario.pointsOfInterest.filter(({ name }) => names.includes(name)).map(({ effort }) => effort);
}

describe.each(LEVELS)('%s energy', (energy) => {
  it.each(ARCHETYPE_IDS)('has several proposals for %s', (archetypeId) => {
    expect(rankWeekendScenarios(getAllScenarios(), { archetypeId, energy }, context).length).toBeGreaterThan(
      5,
    );
  });
});

test.each(['low', 'high'])('no %s-energy plan has a notice about missing sights', (energy) => {
  const unsuitable = getProposals(energy).filter(
    (scenario) => buildPlan(scenario, WEEKEND_VARIANT_KINDS[energy]).noticeId,
  );
  expect(unsuitable.map(({ id }) => id)).toEqual([]);
});

test('a medium-energy weekend visits no high-effort point', () => {
  const strenuous = getProposals('medium').filter((scenario) =>
    getVisitedEfforts(scenario, 'medium').includes('high'),
  );
  expect(strenuous.map(({ id }) => id)).toEqual([]);
});

test('a low-energy weekend visits only low-effort points', () => {
  expect(new Set(getProposals('low').flatMap((scenario) => getVisitedEfforts(scenario, 'low')))).toEqual(
    new Set(['low']),
  );
});

test('a high-energy weekend visits a demanding point', () => {
  const effortless = getProposals('high').filter((scenario) =>
    getVisitedEfforts(scenario, 'high').every((effort) => effort === 'low'),
  );
  expect(effortless.map(({ id }) => id)).toEqual([]);
});

test.each([
  ['is out of season', { bestMonths: [1] }],
  ['has the archetype only as secondary', { archetypeId: 'cityWander', secondaryArchetypeId: 'lakeSilence' }],
  ['has another energy level', { energy: 'medium' }],
])('a scenario that %s ranks lower', (_, fields) => {
  const scenarios = [createScenario({ id: 'it-lake', ...fields }), createScenario()];
  expect(rankWeekendScenarios(scenarios, request, context).map(({ id }) => id)).toEqual([
    'si-lake',
    'it-lake',
  ]);
});

test('a week-long scenario is not proposed', () => {
  expect(rankWeekendScenarios([createScenario({ idealDayCount: 7 })], request, context)).toEqual([]);
});

test('the home city is not proposed', () => {
  expect(rankWeekendScenarios([createScenario()], request, { month: 6, home: createScenario() })).toEqual([]);
});
