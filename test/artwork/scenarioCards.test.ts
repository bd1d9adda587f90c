import { getScenarioArtwork } from '../../app/constants/artwork';
import { CARD_IMAGES } from '../../app/constants/artwork/cardImages.generated';
import scenarioCards from '../../app/constants/artwork/scenarioCards.generated.json';
import { rankScenarios } from '../../app/domain/matching';
import { ARCHETYPE_IDS, type Scenario } from '../../app/types/catalog';
import type { QuizResult } from '../../app/types/quiz';
import { getCountryCode } from '../../scripts/artwork/catalog/architecture';
import { readScenarios } from '../../scripts/artwork/catalog/scenarios';
import { formatSettingKey, getSetting } from '../../scripts/artwork/catalog/setting';
import { getIds } from '../collections';

const scenarios = readScenarios();
const cardIdByScenarioId: Record<string, string> = scenarioCards;

function getCardId({ id }: Scenario): string {
  return cardIdByScenarioId[id] ?? '';
}

function findScenariosWithCard(cardIdPattern: RegExp): Scenario[] {
  const matches = scenarios.filter((scenario) => cardIdPattern.test(getCardId(scenario)));
  expect(matches).not.toHaveLength(0);
  return matches;
}

describe('getScenarioArtwork', () => {
  test('returns the assigned card for every scenario', () => {
    for (const scenario of scenarios) {
      expect(CARD_IMAGES).toHaveProperty([getCardId(scenario)]);
      expect(getScenarioArtwork(scenario.id)).toBe(CARD_IMAGES[getCardId(scenario)]);
    }
  });

  test.each(['xx-unknown', '', 'constructor'])('returns a card for the unknown id %p', (scenarioId) => {
    expect(getScenarioArtwork(scenarioId)).toBeDefined();
  });
});

describe('card suitability', () => {
  test('every card belongs to the setting of its scenario', () => {
    const mismatches = scenarios.filter(
      (scenario) => getCardId(scenario).replace(/-\d+$/, '') !== formatSettingKey(getSetting(scenario)),
    );
    expect(getIds(mismatches)).toEqual([]);
  });

  test('tropical cards appear only in tropical landscapes', () => {
    const mismatches = findScenariosWithCard(/-tropical-/).filter(
      ({ landscape }) => landscape !== 'tropical',
    );
    expect(getIds(mismatches)).toEqual([]);
  });

  test('cards with snow never appear in tropical landscapes', () => {
    const mismatches = findScenariosWithCard(/-(alpine|nordic|winter)-/).filter(
      ({ landscape }) => landscape === 'tropical',
    );
    expect(getIds(mismatches)).toEqual([]);
  });

  test('winter cards appear only where midwinter is a best month', () => {
    const mismatches = findScenariosWithCard(/-winter-/).filter(
      ({ bestMonths, latitude }) => !bestMonths.includes(latitude > 0 ? 1 : 7),
    );
    expect(getIds(mismatches)).toEqual([]);
  });

  test('cards with churches never appear in Japan, China, Thailand, Morocco or Türkiye', () => {
    const churchCards = /-\w+-(european|british|dutch|nordic|mediterranean|aegean|colonial)-/;
    const mismatches = findScenariosWithCard(churchCards).filter((scenario) =>
      ['jp', 'cn', 'th', 'ma', 'tr'].includes(getCountryCode(scenario)),
    );
    expect(getIds(mismatches)).toEqual([]);
  });

  test('sea cards never appear for an inland adventure', () => {
    const mismatches = findScenariosWithCard(/^(beach|cliffs|harbor)-/).filter(
      ({ archetypeId, reasonKeys }) =>
        archetypeId === 'adventureDay' && !reasonKeys.includes('seaAir') && !reasonKeys.includes('beaches'),
    );
    expect(getIds(mismatches)).toEqual([]);
  });
});

describe.each(ARCHETYPE_IDS)('card variety of %s', (archetypeId) => {
  const archetypeScenarios = scenarios.filter((scenario) => scenario.archetypeId === archetypeId);

  test('uses at least 16 cards', () => {
    expect(new Set(archetypeScenarios.map(getCardId)).size).toBeGreaterThanOrEqual(16);
  });

  test('gives at least 90% of scenarios a card that is unique within their archetype pair', () => {
    const pairCards = new Set(
      archetypeScenarios.map((scenario) => `${scenario.secondaryArchetypeId} ${getCardId(scenario)}`),
    );
    expect(pairCards.size / archetypeScenarios.length).toBeGreaterThanOrEqual(0.9);
  });
});

test('fewer than 3% of adjacent matches in a top 20 share a card', () => {
  const zeroScores = Object.fromEntries(ARCHETYPE_IDS.map((id) => [id, 0])) as QuizResult['scores'];
  const isRepeatFlags = ARCHETYPE_IDS.flatMap((primaryId) =>
    ARCHETYPE_IDS.filter((id) => id !== primaryId).flatMap((secondaryId) => {
      const scores = { ...zeroScores, [primaryId]: 60, [secondaryId]: 40 };
      const result = {
        id: 'result',
        takenAt: '2027-06-01T00:00:00Z',
        scores,
        primaryId,
        secondaryId,
        optionIds: [],
      };
      const matches = rankScenarios(scenarios, { profile: { result, options: [] }, month: 6, home: null });
      const cardIds = matches.slice(0, 20).map(getCardId);
      return cardIds.slice(1).map((cardId, index) => cardId === cardIds[index]);
    }),
  );
  expect(isRepeatFlags.filter(Boolean).length / isRepeatFlags.length).toBeLessThan(0.03);
});
