import { act, fireEvent, screen } from '@testing-library/react-native';
import { createBudgetCategory, createChecklist, createTrip } from '../fakes/records';
import { readStoredData } from '../fakes/storedData';
import { advanceTime, press, renderApp, restartApp, typeText } from '../renderApp';
import { getStepHeadings, launchWithWeekendTrip, openWeekendTrip, STEPS } from './actions/weekendTrip';

async function chooseMenuItem(name) {
  await press('Trip options');
  await press(name);
}

const readTrip = async ({ store }) => (await readStoredData(store)).trips[0];

describe('acceptance check 6: Duplicate', () => {
  describe('the copy of a packed trip', () => {
    beforeEach(async () => {
      await openWeekendTrip({ status: 'Packed' }, { checklist: createChecklist('packing', 2, 2) });
      await chooseMenuItem('Duplicate');
      await press('Open');
    });

    it('has "(copy)" in its title', () => {
      expect(screen.getByRole('heading', { name: 'Lake days (copy)' })).toBeOnTheScreen();
    });

    it('has status Idea', () => {
      expect(screen.getByRole('radio', { name: 'Idea' })).toBeChecked();
    });

    it('has no checked item', () => {
      expect(screen.getByLabelText('Readiness 0 of 100')).toBeOnTheScreen();
    });
  });

  it('stores one copy after a double tap', async () => {
    const { store } = await openWeekendTrip();
    await press('Trip options');
    const button = screen.getByRole('button', { name: 'Duplicate' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    expect((await readStoredData(store)).trips).toHaveLength(2);
  });

  it('keeps template characters in the title as typed', async () => {
    await openWeekendTrip({ title: '{{count}} $t(home) <b>' });
    await chooseMenuItem('Duplicate');
    await press('Open');
    expect(screen.getByRole('heading', { name: '{{count}} $t(home) <b> (copy)' })).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  async function renameTrip(title) {
    await chooseMenuItem('Rename');
    await typeText('Trip name', title);
    await press('Save');
  }

  it('acceptance check 7: a title of spaces reverts to the scenario title', async () => {
    await openWeekendTrip();
    await renameTrip('   ');
    expect(screen.getByRole('heading', { name: 'Slow days at Lake Bohinj' })).toBeOnTheScreen();
  });

  it('refuses a title over 60 characters', async () => {
    const services = await openWeekendTrip();
    await renameTrip('a'.repeat(61));
    expect(screen.getByText('That’s too long. The limit is 60 characters.')).toBeOnTheScreen();
    expect((await readTrip(services)).title).toBe('Lake days');
  });

  it('keeps the form open after a failed write', async () => {
    const { store } = await openWeekendTrip();
    store.isFull = true;
    await renameTrip('Bohinj');
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Bohinj')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('returns to the board after confirmation', async () => {
    await openWeekendTrip();
    await chooseMenuItem('Delete trip');
    await press('Delete');
    expect(screen.getByText('No saved trips yet — explore ideas.')).toBeOnTheScreen();
  });

  it('removes the drafts of the trip', async () => {
    const { store } = await openWeekendTrip();
    await typeText('Notes', 'Door code 4411');
    await chooseMenuItem('Delete trip');
    await press('Delete');
    expect([...store.values.values()].join()).not.toContain('Door code');
  });
});

describe('Trip Detail', () => {
  it('warns about incomplete packing on the move to Packed', async () => {
    await openWeekendTrip({}, { checklist: createChecklist('packing', 1, 3) });
    await press('Packed', 'radio');
    expect(screen.getByText('2 things on your packing list aren’t ticked yet.')).toBeOnTheScreen();
  });

  it('allows the move to Packed after the warning', async () => {
    await openWeekendTrip({}, { checklist: createChecklist('packing', 1, 3) });
    await press('Packed', 'radio');
    await press('Continue anyway');
    expect(screen.getByRole('radio', { name: 'Packed' })).toBeChecked();
  });

  it('hides and keeps the memory note after a move back from Completed', async () => {
    await openWeekendTrip({ status: 'Completed', memoryNote: 'The sunset' });
    await press('Packed', 'radio');
    expect(screen.queryByLabelText('Memory note')).toBeNull();
    await press('Completed', 'radio');
    expect(screen.getByDisplayValue('The sunset')).toBeOnTheScreen();
  });

  it('shows the date range of a picked start date', async () => {
    await openWeekendTrip();
    await press('No date yet', 'button');
    await typeText('Date picker', '2027-10-30');
    expect(screen.getByText(/^Weekend · Sat,? 30 Oct – Sun,? 31 Oct$/)).toBeOnTheScreen();
  });

  it('opens the date picker from the next best action', async () => {
    const checklist = [...createChecklist('packing', 1, 1), ...createChecklist('documents', 1, 1)];
    await openWeekendTrip({}, { checklist });
    await press('NEXT BEST ACTION');
    await typeText('Date picker', '2027-10-30');
    expect(screen.getByText('30 October 2027')).toBeOnTheScreen();
  });

  it('clears the start date', async () => {
    await openWeekendTrip({ startDate: '2027-10-30' });
    await press('Clear date');
    expect(screen.getByText('Weekend · No date yet')).toBeOnTheScreen();
  });

  it('counts a checked step', async () => {
    await openWeekendTrip();
    await press('Swim', 'checkbox');
    expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
  });

  it('asks before a variant replaces edited steps', async () => {
    await openWeekendTrip({ isPlanEdited: true });
    await press('Plan style');
    await press('Rainy day');
    await press('Replace plan');
    expect(screen.getByText('Rainy day · No date yet')).toBeOnTheScreen();
  });

  it('saves notes', async () => {
    const services = await openWeekendTrip();
    await typeText('Notes', 'Early boat ');
    await press('Save notes');
    expect((await readTrip(services)).notes).toBe('Early boat');
  });

  it('restores unsaved notes after a killed process', async () => {
    const services = await openWeekendTrip();
    await typeText('Notes', 'Early boat');
    await restartApp(services);
    await press('Lake days');
    expect(screen.getByDisplayValue('Early boat')).toBeOnTheScreen();
  });

  it('opens a trip whose scenario is unknown', async () => {
    await openWeekendTrip({ scenarioId: 'xx-unknown' });
    expect(getStepHeadings()).toEqual(['Swim', 'Supper', 'Hike']);
  });
});

describe('sharing', () => {
  it('shares the steps as text, without notes or budget', async () => {
    const { files } = await openWeekendTrip(
      { notes: 'Door code', steps: [STEPS[0]], dayTitleIds: ['unknown'] },
      { budget: [createBudgetCategory()] },
    );
    await chooseMenuItem('Share as text');
    expect(files.shareText).toHaveBeenCalledWith(
      'Lake days\nLake Bohinj, Slovenia\n\nDay 1\n• Morning: Swim',
    );
  });

  it('asks for a start date before it shares a calendar file', async () => {
    const { files } = await openWeekendTrip();
    await chooseMenuItem('Share as a calendar file');
    await typeText('Date picker', '2027-10-30');
    await press('Share as a calendar file');
    expect(files.shareFile.mock.calls[0][0].text).toContain('DTSTART;VALUE=DATE:20271030');
  });

  it('reports a failed share', async () => {
    const { files } = await openWeekendTrip();
    files.shareText.mockRejectedValue(new Error('Injected share failure'));
    await chooseMenuItem('Share as text');
    expect(screen.getByText('Couldn’t share — try again')).toBeOnTheScreen();
  });
});

describe('Route Studio', () => {
  it('sorts by readiness', async () => {
    const trips = [
      createTrip({ title: 'Trip A', status: 'Packed', startDate: '2027-07-01' }),
      createTrip({ id: 'trip-2', title: 'Trip B' }),
    ];
    await renderApp({ data: { trips } });
    await press('Plan');
    await press('Route Studio');
    await press('Readiness', 'tab');
    expect(screen.getAllByText(/^Trip [AB]$/).map((text) => text.props.children)).toEqual([
      'Trip A',
      'Trip B',
    ]);
  });
});

describe('Home', () => {
  it('counts down to the next trip', async () => {
    await launchWithWeekendTrip({ startDate: '2027-06-11' });
    expect(screen.getByText('NEXT TRIP · IN 12 DAYS')).toBeOnTheScreen();
  });

  it('shows the steps of today during a trip', async () => {
    await launchWithWeekendTrip({ startDate: '2027-05-29' });
    expect(getStepHeadings()).toEqual(['Hike']);
  });

  it('appends a quick note to the notes of the trip', async () => {
    const services = await launchWithWeekendTrip({ startDate: '2027-05-30', notes: 'Early boat' });
    await press('Add a note');
    await typeText('Your note', 'Buy stamps');
    await press('Save');
    expect((await readTrip(services)).notes).toBe('Early boat\n\nBuy stamps');
  });
});
