import { QUIZ_QUESTIONS } from '../../app/catalog/quizQuestions';
import { getChosenOptions, roundShares, scoreQuiz } from '../../app/domain/quiz';
import { assertForAllProfiles } from './scenarioFixtures';

const createOption = (weights) => ({ id: 'viewWater', weights, reasonKeys: [] });
const sumValues = (record) => Object.values(record).reduce((sum, value) => sum + value, 0);

describe('scoreQuiz', () => {
  test('normalizes summed weights to shares', () => {
    const { scores } = scoreQuiz([
      createOption({ lakeSilence: 2 }),
      createOption({ lakeSilence: 1, cityWander: 1 }),
    ]);
    expect(scores).toMatchObject({ lakeSilence: 75, cityWander: 25, adventureDay: 0 });
  });

  test('returns shares that total 100', () => {
    assertForAllProfiles(({ result }) => expect(sumValues(result.scores)).toBeCloseTo(100));
  });

  test('selects the two highest shares', () => {
    const result = scoreQuiz([createOption({ forestHideaway: 1, adventureDay: 3, cityWander: 2 })]);
    expect(result).toMatchObject({ primaryId: 'adventureDay', secondaryId: 'cityWander' });
  });

  test('gives a tie to the archetype listed first', () => {
    const result = scoreQuiz([createOption({ adventureDay: 1, lakeSilence: 1, mountainReset: 1 })]);
    expect(result).toMatchObject({ primaryId: 'mountainReset', secondaryId: 'lakeSilence' });
  });

  test('has no secondary archetype when only one has a share', () => {
    expect(scoreQuiz([createOption({ lakeSilence: 1 })]).secondaryId).toBeNull();
  });

  test('records the option ids', () => {
    expect(scoreQuiz([createOption({ lakeSilence: 1 })]).optionIds).toEqual(['viewWater']);
  });

  test('rejects an empty list of options', () => {
    expect(() => scoreQuiz([])).toThrow(RangeError);
  });
});

describe('roundShares', () => {
  test('rounds up the largest remainder', () => {
    const { scores } = scoreQuiz([createOption({ lakeSilence: 4, cityWander: 1, adventureDay: 2 })]);
    expect(roundShares(scores)).toMatchObject({ lakeSilence: 57, cityWander: 14, adventureDay: 29 });
  });

  test('returns shares that total exactly 100', () => {
    assertForAllProfiles(({ result }) => expect(sumValues(roundShares(result.scores))).toBe(100));
  });

  test('changes each share by less than 1', () => {
    assertForAllProfiles(({ result: { scores } }) =>
      Object.entries(roundShares(scores)).every(([id, share]) => Math.abs(share - scores[id]) < 1),
    );
  });
});

describe('getChosenOptions', () => {
  const getChosenIds = (optionIds) => getChosenOptions(QUIZ_QUESTIONS, optionIds).map((option) => option.id);

  test('returns options in question order', () => {
    expect(getChosenIds(['lengthDay', 'viewSea'])).toEqual(['viewSea', 'lengthDay']);
  });

  test('ignores an unknown id', () => {
    expect(getChosenIds(['viewMoon', 'viewSea'])).toEqual(['viewSea']);
  });
});
