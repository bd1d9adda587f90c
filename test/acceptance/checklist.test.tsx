import { fireEvent, screen } from '@testing-library/react-native';
import { ChecklistProgressHeader } from '../../app/components/preparation/ChecklistProgressHeader';
import { ChecklistScreen } from '../../app/screens/ChecklistScreen';
import { createChecklistItem, createTrip } from '../fakes/records';
import { readStoredData } from '../fakes/storedData';
import { openTrip } from './actions/openTrip';
import { advanceTime, press, restartApp, typeText } from '../renderApp';

const ADD_FIELD = 'Add something to pack';
const SAVE_FAILED = "Couldn't save — try again";
const PACKING_ITEMS = ['Hat', 'Socks', 'Map'].map((label) => createChecklistItem({ label }));

async function openPacking(collections = {}) {
  const services = await openTrip({ checklist: PACKING_ITEMS, ...collections });
  await press(/^Packing/);
  return services;
}

async function addItems(text) {
  await typeText(ADD_FIELD, text);
  await press('Add to the list');
}

function getItemLabels() {
  return screen
    .getAllByLabelText(/^Edit /)
    .map(({ props }) => props.accessibilityLabel.slice('Edit '.length));
}

describe('checking an item', () => {
  it('updates the percentage', async () => {
    await openPacking();
    await press('Hat');
    expect(screen.getByText('33%')).toBeOnTheScreen();
  });

  it('keeps the row order until the delay ends', async () => {
    await openPacking();
    await press('Hat');
    expect(getItemLabels()).toEqual(['Hat', 'Socks', 'Map']);
  });

  it('moves the item to the checked section after a delay', async () => {
    await openPacking();
    await press('Hat');
    await advanceTime(1000);
    expect(getItemLabels()).toEqual(['Socks', 'Map', 'Hat']);
  });

  it('is reverted when the write fails', async () => {
    const { store } = await openPacking();
    store.isFull = true;
    await press('Hat');
    expect(screen.getByRole('checkbox', { name: 'Hat' })).not.toBeChecked();
  });
});

describe('rendering after an item is checked', () => {
  const getHostElements = (element) => element.findAll(({ type }) => typeof type === 'string');
  const findRow = ({ id }) => screen.UNSAFE_root.findAll(({ props }) => props.itemId === id)[0];
  const findScreen = () => screen.UNSAFE_getByType(ChecklistScreen);

  /** A host element gets a new props object whenever it is rendered again. */
  async function findRenderedElements(action) {
    const previousProps = new Set(getHostElements(findScreen()).map(({ props }) => props));
    await action();
    return getHostElements(findScreen()).filter(({ props }) => !previousProps.has(props));
  }

  it('re-renders only the checked row and the totals', async () => {
    await openPacking();
    await advanceTime(1000);
    const renderedElements = await findRenderedElements(() => press('Socks'));
    const expectedElements = [
      findRow(PACKING_ITEMS[1]),
      screen.UNSAFE_getByType(ChecklistProgressHeader),
    ].flatMap(getHostElements);
    expect(renderedElements).not.toHaveLength(0);
    expect(
      renderedElements.filter((element) => !expectedElements.includes(element)).map(({ type }) => type),
    ).toEqual([]);
  });

  it('re-renders no other row when the list regroups', async () => {
    await openPacking();
    await press('Socks');
    const renderedElements = await findRenderedElements(() => advanceTime(1000));
    const rowElements = [PACKING_ITEMS[0], PACKING_ITEMS[2]].map(findRow).flatMap(getHostElements);
    expect(
      renderedElements.filter((element) => rowElements.includes(element)).map(({ type }) => type),
    ).toEqual([]);
  });
});

describe('adding items', () => {
  it('makes three items of a pasted list', async () => {
    await openPacking({ checklist: [] });
    await addItems('• Torch\r\n- Flask\r\n\r\n* Book');
    expect(getItemLabels()).toEqual(['Torch', 'Flask', 'Book']);
  });

  it('uses a multiline field, which keeps pasted line breaks', async () => {
    await openPacking();
    expect(screen.getByLabelText(ADD_FIELD)).toHaveProp('multiline', true);
  });

  it('makes one item of a double tap', async () => {
    await openPacking({ checklist: [] });
    await typeText(ADD_FIELD, 'Torch');
    fireEvent.press(screen.getByRole('button', { name: 'Add to the list' }));
    await press('Add to the list');
    expect(getItemLabels()).toEqual(['Torch']);
  });

  it('names the limit for a label that is too long', async () => {
    await openPacking();
    await addItems('a'.repeat(81));
    expect(screen.getByRole('alert')).toHaveTextContent('Keep each item to 80 characters or fewer.');
  });

  it('keeps the text when the write fails', async () => {
    const { store } = await openPacking();
    store.isFull = true;
    await addItems('Torch');
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByLabelText(ADD_FIELD)).toHaveDisplayValue('Torch');
  });

  it('keeps typed text across a killed process', async () => {
    const services = await openPacking();
    await typeText(ADD_FIELD, 'Tor');
    await restartApp(services);
    for (const name of ['Plan', /Bohinj/, /^Packing/]) await press(name);
    expect(screen.getByLabelText(ADD_FIELD)).toHaveDisplayValue('Tor');
  });

  it("imports the missing items of another trip's list", async () => {
    const otherItems = ['Hat', 'Sandals'].map((label) => createChecklistItem({ tripId: 'trip-2', label }));
    await openPacking({
      trips: [createTrip(), createTrip({ id: 'trip-2', title: 'Sagres' })],
      checklist: [...PACKING_ITEMS, ...otherItems],
    });
    await press(/Bring in another trip/);
    await press(/Sagres/);
    expect(getItemLabels()).toEqual(['Sandals', 'Hat', 'Socks', 'Map']);
  });
});

describe('editing an item', () => {
  it('renames it', async () => {
    await openPacking();
    await press('Edit Hat');
    await typeText('Name', ' Straw hat ');
    await press('Save');
    expect(getItemLabels()).toEqual(['Straw hat', 'Socks', 'Map']);
  });

  it('marks a seeded item essential and keeps its label translatable', async () => {
    const { store } = await openPacking({
      checklist: [createChecklistItem({ labelId: 'torch', label: null })],
    });
    await press('Edit Torch');
    await press(/Essential/);
    await press('Save');
    expect((await readStoredData(store)).checklist).toMatchObject([{ label: null, essential: true }]);
  });

  it('restores a deleted item at its index on Undo', async () => {
    await openPacking();
    await press('Delete Socks');
    await press('Undo');
    expect(getItemLabels()).toEqual(['Hat', 'Socks', 'Map']);
  });
});
