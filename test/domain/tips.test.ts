import fc from 'fast-check';

import { getTipIds } from '../../app/domain/tips';
import tipTexts from '../../app/i18n/locales/en/tips.json';
import { assertForAllProfiles, createProfile, profileArbitrary, PROPERTY_OPTIONS } from './scenarioFixtures';

describe('getTipIds', () => {
  test('returns three distinct tips', () => {
    assertForAllProfiles((profile) => new Set(getTipIds(profile)).size === 3);
  });

  test('returns three tips for a result with no secondary archetype', () => {
    expect(getTipIds(createProfile(['lengthDay']))).toHaveLength(3);
  });

  test('starts with a tip for the primary archetype', () => {
    expect(getTipIds(createProfile(['viewSea']))[0]).toMatch(/^coast/);
  });

  test('includes a tip for the secondary archetype', () => {
    expect(getTipIds(createProfile(['viewTrees']))).toContainEqual(expect.stringMatching(/^mountain/));
  });

  test('responds to an answer', () => {
    expect(getTipIds(createProfile(['viewSea', 'companyChildren']))).toContain('childrenSnacks');
  });

  test('omits secondary family tips when no children travel', () => {
    expect(getTipIds(createProfile(['eveningBeach']))).not.toContainEqual(expect.stringMatching(/^family/));
  });
});

describe('tip texts', () => {
  test('are exactly the tips that profiles receive', () => {
    const usedIds = new Set(
      fc.sample(profileArbitrary, { ...PROPERTY_OPTIONS, numRuns: 3000 }).flatMap(getTipIds),
    );
    expect([...usedIds].sort()).toEqual(Object.keys(tipTexts).sort());
  });

  test('have at most 100 characters', () => {
    expect(Object.values(tipTexts).filter((text) => text.length > 100)).toEqual([]);
  });
});
