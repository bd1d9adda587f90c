import { QUIZ_QUESTIONS } from '../../app/catalog/quizQuestions';
import { getChosenOptions, scoreQuiz } from '../../app/domain/quiz';
import questionTexts from '../../app/i18n/locales/en/questions.json';
import { ARCHETYPE_IDS, REASON_KEYS } from '../../app/types/catalog';
import { QUIZ_OPTION_IDS_BY_QUESTION } from '../../app/types/quiz';

const ALL_OPTIONS = QUIZ_QUESTIONS.flatMap((question) => question.options);

describe('quiz questions', () => {
  test('have the declared question and option ids', () => {
    const entries = QUIZ_QUESTIONS.map(({ id, options }) => [id, options.map((option) => option.id)]);
    expect(entries).toEqual(Object.entries(QUIZ_OPTION_IDS_BY_QUESTION));
  });

  test('give every option a positive weight', () => {
    expect(ALL_OPTIONS.filter(({ weights }) => !Object.values(weights).some((weight) => weight > 0))).toEqual(
      [],
    );
  });

  test('ask for every reason key', () => {
    expect(new Set(ALL_OPTIONS.flatMap((option) => option.reasonKeys))).toEqual(new Set(REASON_KEYS));
  });

  test.each(QUIZ_QUESTIONS.map(({ id }) => id))('have a title and a hint for %s', (id) => {
    expect(questionTexts[id]).toEqual({ title: expect.any(String), hint: expect.any(String) });
  });

  test('have exactly one label for each option', () => {
    expect(Object.keys(questionTexts.options)).toEqual(ALL_OPTIONS.map((option) => option.id));
  });

  test('have labels of at most 24 characters', () => {
    expect(Object.values(questionTexts.options).filter((label) => label.length > 24)).toEqual([]);
  });
});

describe('quiz balance over all 65,536 combinations', () => {
  const results = QUIZ_QUESTIONS.reduce(
    (combinations, { options }) =>
      combinations.flatMap((chosen) => options.map((option) => [...chosen, option])),
    [[]],
  ).map(scoreQuiz);

  test.each(ARCHETYPE_IDS)('%s wins between 5 and 16 percent', (archetypeId) => {
    const winRate = results.filter((result) => result.primaryId === archetypeId).length / results.length;
    expect(winRate).toBeGreaterThanOrEqual(0.05);
    expect(winRate).toBeLessThanOrEqual(0.16);
  });

  test('travelling with children makes the family trip a top archetype in most results', () => {
    const withChildren = results.filter((result) => result.optionIds.includes('companyChildren'));
    const familyResults = withChildren.filter(({ primaryId, secondaryId }) =>
      [primaryId, secondaryId].includes('softFamilyTrip'),
    );
    expect(familyResults.length / withChildren.length).toBeGreaterThan(0.8);
  });

  test('water, silence, nobody and a boat give lake silence whatever else is chosen', () => {
    const lakeIds = ['viewWater', 'needSilence', 'crowdNobody', 'afternoonBoat'];
    const lakeResults = results.filter(({ optionIds }) => lakeIds.every((id) => optionIds.includes(id)));
    expect(new Set(lakeResults.map((result) => result.primaryId))).toEqual(new Set(['lakeSilence']));
  });
});

test.each([
  ['forestHideaway', ['viewTrees', 'needSilence', 'eveningStars']],
  ['mountainReset', ['needSilence', 'paceClimbing', 'afternoonRidge']],
  ['cityWander', ['viewRooftops', 'paceExploring', 'crowdCity']],
  ['coastalBreak', ['viewSea', 'paceResting', 'eveningBeach']],
  ['oldTownWeekend', ['viewRooftops', 'crowdCafes', 'lengthWeekend']],
  ['villageSlowTrip', ['paceStrolling', 'crowdLocals', 'eveningDinner']],
  ['creativeEscape', ['needInspiration', 'afternoonSketchbook']],
  ['adventureDay', ['needThrill', 'paceClimbing', 'lengthDay']],
  ['softFamilyTrip', ['viewSea', 'needTogetherness', 'companyChildren']],
])('typical answers give %s', (expectedId, optionIds) => {
  expect(scoreQuiz(getChosenOptions(QUIZ_QUESTIONS, optionIds)).primaryId).toBe(expectedId);
});
