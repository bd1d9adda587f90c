import { screen } from '@testing-library/react-native';
import { createJournalEntries, createJournalEntry, createTrip } from '../fakes/records';
import { press, renderApp, typeText } from '../renderApp';
import { openJournal, readJournal, startEntry } from './actions/journalActions';

const CITY_TRIP = createTrip({ title: 'Ferry days', archetypeId: 'cityWander' });
const TEMPLATE_TEXT = '{{count}} $t(home) <b>';

async function openInsights(data) {
  await openJournal(data);
  await press('Insights');
}

async function openTripWithEntries(journal) {
  const services = await renderApp({ data: { trips: [CITY_TRIP], journal } });
  await press('Plan');
  await press('Ferry days');
  return services;
}

describe('acceptance check 9: three entries tagged repeat on city trips', () => {
  it('show city wander among the repeat patterns', async () => {
    await openJournal({ trips: [CITY_TRIP] });
    for (const title of ['Ferry', 'Bazaar', 'Rooftop']) {
      await press('New entry');
      await typeText('Title', title);
      await press('Repeat', 'checkbox');
      await press('Linked trip');
      await press('Ferry days', 'radio');
      await press('Save entry');
    }
    await press('Insights');
    expect(screen.getByRole('button', { name: '3 entries' })).toHaveTextContent(/City wander/);
  });
});

describe('the journal list', () => {
  const journal = [createJournalEntry(), createJournalEntry({ title: 'Café in Łódź', category: 'food' })];

  it('shows the empty state without entries', async () => {
    await openJournal();
    expect(screen.getByText('Your first page is waiting')).toBeOnTheScreen();
  });

  it('shows only the entries that match the search', async () => {
    await openJournal({ journal });
    await typeText('Search your entries', 'lodz');
    expect(screen.getByText('Café in Łódź')).toBeOnTheScreen();
    expect(screen.queryByText('A quiet lake')).toBeNull();
  });

  it('finds entries by the title of their trip', async () => {
    await openJournal({ trips: [CITY_TRIP], journal: [createJournalEntry({ tripId: CITY_TRIP.id })] });
    await typeText('Search your entries', 'ferry');
    expect(screen.getByText('A quiet lake')).toBeOnTheScreen();
  });

  it('shows only the entries of the selected category', async () => {
    await openJournal({ journal });
    await press('Place', 'radio');
    expect(screen.getByText('A quiet lake')).toBeOnTheScreen();
    expect(screen.queryByText('Café in Łódź')).toBeNull();
  });

  it('clears the filter from the no-match state', async () => {
    await openJournal({ journal });
    await typeText('Search your entries', 'volcano');
    await press('Show all entries');
    expect(screen.getByText('A quiet lake')).toBeOnTheScreen();
  });

  it('loads 500 entries of 5,000 Japanese characters', async () => {
    await openJournal({ journal: createJournalEntries(500, { body: '静かな湖だ'.repeat(1000) }) });
    expect(screen.getByText('500 entries, only on this phone')).toBeOnTheScreen();
  });

  it('mounts only the entries near the viewport', async () => {
    await openJournal({ journal: createJournalEntries(500) });
    expect(screen.getAllByText('A quiet lake').length).toBeLessThan(20);
  });
});

describe('insights', () => {
  it('ask for more entries below three', async () => {
    await openInsights({ journal: createJournalEntries(2) });
    expect(screen.getByText('Write a few entries to see patterns.')).toBeOnTheScreen();
  });

  it('give each chart column a text equivalent', async () => {
    await openInsights({ journal: createJournalEntries(3, { category: 'food' }) });
    expect(screen.getByLabelText('Food: 3 entries')).toBeOnTheScreen();
  });

  it('lead from a repeat pattern to ideas in that mood', async () => {
    await openInsights({ journal: createJournalEntries(3, { tag: 'repeat', archetypeId: 'cityWander' }) });
    await press('3 entries');
    expect(screen.getByRole('heading', { name: 'City wander' })).toBeOnTheScreen();
  });
});

describe('template characters', () => {
  it('are shown as typed in the list', async () => {
    await startEntry();
    await typeText('Title', TEMPLATE_TEXT);
    await press('Save entry');
    expect(screen.getByText(TEMPLATE_TEXT)).toBeOnTheScreen();
  });

  it('are shown as typed in a memory note and its trip title', async () => {
    const memoryNote = `${TEMPLATE_TEXT} $t(common.back) {{text}} $&`;
    const trips = [createTrip({ status: 'Completed', title: TEMPLATE_TEXT, memoryNote })];
    await openInsights({ trips, journal: createJournalEntries(3) });
    expect(screen.getByText(`“${memoryNote}”`)).toBeOnTheScreen();
    expect(screen.getByText(TEMPLATE_TEXT)).toBeOnTheScreen();
  });
});

describe('the journal on Trip Detail', () => {
  it('lists only the linked entries', async () => {
    await openTripWithEntries([
      createJournalEntry({ title: 'Bazaar', tripId: CITY_TRIP.id }),
      createJournalEntry(),
    ]);
    expect(screen.getByText('Bazaar')).toBeOnTheScreen();
    expect(screen.queryByText('A quiet lake')).toBeNull();
  });

  it('shows entries beyond the third on request', async () => {
    await openTripWithEntries(createJournalEntries(5, { tripId: CITY_TRIP.id }));
    await press('Show more entries');
    expect(screen.getAllByText('A quiet lake')).toHaveLength(5);
  });

  it('starts an entry that is linked to the trip', async () => {
    const services = await openTripWithEntries([]);
    await press('Write about this trip');
    await typeText('Title', 'Bazaar');
    await press('Save entry');
    expect(await readJournal(services)).toMatchObject([{ tripId: CITY_TRIP.id, archetypeId: 'cityWander' }]);
  });

  it('keeps an earlier draft when another entry is started', async () => {
    await openTripWithEntries([]);
    for (const title of ['Bazaar', 'Rooftop']) {
      await press('Write about this trip');
      await typeText('Title', title);
      await press('Back');
    }
    expect(screen.getAllByText('DRAFT')).toHaveLength(2);
  });
});
