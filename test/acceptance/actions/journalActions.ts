import { createJournalEntry } from '../../fakes/records';
import { readStoredData } from '../../fakes/storedData';
import { press, renderApp } from '../../renderApp';

export async function openJournal(data) {
  const services = await renderApp({ data });
  await press('Journal');
  return services;
}

export async function startEntry(data) {
  const services = await openJournal(data);
  await press('New entry');
  return services;
}

export async function openEntry(fields) {
  const services = await openJournal({ journal: [createJournalEntry(fields)] });
  await press('A quiet lake');
  return services;
}

export const readJournal = async (services) => (await readStoredData(services.store)).journal;
