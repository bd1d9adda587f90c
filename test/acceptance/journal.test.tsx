import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createJournalEntry, createTrip } from '../fakes/records';
import { readStoredData } from '../fakes/storedData';
import { press, pressElement, renderApp, restartApp, typeText } from '../renderApp';

const CITY_TRIP = createTrip({ title: 'Ferry days', archetypeId: 'cityWander' });
const TEMPLATE_TEXT = '{{count}} $t(home) <b>';

async function openJournal(data) {
  const services = await renderApp({ data });
  await press('Journal');
  return services;
}

async function startEntry(data) {
  const services = await openJournal(data);
  await press('New entry');
  return services;
}

async function openEntry(fields) {
  const services = await openJournal({ journal: [createJournalEntry(fields)] });
  await press('A quiet lake');
  return services;
}

async function openInsights(data) {
  await openJournal(data);
  await press('Insights');
}

async function openTrip(journal) {
  const services = await renderApp({ data: { trips: [CITY_TRIP], journal } });
  await press('Plan');
  await press('Ferry days');
  return services;
}

const createEntries = (entryCount, fields) =>
  Array.from({ length: entryCount }, () => createJournalEntry(fields));
const readJournal = async (services) => (await readStoredData(services.store)).journal;
const getRatingControl = () => screen.getByRole('adjustable', { name: 'Mood' });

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
    expect(screen.getByRole('button', { name: 'City wander: 3 entries' })).toBeOnTheScreen();
  });
});

describe('the journal list', () => {
  const journal = [createJournalEntry(), createJournalEntry({ title: 'Café in Łódź', category: 'food' })];

  it('invites a first entry when it is empty', async () => {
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
    await openJournal({ journal: createEntries(500, { body: '静かな湖だ'.repeat(1000) }) });
    expect(screen.getByText('500 entries, only on this phone')).toBeOnTheScreen();
  });

  it('mounts only the entries near the viewport', async () => {
    await openJournal({ journal: createEntries(500) });
    expect(screen.getAllByText('A quiet lake').length).toBeLessThan(20);
  });
});

describe('saving an entry', () => {
  it('stores every field', async () => {
    const services = await startEntry();
    await press('Food', 'radio');
    await typeText('Title', 'Simit');
    await typeText('Your note', 'Still warm.');
    await press('Memory', 'checkbox');
    fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 4);
    await press('Date');
    await typeText('Date picker', '2027-04-16');
    await press('Save entry');
    expect(await readJournal(services)).toMatchObject([
      { category: 'food', title: 'Simit', body: 'Still warm.', tag: 'memory', rating: 4, date: '2027-04-16' },
    ]);
  });

  it('shows an edit in the list', async () => {
    await openEntry();
    await typeText('Title', 'A loud lake');
    await press('Save entry');
    expect(screen.getByText('A loud lake')).toBeOnTheScreen();
    expect(screen.getByText('1 entry, only on this phone')).toBeOnTheScreen();
  });

  it('requires a title or a body', async () => {
    await startEntry();
    await press('Save entry');
    expect(screen.getByRole('alert', { name: 'Add a title or a few words first.' })).toBeOnTheScreen();
  });

  it('refuses a body of 5,001 characters', async () => {
    const services = await startEntry();
    await typeText('Your note', 'a'.repeat(5001));
    await press('Save entry');
    expect(screen.getByText('5,001 / 5,000')).toBeOnTheScreen();
    expect(await readJournal(services)).toEqual([]);
  });

  it('stores one entry and returns to the list after a double tap', async () => {
    await startEntry();
    await typeText('Title', 'Simit');
    const saveButton = screen.getByRole('button', { name: 'Save entry' });
    fireEvent.press(saveButton);
    await pressElement(saveButton);
    expect(screen.getByText('1 entry, only on this phone')).toBeOnTheScreen();
  });

  it('keeps the form open after a failed write', async () => {
    const services = await startEntry();
    await typeText('Title', 'Simit');
    services.store.rejectWrite();
    await press('Save entry');
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Simit');
  });

  it('succeeds on a retry after a failed write', async () => {
    const services = await startEntry();
    await typeText('Title', 'Simit');
    services.store.rejectWrite();
    await press('Save entry');
    await press('Save entry');
    expect(await readJournal(services)).toHaveLength(1);
  });
});

describe('the entry editor', () => {
  it('clears a rating', async () => {
    await openEntry({ rating: 4 });
    await press('Clear rating');
    expect(getRatingControl()).toHaveAccessibilityValue({ text: 'Not rated' });
  });

  it('lets a screen reader raise the rating', async () => {
    await openEntry({ rating: 4 });
    fireEvent(getRatingControl(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(getRatingControl()).toHaveAccessibilityValue({ text: 'Unforgettable' });
  });

  it('re-renders only the field that is being typed in', async () => {
    await startEntry();
    await typeText('Your note', 'M');
    const getProps = () => screen.UNSAFE_root.findAllByType('Text').map((text) => text.props);
    const titleProps = screen.UNSAFE_getAllByType(TextInput)[0].props;
    const previousProps = getProps();
    await typeText('Your note', 'Mi');
    const renderedTexts = getProps().filter((props) => !previousProps.includes(props));
    expect(renderedTexts.map((props) => props.children)).toEqual(['Your note', '2 / 5,000']);
    expect(screen.UNSAFE_getAllByType(TextInput)[0].props).toBe(titleProps);
  });

  it('deletes an entry', async () => {
    const services = await openEntry();
    await press('Delete entry');
    expect(await readJournal(services)).toEqual([]);
  });

  it('restores a deleted entry on Undo', async () => {
    await openEntry();
    await press('Delete entry');
    await press('Undo');
    expect(screen.getByText('A quiet lake')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  async function leaveDraft(data) {
    const services = await startEntry(data);
    await typeText('Your note', 'Mist on the water');
    await press('Back');
    return services;
  }

  it('reopens from the list after Back', async () => {
    await leaveDraft();
    await press('Mist on the water');
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Mist on the water');
  });

  it('returns after the process is killed while typing', async () => {
    const services = await startEntry();
    await typeText('Your note', 'Mist on the water');
    await restartApp(services);
    await press('Journal');
    await press('Mist on the water');
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Mist on the water');
  });

  it('holds the unsaved changes of a saved entry', async () => {
    await openEntry();
    await typeText('Your note', 'Herons');
    await press('Back');
    await press('UNSAVED CHANGES');
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Herons');
  });

  it('is not replaced by an entry that starts from a prompt', async () => {
    await leaveDraft();
    await press('PROMPT DECK');
    await press('Your best wrong turn?');
    await typeText('Your note', 'A courtyard');
    await press('Back');
    expect(screen.getAllByText('DRAFT')).toHaveLength(2);
  });

  it('is removed when it is saved', async () => {
    await leaveDraft();
    await press('Mist on the water');
    await press('Save entry');
    expect(screen.queryByText('Tap to keep writing')).toBeNull();
  });

  it('is removed when it is discarded', async () => {
    await leaveDraft();
    await press('Mist on the water');
    await press('Discard draft');
    expect(screen.queryByText('Mist on the water')).toBeNull();
  });

  it('returns on Undo after it is discarded', async () => {
    await leaveDraft();
    await press('Mist on the water');
    await press('Discard draft');
    await press('Undo');
    expect(screen.getByText('Mist on the water')).toBeOnTheScreen();
  });
});

describe('the prompt deck', () => {
  it('pre-fills the editor', async () => {
    await openJournal();
    await press('PROMPT DECK');
    await press('People', 'radio');
    await press('Who was kind to you?');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Who was kind to you?');
    expect(screen.getByRole('radio', { name: 'People' })).toBeChecked();
  });

  it('leaves no draft when nothing is typed', async () => {
    await openJournal();
    await press('PROMPT DECK');
    await press('Your best wrong turn?');
    await press('Back');
    expect(screen.queryByText('DRAFT')).toBeNull();
  });

  it('fills an empty title from inside the editor', async () => {
    await startEntry();
    await press('Prompt deck');
    await press('Your best wrong turn?');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Your best wrong turn?');
  });
});

describe('insights', () => {
  it('ask for more entries below three', async () => {
    await openInsights({ journal: createEntries(2) });
    expect(screen.getByText('Write a few entries to see patterns.')).toBeOnTheScreen();
  });

  it('give each chart column a text equivalent', async () => {
    await openInsights({ journal: createEntries(3, { category: 'food' }) });
    expect(screen.getByLabelText('Food: 3 entries')).toBeOnTheScreen();
  });

  it('lead from a repeat pattern to ideas in that mood', async () => {
    await openInsights({ journal: createEntries(3, { tag: 'repeat', archetypeId: 'cityWander' }) });
    await press('City wander: 3 entries');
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
    await openInsights({ trips, journal: createEntries(3) });
    expect(screen.getByText(`“${memoryNote}”`)).toBeOnTheScreen();
    expect(screen.getByText(TEMPLATE_TEXT)).toBeOnTheScreen();
  });
});

describe('the journal on Trip Detail', () => {
  it('lists only the linked entries', async () => {
    await openTrip([createJournalEntry({ title: 'Bazaar', tripId: CITY_TRIP.id }), createJournalEntry()]);
    expect(screen.getByText('Bazaar')).toBeOnTheScreen();
    expect(screen.queryByText('A quiet lake')).toBeNull();
  });

  it('shows entries beyond the third on request', async () => {
    await openTrip(createEntries(5, { tripId: CITY_TRIP.id }));
    await press('Show more entries');
    expect(screen.getAllByText('A quiet lake')).toHaveLength(5);
  });

  it('starts an entry that is linked to the trip', async () => {
    const services = await openTrip([]);
    await press('Write about this trip');
    await typeText('Title', 'Bazaar');
    await press('Save entry');
    expect(await readJournal(services)).toMatchObject([{ tripId: CITY_TRIP.id, archetypeId: 'cityWander' }]);
  });

  it('keeps an earlier draft when another entry is started', async () => {
    await openTrip([]);
    for (const title of ['Bazaar', 'Rooftop']) {
      await press('Write about this trip');
      await typeText('Title', title);
      await press('Back');
    }
    expect(screen.getAllByText('DRAFT')).toHaveLength(2);
  });
});
