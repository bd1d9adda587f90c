import { getAllScenarios } from '../../../app/catalog/scenarios';
import { getListScenarios, getListVariantKind } from '../../../app/domain/discovery/lists';
import { COLLECTION_IDS } from '../../../app/types/catalog';
import { createScenario } from '../scenarioFixtures';

test.each(COLLECTION_IDS)('the %s collection holds 60 to 400 scenarios', (collectionId) => {
  const scenarioCount = getListScenarios(getAllScenarios(), collectionId).length;
  expect(scenarioCount).toBeGreaterThanOrEqual(60);
  expect(scenarioCount).toBeLessThanOrEqual(400);
});

test.each([
  ['oneDay', { idealDayCount: 1 }, { idealDayCount: 2 }],
  ['weekend', { idealDayCount: 2 }, { idealDayCount: 3 }],
  ['longer', { idealDayCount: 3 }, { idealDayCount: 2 }],
  ['noCrowd', { crowd: 'low' }, { crowd: 'medium' }],
  ['family', { familyFriendly: true }, { familyFriendly: false }],
  ['foodWalk', { reasonKeys: ['localFood'] }, { reasonKeys: ['museums'] }],
  ['photoWalk', { reasonKeys: ['photography'] }, { reasonKeys: ['museums'] }],
  ['creativeReset', { secondaryArchetypeId: 'creativeEscape' }, {}],
  ['quietNature', { archetypeId: 'mountainReset' }, { archetypeId: 'coastalBreak' }],
  ['quietNature', { crowd: 'low' }, { crowd: 'medium' }],
  [
    'cityEnergy',
    { archetypeId: 'oldTownWeekend', energy: 'medium' },
    { archetypeId: 'cityWander', energy: 'low' },
  ],
  ['forestHideaway', { archetypeId: 'forestHideaway' }, { secondaryArchetypeId: 'forestHideaway' }],
])('%s includes %j and excludes %j', (listId, includedFields, excludedFields) => {
  const included = createScenario(includedFields);
  expect(getListScenarios([included, createScenario(excludedFields)], listId)).toEqual([included]);
});

test('a themed collection has the matching variant', () => {
  expect(getListVariantKind('foodWalk')).toBe('foodSlow');
});

test('an archetype list has no variant of its own', () => {
  expect(getListVariantKind('lakeSilence')).toBeUndefined();
});
