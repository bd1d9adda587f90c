import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { press, pressElement, restartApp, typeText } from '../renderApp';
import { openEntry, openJournal, readJournal, startEntry } from './actions/journalActions';

const getRatingControl = () => screen.getByRole('adjustable', { name: 'Mood' });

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
