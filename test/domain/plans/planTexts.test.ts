import {
  ARCHETYPE_ACTIVITIES,
  COMMON_ACTIVITIES,
  TRAIT_ACTIVITIES,
  VARIANT_ACTIVITIES,
} from '../../../app/domain/plans/activityPools';
import { CATEGORY_SENTENCE_IDS, FALLBACK_SENTENCE_IDS } from '../../../app/domain/plans/categorySentences';
import { CONTEXT_SENTENCES } from '../../../app/domain/plans/contextSentences';
import planTexts from '../../../app/i18n/locales/en/plans.json';
import { getCatalogCases, getGeneratedCases } from './planCases';

const plans = [...getCatalogCases(), ...getGeneratedCases()].map(({ plan }) => plan);
const steps = plans.flatMap((plan) => plan.steps);
const pooledActivityIds = [ARCHETYPE_ACTIVITIES, TRAIT_ACTIVITIES, VARIANT_ACTIVITIES, [COMMON_ACTIVITIES]]
  .flatMap(Object.values)
  .flatMap(Object.values)
  .flat();

const USED_IDS = {
  activities: [...pooledActivityIds, ...steps.map(({ heading }) => heading.activityId)],
  sentences: [
    ...pooledActivityIds,
    ...FALLBACK_SENTENCE_IDS,
    ...Object.values(CATEGORY_SENTENCE_IDS).flat(),
    ...Object.values(CONTEXT_SENTENCES).flatMap((sentences) => sentences.map(({ id }) => id)),
    ...steps.map((step) => step.sentenceId),
  ],
  dayTitles: plans.flatMap((plan) => plan.dayTitleIds),
  notices: plans.map((plan) => plan.noticeId),
};

describe.each(Object.keys(USED_IDS))('plan %s', (section) => {
  const usedIds = new Set(USED_IDS[section].filter(Boolean));
  const texts = planTexts[section];

  test('have a text for every id in use', () => {
    expect([...usedIds].filter((id) => !texts[id])).toEqual([]);
  });

  test('have no unused text', () => {
    expect(Object.keys(texts).filter((id) => !usedIds.has(id))).toEqual([]);
  });

  test('have no duplicate text', () => {
    expect(Object.values(texts).filter((text, index, all) => all.indexOf(text) !== index)).toEqual([]);
  });

  test('have at most 85 characters', () => {
    expect(Object.values(texts).filter((text) => text.length > 85)).toEqual([]);
  });
});
