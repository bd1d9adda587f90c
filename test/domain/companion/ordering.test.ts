import {
  filterByArchetype,
  sortByArchetype,
  sortTripsByRelevance,
} from '../../../app/domain/companion/ordering';
import { getIds } from '../../collections';
import { createTrip } from '../../fakes/records';

const GUIDES = [
  { id: 'unrelated', archetypeIds: ['cityWander'] },
  { id: 'secondary', archetypeIds: ['forestHideaway', 'lakeSilence'] },
  { id: 'primary', archetypeIds: ['lakeSilence'] },
];

test('filterByArchetype returns the matching guides, closest match first', () => {
  expect(getIds(filterByArchetype(GUIDES, 'lakeSilence'))).toEqual(['primary', 'secondary']);
});

test('sortByArchetype puts the other guides after the matching ones', () => {
  expect(getIds(sortByArchetype(GUIDES, 'lakeSilence'))).toEqual(['primary', 'secondary', 'unrelated']);
});

test('sortByArchetype keeps the order without an archetype', () => {
  expect(sortByArchetype(GUIDES, undefined)).toEqual(GUIDES);
});

test('sortTripsByRelevance returns the next trip, open trips newest first, then completed trips', () => {
  const trips = [
    createTrip({ id: 'next' }),
    createTrip({ id: 'older' }),
    createTrip({ id: 'newer' }),
    createTrip({ id: 'completed', status: 'Completed' }),
  ];
  expect(getIds(sortTripsByRelevance(trips, 'next'))).toEqual(['next', 'newer', 'older', 'completed']);
});
