import { screen } from '@testing-library/react-native';
import appConfig from '../../app.json';
import { LANGUAGE_NAMES } from '../../app/constants/languageNames';
import { createJournalEntry, createTrip } from '../fakes/records';
import { createStoreWithData, readStoredData } from '../fakes/storedData';
import backupDocument from '../fixtures/backup-v1.json';
import { press, renderApp, restartApp, typeText } from '../renderApp';
import { answerLakeQuiz, saveFirstScenario } from './actions/resultActions';
import { deleteAllData, openSettings } from './actions/settingsActions';

const SAVED_DATA = { trips: [createTrip()], journal: [createJournalEntry()] };

const readSettings = async ({ store }) => (await readStoredData(store)).settings;

describe('acceptance check 10: airplane mode', () => {
  // In these tests every network API throws, and a call to one fails the test.
  it('runs the quiz, saves a trip and writes a journal entry', async () => {
    const services = await renderApp();
    await answerLakeQuiz();
    await saveFirstScenario();
    await press('Back');
    await press('Journal');
    await press('New entry');
    await typeText('Title', 'Above the clouds');
    await press('Save entry');
    await restartApp(services);
    for (const text of ['Your matches', '1 trip', '1 entry'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('acceptance check 12: deleting all data', () => {
  it('returns the app to its empty state after a restart', async () => {
    const services = await openSettings({ data: backupDocument.data });
    await deleteAllData();
    await restartApp(services);
    for (const text of ['Take the quiz', 'No trips yet', 'Start writing'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('leaves no key in the store, drafts and quarantined documents included', async () => {
    const store = await createStoreWithData(SAVED_DATA);
    store.values.set('moodway:draft:example', '"text"').set('moodway:quarantine:journal:1:0', '[');
    await openSettings({ store });
    await deleteAllData();
    expect(await store.listKeys()).toEqual([]);
  });

  it('deletes cached exports', async () => {
    const { files } = await openSettings();
    await deleteAllData();
    expect(files.deleteSharedFiles).toHaveBeenCalled();
  });

  it('deletes nothing on Cancel', async () => {
    const { store } = await openSettings({ data: SAVED_DATA });
    await press('Delete all my data');
    await press('Cancel');
    expect(await readStoredData(store)).toMatchObject(SAVED_DATA);
  });

  it('reports a failed deletion', async () => {
    const { store } = await openSettings({ data: SAVED_DATA });
    store.rejectWrite();
    await deleteAllData();
    expect(screen.getByText('Not everything could be deleted — try again')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it('applies the chosen theme after a restart', async () => {
    const services = await openSettings();
    await press('Dark');
    services.appearance.applyTheme.mockClear();
    await restartApp(services);
    expect(services.appearance.applyTheme).toHaveBeenLastCalledWith('dark');
  });

  it.each([
    ['Ambient particles', 'particles'],
    ['Reduce motion', 'reduceMotion'],
  ])('stores the %s switch', async (name, settingName) => {
    const services = await openSettings();
    await press(name, 'switch');
    expect((await readSettings(services))[settingName]).toBe(true);
  });

  it('turns a switch off again when the write fails', async () => {
    const { store } = await openSettings();
    store.rejectWrite();
    await press('Reduce motion');
    expect(screen.getByRole('switch', { name: 'Reduce motion' })).not.toBeChecked();
  });

  it('lists the ten languages in their own names', async () => {
    await openSettings({ data: { settings: { language: 'en' } } });
    await press('Language');
    for (const name of Object.values(LANGUAGE_NAMES))
      expect(screen.getAllByRole('radio', { name })).not.toHaveLength(0);
  });

  it('stores the chosen language', async () => {
    const services = await openSettings();
    await press('Language');
    await press('Polski');
    expect((await readSettings(services)).language).toBe('pl');
  });

  it('returns to the language of the device', async () => {
    await openSettings({ data: { settings: { language: 'en' } } });
    await press('Language');
    await press('Follow the device');
    expect(screen.getByText('English, like your device')).toBeOnTheScreen();
  });

  it('shows the home city', async () => {
    await openSettings({ data: { settings: { homeCityId: 'pl-warsaw' } } });
    expect(screen.getByRole('button', { name: 'Warsaw' })).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the version', async () => {
    await openSettings();
    await press('About Moodway');
    expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
  });

  it('leads to the text of a licence', async () => {
    await openSettings();
    await press('About Moodway');
    await press('Licences');
    await press('MIT');
    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
