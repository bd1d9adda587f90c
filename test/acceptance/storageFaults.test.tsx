import { screen } from '@testing-library/react-native';
import { loadLocale } from '../../app/i18n/loadLocale';
import { createJournalEntry, createQuizResults, createTrip } from '../fakes/records';
import { createStoreWithData, findChunkKey, readStoredData } from '../fakes/storedData';
import { press, renderApp, restartApp } from '../renderApp';
import { saveFirstScenario } from './actions/resultActions';

const DAMAGED_TITLE = 'Some of your data was damaged';

describe('a failed read', () => {
  async function launchWithUnreadableTrips() {
    const store = await createStoreWithData({ trips: [createTrip()], quizResults: createQuizResults() });
    store.unreadableKeyPattern = /:trips:/;
    return renderApp({ store });
  }

  it('names the collection on Home', async () => {
    await launchWithUnreadableTrips();
    expect(screen.getByText('Affected: Trips')).toBeOnTheScreen();
  });

  it('shows the trips after a successful Retry', async () => {
    const { store } = await launchWithUnreadableTrips();
    store.unreadableKeyPattern = null;
    await press('Retry');
    expect(screen.getByText('1 trip')).toBeOnTheScreen();
  });

  it('is not overwritten by a save', async () => {
    const { store } = await launchWithUnreadableTrips();
    await press('Discover');
    await saveFirstScenario();
    expect((await readStoredData(store)).trips).toEqual([createTrip()]);
  });
});

describe.each([
  ['a malformed document', (store, key) => store.values.set(key, '[{"id":'), 'Start writing'],
  ['a missing chunk', (store, key) => store.values.delete(key), 'Start writing'],
  [
    'one invalid record',
    (store, key) => store.values.set(key, store.values.get(key).replace('"place"', '7')),
    '1 entry',
  ],
])('%s', (_, damageStore, expectedJournalLabel) => {
  async function launchWithDamagedJournal() {
    const store = await createStoreWithData({ journal: [createJournalEntry(), createJournalEntry()] });
    damageStore(store, findChunkKey(store, 'journal'));
    return renderApp({ store });
  }

  it('is reported, and the valid records load', async () => {
    await launchWithDamagedJournal();
    expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(expectedJournalLabel)).toBeOnTheScreen();
  });

  it('is not reported again after Continue', async () => {
    const services = await launchWithDamagedJournal();
    await press('Continue');
    await restartApp(services);
    expect(screen.queryByText(DAMAGED_TITLE)).toBeNull();
  });
});

it.each([
  ['{"formatVersion":2}', 'Your data is from a newer Moodway'],
  ['{"format', 'Your data couldn’t be opened'],
])('explains the manifest %s', async (manifestText, expectedTitle) => {
  const store = await createStoreWithData({ trips: [createTrip()] });
  store.values.set('moodway:manifest', manifestText);
  await renderApp({ store });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('opens a trip whose scenario id is unknown', async () => {
  await renderApp({ data: { trips: [createTrip({ scenarioId: 'xx-unknown', notes: 'Bring boots' })] } });
  await press('Plan');
  await press('Saved trip');
  expect(screen.getByDisplayValue('Bring boots')).toBeOnTheScreen();
});

it('saves on a retry once a full disk has space', async () => {
  const { store } = await renderApp({ data: { quizResults: createQuizResults() } });
  await press('Discover');
  store.isFull = true;
  await saveFirstScenario();
  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  store.isFull = false;
  await saveFirstScenario();
  expect((await readStoredData(store)).trips).toHaveLength(1);
});

it('returns to Home after a render error', async () => {
  const loadLocaleWithoutScenarios = (language) => ({ ...loadLocale(language), scenarioTextLoaders: {} });
  await renderApp({ data: { quizResults: createQuizResults() }, loadLocale: loadLocaleWithoutScenarios });
  // React logs the error that the boundary catches.
  console.error = () => {};
  await press('Discover');
  await press('Back to Home');
  expect(screen.getByRole('button', { name: 'Discover' })).toBeOnTheScreen();
});
