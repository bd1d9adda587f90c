import { filterEntries } from '../../../app/domain/journal/filterEntries';
import { createJournalEntry } from '../../fakes/records';

const lake = createJournalEntry({ title: 'A quiet lake', body: 'Herons at dawn' });
const cafe = createJournalEntry({ title: 'Café in Łódź', body: 'Quiet at noon', category: 'food' });
const ferry = createJournalEntry({ title: 'Ferry', tripId: 'trip-1' });
const TRIP_SEARCH_TEXTS = new Map([['trip-1', 'istanbul weekend']]);

const findEntries = (query, category = null, entries = [lake, cafe, ferry]) =>
  filterEntries(entries, { query, category }, TRIP_SEARCH_TEXTS);

describe('filterEntries', () => {
  test('returns every entry for a blank query', () => {
    expect(findEntries(' ')).toEqual([lake, cafe, ferry]);
  });

  test('searches titles and bodies', () => {
    expect(findEntries('quiet')).toEqual([lake, cafe]);
  });

  test('ignores case and diacritics', () => {
    expect(findEntries('LODZ')).toEqual([cafe]);
  });

  test('finds words that are spread over the entry and its trip title', () => {
    expect(findEntries('İstanbul ferry')).toEqual([ferry]);
  });

  test('requires the words that the trip title lacks', () => {
    expect(findEntries('istanbul lake')).toEqual([]);
  });

  test('combines the query with the category', () => {
    expect(findEntries('quiet', 'food')).toEqual([cafe]);
  });

  test('searches the new text of an edited entry', () => {
    findEntries('lake');
    expect(findEntries('lake', null, [{ ...lake, title: 'A river' }])).toEqual([]);
  });
});
