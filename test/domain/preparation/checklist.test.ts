import fc from 'fast-check';
import {
  addItems,
  findImportSources,
  parseItemLines,
  restoreItem,
  validateNewItems,
} from '../../../app/domain/preparation/checklist';
import { createChecklistItem, createContext, createTrip, createUserData } from '../../fakes/records';

const PACKING = { tripId: 'trip-1', list: 'packing' };
const getLabel = (item) => item.label ?? `Seeded ${item.labelId}`;
const parseLabels = (text) => parseItemLines(text).map(getLabel);

function addToList(checklist, candidates) {
  const data = createUserData({ trips: [createTrip()], checklist });
  return addItems(data, PACKING, candidates, getLabel, createContext()).checklist;
}

describe('parseItemLines', () => {
  it('reads three lines with bullets, CRLF and a blank line as three items', () => {
    expect(parseLabels('• Hat\r\n- Socks\r\n\r\n* Map')).toEqual(['Hat', 'Socks', 'Map']);
  });

  it.each(['1. Hat', '12) Hat', '- [ ] Hat', '[x] Hat', '☐ Hat', '✔️ Hat', '・Hat', '\t◦ Hat '])(
    'removes the marker of "%s"',
    (text) => expect(parseLabels(text)).toEqual(['Hat']),
  );

  it.each(['1.5 l bottle', '2 shirts', '-10 °C sleeping bag', '{{count}} $t(home) <b>'])(
    'keeps "%s" whole',
    (text) => {
      expect(parseLabels(text)).toEqual([text]);
    },
  );

  it('returns only trimmed labels that are not empty', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'a1.-•[]x \r\n\t') });
    const property = fc.property(texts, (text) =>
      parseLabels(text).every((label) => label !== '' && label === label.trim()),
    );
    fc.assert(property, { seed: 20270530, numRuns: 500 });
  });
});

describe('validateNewItems', () => {
  it.each([
    ['empty', ' \n- '],
    ['tooLong', `Map\n${'a'.repeat(81)}`],
    ['duplicate', 'HAT'],
    [null, `Hat\n${'a'.repeat(80)}`],
  ])('returns %s', (expected, text) => {
    expect(validateNewItems(parseItemLines(text), [createChecklistItem({ label: 'Hat' })], getLabel)).toBe(
      expected,
    );
  });
});

describe('addItems', () => {
  it('puts new items first, in their order', () => {
    const checklist = addToList([createChecklistItem({ label: 'Hat' })], parseItemLines('Socks\nMap'));
    expect(checklist.map(getLabel)).toEqual(['Socks', 'Map', 'Hat']);
  });

  it('skips a label that the list or an earlier line has', () => {
    const checklist = addToList([createChecklistItem({ label: 'Hat' })], parseItemLines('hat\nMap\nmap'));
    expect(checklist.map(getLabel)).toEqual(['Map', 'Hat']);
  });

  it('copies an item of another trip unchecked, with its key and essential mark', () => {
    const source = createChecklistItem({
      tripId: 'trip-2',
      labelId: 'torch',
      label: null,
      checked: true,
      essential: true,
    });
    expect(addToList([], [source])).toMatchObject([
      { tripId: 'trip-1', labelId: 'torch', checked: false, essential: true },
    ]);
  });
});

describe('restoreItem', () => {
  it('changes nothing after the trip is deleted', () => {
    expect(restoreItem(createUserData(), createChecklistItem(), 0, createContext())).toEqual({});
  });
});

describe('findImportSources', () => {
  it('offers only trips whose list has an item that this list lacks', () => {
    const trips = ['trip-1', 'trip-2', 'trip-3'].map((id) => createTrip({ id }));
    const newItem = createChecklistItem({ tripId: 'trip-2', label: 'Map' });
    const checklist = [...trips.map(({ id }) => createChecklistItem({ tripId: id, label: 'Hat' })), newItem];
    expect(findImportSources({ trips, checklist }, PACKING, getLabel)).toEqual([
      { trip: trips[1], items: [newItem] },
    ]);
  });
});
