import fc from 'fast-check';
import { sortEntries } from '../../../app/domain/journal/sortEntries';
import { getInsights } from '../../../app/domain/journal/insights';
import { createJournalEntries, createJournalEntry, createTrip } from '../../fakes/records';
import { PROPERTY_OPTIONS } from '../scenarioFixtures';

const createTaggedEntries = (tag, archetypeIds) =>
  archetypeIds.map((archetypeId) => createJournalEntry({ tag, archetypeId }));
const getMemoryTrips = (trips) => getInsights(createJournalEntries(3), trips).memoryTrips;

describe('getInsights', () => {
  test('returns null for two entries', () => {
    expect(getInsights(createJournalEntries(2), [])).toBeNull();
  });

  test('counts entries by tag', () => {
    const entries = [
      ...createJournalEntries(2, { tag: 'repeat' }),
      ...createJournalEntries(1, { tag: 'memory' }),
      ...createJournalEntries(1),
    ];
    expect(getInsights(entries, []).tagCounts).toEqual({ repeat: 2, avoid: 0, memory: 1 });
  });

  test('counts entries by category', () => {
    const entries = [
      ...createJournalEntries(2, { category: 'food' }),
      ...createJournalEntries(1, { category: 'people' }),
    ];
    expect(getInsights(entries, []).categoryCounts).toEqual({
      place: 0,
      food: 2,
      people: 1,
      feeling: 0,
      practical: 0,
    });
  });

  test('ranks repeat patterns by entry count', () => {
    const entries = createTaggedEntries('repeat', ['forestHideaway', 'cityWander', 'cityWander']);
    expect(getInsights(entries, []).repeatPatterns).toEqual([
      { archetypeId: 'cityWander', entryCount: 2 },
      { archetypeId: 'forestHideaway', entryCount: 1 },
    ]);
  });

  test('keeps three patterns, and gives a tie to the archetype listed first', () => {
    const entries = createTaggedEntries('avoid', [
      'adventureDay',
      'lakeSilence',
      'cityWander',
      'forestHideaway',
    ]);
    const archetypeIds = getInsights(entries, []).avoidPatterns.map((pattern) => pattern.archetypeId);
    expect(archetypeIds).toEqual(['forestHideaway', 'cityWander', 'lakeSilence']);
  });

  test('finds no pattern in entries without an archetype', () => {
    expect(getInsights(createJournalEntries(3, { tag: 'repeat' }), []).repeatPatterns).toEqual([]);
  });

  test('lists memory notes with the latest trip first', () => {
    const trips = ['2027-04-01', '2026-01-01'].map((startDate) =>
      createTrip({ startDate, status: 'Completed', memoryNote: 'Mist' }),
    );
    expect(getMemoryTrips(trips)).toEqual(trips);
  });

  test.each([
    ['a trip that is no longer completed', { status: 'Packed', memoryNote: 'Mist' }],
    ['a blank note', { status: 'Completed', memoryNote: ' ' }],
  ])('lists no memory note for %s', (_, fields) => {
    expect(getMemoryTrips([createTrip(fields)])).toEqual([]);
  });

  test('lists the three latest memory entries in any stored order', () => {
    const yearsArbitrary = fc.uniqueArray(fc.integer({ min: 1990, max: 2027 }), { minLength: 3 });
    const property = fc.property(yearsArbitrary, (years) => {
      const entries = years.map((year) => createJournalEntry({ tag: 'memory', date: `${year}-05-01` }));
      expect(getInsights(entries, []).memoryEntries).toEqual(sortEntries(entries).slice(0, 3));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
