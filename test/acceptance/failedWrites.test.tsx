import { screen } from '@testing-library/react-native';
import { createBudgetCategory, createChecklistItem, createJournalEntry, createTrip } from '../fakes/records';
import { createStoreWithData, readStoredData } from '../fakes/storedData';
import { press, renderApp, typeText } from '../renderApp';
import { openWeekendTrip } from './actions/weekendTrip';

const SAVE_FAILED_MESSAGE = "Couldn't save — try again";
const COLLECTIONS = {
  checklist: [createChecklistItem({ label: 'Socks' })],
  budget: [createBudgetCategory()],
  journal: [createJournalEntry({ tripId: 'trip-1', archetypeId: 'lakeSilence' })],
};

async function pressAll(names) {
  for (const name of names) await press(name);
}

describe.each([
  ['step', ['Edit plan', 'Swim', 'Edit'], 'What’s the plan?', 'Save'],
  ['checklist item', [/^0 of 1 packed/, 'Edit Socks'], 'Name', 'Save'],
  ['budget category', [/€0 of €100/, 'Hotel'], 'Name', 'Save'],
  ['currency', [/€0 of €100/, 'Currency'], 'Currency', 'Save'],
  ['notes', [], 'Notes', 'Save notes'],
])('a failed write from the %s form', (_, controlNames, fieldLabel, saveLabel) => {
  async function submitWithFailedWrite() {
    const { store } = await openWeekendTrip({}, COLLECTIONS);
    const previousData = await readStoredData(store);
    await pressAll(controlNames);
    await typeText(fieldLabel, 'NOK');
    store.rejectWrite();
    await press(saveLabel);
    return { store, previousData };
  }

  it('is reported, and the form keeps its text', async () => {
    await submitWithFailedWrite();
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('NOK');
  });

  it('stores nothing', async () => {
    const { store, previousData } = await submitWithFailedWrite();
    expect(await readStoredData(store)).toEqual(previousData);
  });
});

it.each([
  ['step', ['Edit plan', 'Swim', 'Delete'], (data) => data.trips[0].steps.length],
  ['checklist item', [/^0 of 1 packed/, 'Delete Socks'], (data) => data.checklist.length],
  ['budget category', [/€0 of €100/, 'Hotel', 'Delete category'], (data) => data.budget.length],
  ['journal entry', ['A quiet lake', 'Delete entry'], (data) => data.journal.length],
])('restores a deleted %s on Retry after a failed Undo', async (_, controlNames, countRecords) => {
  const { store } = await openWeekendTrip({}, COLLECTIONS);
  const expectedCount = countRecords(await readStoredData(store));
  await pressAll(controlNames);
  store.rejectWrite();
  await press('Undo');
  expect(countRecords(await readStoredData(store))).toBe(expectedCount - 1);
  await press('Retry');
  expect(countRecords(await readStoredData(store))).toBe(expectedCount);
});

it('keeps the trip link of an entry that is edited while trips are unreadable', async () => {
  const store = await createStoreWithData({ trips: [createTrip()], ...COLLECTIONS });
  store.unreadableKeyPattern = /:trips:/;
  await renderApp({ store });
  await pressAll(['Journal', 'A quiet lake']);
  await typeText('Your note', 'Edited');
  await press('Save entry');
  expect((await readStoredData(store)).journal).toMatchObject([
    { body: 'Edited', tripId: 'trip-1', archetypeId: 'lakeSilence' },
  ]);
});
