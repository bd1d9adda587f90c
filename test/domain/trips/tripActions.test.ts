import fc from 'fast-check';
import { deleteTrip } from '../../../app/domain/trips/deleteTrip';
import { duplicateTrip } from '../../../app/domain/trips/duplicateTrip';
import { getTripTiming } from '../../../app/domain/trips/nextTrip';
import { sortTrips } from '../../../app/domain/trips/sortTrips';
import { appendNote, mergeNoteDraft } from '../../../app/domain/trips/tripNotes';
import { needsPackingWarning } from '../../../app/domain/trips/tripStatus';
import { createCopyTitle, toStoredTitle } from '../../../app/domain/trips/tripTitle';
import {
  createBudgetCategory,
  createChecklist,
  createContext,
  createJournalEntry,
  createTrip,
  createUserData,
} from '../../fakes/records';
import { createStep } from './plannedTrip';

const TODAY = '2027-05-30';
const COPY = { id: 'copy', title: 'Lake (copy)' };
const formatCopyTitle = (title) => `${title} (copy)`;

const DATA = createUserData({
  trips: [
    createTrip({
      status: 'Completed',
      notes: 'Early boat',
      startDate: '2027-06-11',
      steps: [createStep('Swim', 1, 'morning', { checked: true })],
      dayBagPresetId: 'lake',
      challengeIds: ['sketch'],
      checkedChallengeIds: ['sketch'],
    }),
  ],
  checklist: createChecklist('packing', 2, 2),
  budget: [createBudgetCategory({ spent: 500 })],
  journal: [createJournalEntry({ tripId: 'trip-1', archetypeId: 'lakeSilence' })],
});

describe('duplicateTrip', () => {
  const change = duplicateTrip(DATA, 'trip-1', COPY, createContext());

  it('copies the notes, date, day bag and challenges to an Idea', () => {
    expect(change.trips[1]).toMatchObject({
      ...COPY,
      status: 'Idea',
      notes: 'Early boat',
      startDate: '2027-06-11',
      dayBagPresetId: 'lake',
      challengeIds: ['sketch'],
    });
  });

  it('resets every checked state', () => {
    expect(change.trips[1]).toMatchObject({ steps: [{ checked: false }], checkedChallengeIds: [] });
    expect(change.checklist.slice(2)).toMatchObject([
      { tripId: 'copy', checked: false },
      { tripId: 'copy', checked: false },
    ]);
  });

  it('copies the whole budget', () => {
    expect(change.budget[1]).toMatchObject({ tripId: 'copy', planned: 10_000, spent: 500 });
  });

  it('changes nothing when the copy exists', () => {
    expect(duplicateTrip({ ...DATA, ...change }, 'trip-1', COPY, createContext())).toEqual({});
  });
});

describe('deleteTrip', () => {
  const data = { ...DATA, ...duplicateTrip(DATA, 'trip-1', COPY, createContext()) };
  const change = deleteTrip(data, 'trip-1');

  it('removes the checklists and budget of that trip only', () => {
    expect([...change.checklist, ...change.budget].map((record) => record.tripId)).toEqual([
      'copy',
      'copy',
      'copy',
    ]);
  });

  it('unlinks journal entries and keeps their archetype', () => {
    expect(change.journal).toMatchObject([{ tripId: null, archetypeId: 'lakeSilence' }]);
  });
});

describe('trip titles', () => {
  it.each([
    ['  Lake days ', 'Lake days'],
    [' \u3000 ', null],
    ['Scenario title', null],
  ])('stores %j as %j', (text, expectedTitle) => {
    expect(toStoredTitle(text, 'Scenario title')).toBe(expectedTitle);
  });

  it.each(['😀', '🇸🇮', '👍🏽', '👩‍👩‍👧', 'e\u0301'])('does not split %s in the title of a copy', (character) => {
    const prefix = 'a'.repeat(54 - character.length);
    expect(createCopyTitle(`${prefix}${character}bbbbb`, formatCopyTitle)).toBe(`${prefix} (copy)`);
  });

  it('fits the title of any copy in 60 code units', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }), (title) => {
        const copyTitle = createCopyTitle(title, formatCopyTitle);
        return copyTitle.length <= 60 && copyTitle.endsWith('(copy)') && copyTitle.isWellFormed();
      }),
      { seed: 6 },
    );
  });
});

it.each([
  ['Planned', 'Packed', 1, true],
  ['Idea', 'Completed', 1, true],
  ['Planned', 'Packed', null, true],
  ['Planned', 'Packed', 0, false],
  ['Idea', 'Planned', 1, false],
  ['Packed', 'Completed', 1, false],
  ['Completed', 'Packed', 1, false],
])('needsPackingWarning(%s, %s, %s) is %s', (fromStatus, toStatus, unpackedItemCount, expected) => {
  expect(needsPackingWarning(fromStatus, toStatus, unpackedItemCount)).toBe(expected);
});

describe('sortTrips', () => {
  const data = createUserData({
    trips: [
      createTrip({ id: 'past', status: 'Completed', startDate: '2027-01-01' }),
      createTrip({ id: 'later', status: 'Planned', startDate: '2027-09-01' }),
      createTrip({ id: 'today', status: 'Packed', startDate: TODAY }),
      createTrip({ id: 'undated' }),
    ],
    budget: [createBudgetCategory({ tripId: 'later' })],
  });

  it.each([
    ['status', ['undated', 'later', 'today', 'past']],
    ['readiness', ['later', 'today', 'past', 'undated']],
    ['date', ['today', 'later', 'undated', 'past']],
  ])('sorts by %s', (order, expectedIds) => {
    expect(sortTrips(data, order, TODAY).map((trip) => trip.id)).toEqual(expectedIds);
  });
});

it.each([
  [null, { kind: 'undated' }],
  ['2027-06-11', { kind: 'upcoming', daysUntilStart: 12 }],
  [TODAY, { kind: 'inProgress', day: 1 }],
  ['2027-05-29', { kind: 'inProgress', day: 2 }],
])('getTripTiming for start date %s is %j', (startDate, expectedTiming) => {
  expect(getTripTiming(createTrip({ startDate }), TODAY)).toEqual(expectedTiming);
});

describe('mergeNoteDraft', () => {
  const draft = { baseText: 'Boat', text: 'Boat at nine' };

  it('keeps both the draft and a note appended since', () => {
    expect(mergeNoteDraft(draft, appendNote('Boat', 'Buy stamps'))).toBe('Boat at nine\n\nBuy stamps');
  });

  it('does not repeat a draft that is already saved', () => {
    expect(mergeNoteDraft(draft, 'Boat at nine')).toBe('Boat at nine');
  });
});
