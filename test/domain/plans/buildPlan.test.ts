import { buildPlan } from '../../../app/domain/plans/buildPlan';
import { CATEGORY_SENTENCE_IDS, FALLBACK_SENTENCE_IDS } from '../../../app/domain/plans/categorySentences';
import { createPointStep } from '../../../app/domain/plans/createPointStep';
import { getDefaultVariantKind, VARIANT_DAY_COUNTS } from '../../../app/domain/plans/variants';
import { IDEAL_DAY_COUNTS } from '../../../app/types/catalog';
import { createPoint, createScenario } from '../scenarioFixtures';

const createPoints = (overrides) =>
  Array.from({ length: 8 }, (_, index) => createPoint(`Point ${index}`, overrides));
const getSentenceIds = (overrides, variantKind) =>
  buildPlan(createScenario(overrides), variantKind).steps.map((step) => step.sentenceId);

describe('buildPlan', () => {
  test('returns equal plans for equal arguments', () => {
    expect(buildPlan(createScenario(), 'sevenDay')).toEqual(buildPlan(createScenario(), 'sevenDay'));
  });

  test.each([
    ['rainyDay', {}, 'fewIndoorSights'],
    ['lowEnergy', { effort: 'high' }, 'fewEasySights'],
    ['active', { effort: 'low' }, 'noDemandingSights'],
    ['noCrowd', { tags: ['busy'] }, 'fewQuietSights'],
    ['photoWalk', {}, 'fewTwilightSights'],
    ['foodSlow', {}, 'noMarket'],
    ['familyEasy', {}, 'fewFamilySights'],
    ['weekend', { duration: 'fullDay' }, 'arriveNightBefore'],
  ])('%s with points %j has the notice %s', (variantKind, overrides, expectedId) => {
    expect(
      buildPlan(createScenario({ pointsOfInterest: createPoints(overrides) }), variantKind).noticeId,
    ).toBe(expectedId);
  });

  test('has no notice when the destination suits the variant', () => {
    const scenario = createScenario({ pointsOfInterest: createPoints({ tags: ['indoor'] }) });
    expect(buildPlan(scenario, 'rainyDay')).not.toHaveProperty('noticeId');
  });

  test('fills a week with activities of the archetype', () => {
    expect(getSentenceIds({ archetypeId: 'cityWander' }, 'sevenDay')).toContain('cityLights');
  });

  test('offers stargazing where the scenario has starry skies', () => {
    expect(getSentenceIds({ reasonKeys: ['starrySkies'] }, 'sevenDay')).toContain('stargazing');
  });

  test('offers no stargazing elsewhere', () => {
    expect(getSentenceIds({ reasonKeys: ['stillWater'] }, 'sevenDay')).not.toContain('stargazing');
  });

  test.each([
    ['it-rome', 'pastaLunch'],
    ['jp-tokyo', 'noodlesLunch'],
  ])('describes noodles in %s with %s', (id, expectedId) => {
    expect(getSentenceIds({ id, dishCategories: ['noodles', 'sweet'] }, 'foodSlow')).toContain(expectedId);
  });

  test('titles a day by its content', () => {
    const scenario = createScenario({ pointsOfInterest: createPoints({ category: 'castle' }) });
    expect(buildPlan(scenario, 'oneDay').dayTitleIds).toEqual(['intoThePast']);
  });
});

describe('createPointStep', () => {
  const lake = createPoint('Lake Bohinj', { localName: 'Bohinjsko jezero', tags: ['anyHour'] });

  test('copies the day, time and heading', () => {
    expect(createPointStep(lake, 2, 'morning', [])).toMatchObject({
      day: 2,
      timeOfDay: 'morning',
      heading: { kind: 'point', name: 'Lake Bohinj', localName: 'Bohinjsko jezero', category: 'lake' },
    });
  });

  test('chooses a sentence for the time of day', () => {
    expect(createPointStep(lake, 1, 'dusk', []).sentenceId).toBe('duskLake');
  });

  test('gives a museum no dawn sentence', () => {
    const { sentenceId } = createPointStep(createPoint('Museum', { category: 'museum' }), 1, 'dawn', []);
    expect(CATEGORY_SENTENCE_IDS.museum).toContain(sentenceId);
  });

  test('avoids the sentences in use', () => {
    const [expectedId, ...usedIds] = CATEGORY_SENTENCE_IDS.lake;
    expect(createPointStep(lake, 1, 'morning', usedIds).sentenceId).toBe(expectedId);
  });

  test('repeats a sentence when all are in use', () => {
    const usedIds = [...CATEGORY_SENTENCE_IDS.lake, ...FALLBACK_SENTENCE_IDS];
    expect(CATEGORY_SENTENCE_IDS.lake).toContain(createPointStep(lake, 1, 'morning', usedIds).sentenceId);
  });
});

test.each(IDEAL_DAY_COUNTS)(
  'the default variant for an ideal day count of %i has that length',
  (idealDayCount) => {
    expect(VARIANT_DAY_COUNTS[getDefaultVariantKind({ idealDayCount })]).toBe(idealDayCount);
  },
);
