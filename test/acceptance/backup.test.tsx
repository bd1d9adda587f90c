import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_BACKUP_BYTE_COUNT } from '../../app/domain/backup/backupFile';
import { FakeStore } from '../fakes/FakeStore';
import { createJournalEntry, createTrip } from '../fakes/records';
import { createStoreWithData, findChunkKey, readStoredData } from '../fakes/storedData';
import backupDocument from '../fixtures/backup-v1.json';
import { press, pressElement } from '../renderApp';
import { deleteAllData, openSettings } from './actions/settingsActions';

const BACKUP_TEXT = JSON.stringify(backupDocument);
const SAVED_DATA = { trips: [createTrip()], journal: [createJournalEntry()] };

const createFile = (text) => ({ byteCount: Buffer.byteLength(text), readText: async () => text });

async function openSettingsWithUnreadableKeys(unreadableKeyPattern) {
  const store = Object.assign(await createStoreWithData(SAVED_DATA), { unreadableKeyPattern });
  return openSettings({ store });
}

async function pickFile({ files }, file) {
  files.pickFile.mockResolvedValueOnce(file);
  await press('Restore from a backup');
}

describe('Export', () => {
  it('shares a file that restores everything after deleting all data', async () => {
    const services = await openSettings({ data: backupDocument.data });
    await press('Export a backup');
    const expectedData = await readStoredData(services.store);
    await deleteAllData();
    await pickFile(services, createFile(services.files.shareFile.mock.calls[0][0].text));
    await press('Restore');
    expect(await readStoredData(services.store)).toEqual(expectedData);
  });

  it('shows the date of the last export', async () => {
    await openSettings();
    await press('Export a backup');
    expect(screen.getByText('Last export: 30 May 2027')).toBeOnTheScreen();
  });

  it('opens one share sheet after a double tap', async () => {
    const { files } = await openSettings();
    const button = screen.getByRole('button', { name: 'Export a backup' });
    fireEvent.press(button);
    await pressElement(button);
    expect(files.shareFile).toHaveBeenCalledTimes(1);
  });

  it('reports a failed export and records no date', async () => {
    const { files } = await openSettings();
    files.shareFile.mockRejectedValueOnce(new Error('The disk is full'));
    await press('Export a backup');
    expect(screen.getByText('Couldn’t create the backup — try again')).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('asks before it leaves out an unreadable collection', async () => {
    const { files } = await openSettingsWithUnreadableKeys(/:journal:/);
    await press('Export a backup');
    expect(screen.getByText('This backup will be incomplete')).toBeOnTheScreen();
    expect(files.shareFile).not.toHaveBeenCalled();
  });

  it('marks an incomplete backup as partial and records no date', async () => {
    const services = await openSettingsWithUnreadableKeys(/:journal:/);
    await press('Export a backup');
    await press('Export anyway');
    expect(services.files.shareFile.mock.calls[0][0].fileName).toBe('moodway-backup-2027-05-30-partial.json');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('shares nothing while the manifest is unreadable', async () => {
    const { files } = await openSettingsWithUnreadableKeys(/manifest/);
    await press('Export a backup');
    expect(files.shareFile).not.toHaveBeenCalled();
  });
});

describe('Restore', () => {
  it('shows what the file holds before it writes', async () => {
    const services = await openSettings();
    await pickFile(services, createFile(BACKUP_TEXT));
    expect(screen.getByText(`${backupDocument.data.trips.length} to restore`)).toBeOnTheScreen();
    expect(services.store.writeCount).toBe(0);
  });

  it('says when the file holds nothing new', async () => {
    await pickFile(await openSettings({ data: backupDocument.data }), createFile(BACKUP_TEXT));
    expect(screen.getByText('Everything listed is already on this phone.')).toBeOnTheScreen();
  });

  it.each([
    ['This file is cut off or broken', createFile(BACKUP_TEXT.slice(0, 900))],
    ['This isn’t a Moodway backup', createFile('{"notes":[]}')],
    [
      'This backup is from a newer Moodway',
      createFile(JSON.stringify({ ...backupDocument, formatVersion: 2 })),
    ],
    [
      'This file is too large',
      { byteCount: MAX_BACKUP_BYTE_COUNT + 1, readText: () => Promise.reject(new Error('Unexpected read')) },
    ],
    [
      'This file couldn’t be opened',
      { byteCount: 1, readText: () => Promise.reject(new Error('Read failed')) },
    ],
  ])('says "%s" and writes nothing', async (title, file) => {
    const services = await openSettings();
    await pickFile(services, file);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(services.store.writeCount).toBe(0);
  });

  it('shows no dialog when the picker is cancelled', async () => {
    await pickFile(await openSettings(), null);
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  it('stores nothing and stays open when a write fails midway', async () => {
    const services = await openSettings();
    await pickFile(services, createFile(BACKUP_TEXT));
    services.store.rejectWrite(4);
    await press('Restore');
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(await readStoredData(services.store)).toEqual(await readStoredData(new FakeStore()));
  });

  it('recovers a damaged collection', async () => {
    const store = await createStoreWithData(backupDocument.data);
    store.values.set(findChunkKey(store, 'journal'), '[{');
    await pickFile(await openSettings({ store }), createFile(BACKUP_TEXT));
    await press('Restore');
    expect((await readStoredData(store)).journal).toEqual(backupDocument.data.journal);
  });

  it('is paused while a collection is unreadable', async () => {
    await pickFile(await openSettingsWithUnreadableKeys(/:journal:/), createFile(BACKUP_TEXT));
    expect(screen.getByText('Restoring is paused until your data can be opened.')).toBeOnTheScreen();
  });
});
