import fc from 'fast-check';
import { drawScenario } from '../../../app/domain/discovery/surprise';
import { createScenario, profileArbitrary, PROPERTY_OPTIONS } from '../scenarioFixtures';

const scenarios = ['lakeSilence', 'cityWander', 'coastalBreak', 'adventureDay'].map((archetypeId) =>
  createScenario({ id: archetypeId, archetypeId, secondaryArchetypeId: undefined }),
);

/** Returns how often each scenario is drawn over 100 evenly spaced random values. */
function countDraws(result) {
  const drawnScenarios = Array.from({ length: 100 }, (_, index) =>
    drawScenario(scenarios, result, { randomValue: (index + 0.5) / 100, previousScenarioId: null }),
  );
  return scenarios.map((scenario) => drawnScenarios.filter((drawn) => drawn === scenario).length);
}

test('draws uniformly before any quiz', () => {
  expect(countDraws(null)).toEqual([25, 25, 25, 25]);
});

test('draws in proportion to the match score', () => {
  const scores = { lakeSilence: 75, cityWander: 25, coastalBreak: 0, adventureDay: 0 };
  expect(countDraws({ scores, primaryId: 'lakeSilence', secondaryId: 'cityWander' })).toEqual([75, 25, 0, 0]);
});

test('always draws a scenario other than the previous one', () => {
  const randomValueArbitrary = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  fc.assert(
    fc.property(
      profileArbitrary,
      randomValueArbitrary,
      fc.constantFrom(...scenarios),
      ({ result }, randomValue, previous) => {
        const drawn = drawScenario(scenarios, result, { randomValue, previousScenarioId: previous.id });
        expect(scenarios.filter((scenario) => scenario !== previous)).toContain(drawn);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('repeats the previous scenario when it is the only one', () => {
  const [scenario] = scenarios;
  expect(drawScenario([scenario], null, { randomValue: 0.5, previousScenarioId: scenario.id })).toBe(
    scenario,
  );
});
