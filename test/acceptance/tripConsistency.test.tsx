import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Modal } from 'react-native';
import { createBudgetCategory, createChecklistItem, createTrip } from '../fakes/records';
import { readStoredData } from '../fakes/storedData';
import { advanceTime, press, renderApp, typeText } from '../renderApp';
import { saveFirstScenario } from './actions/resultActions';
import { getStepHeadings, openWeekendTrip, STEPS } from './actions/weekendTrip';

describe('typed text', () => {
  it('returns to the notes on Undo after Cancel', async () => {
    await openWeekendTrip();
    await typeText('Notes', 'Door code 4411');
    await press('Cancel');
    await press('Undo');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Door code 4411');
  });

  it('stays in the add field when it is typed during the write of the previous item', async () => {
    await openWeekendTrip({}, { checklist: [createChecklistItem()] });
    await press(/^0 of 1 packed/);
    await typeText('Add something to pack', 'Hat');
    fireEvent.press(screen.getByRole('button', { name: 'Add to the list' }));
    await typeText('Add something to pack', 'HatMa');
    expect(screen.getByLabelText('Add something to pack')).toHaveDisplayValue('Ma');
  });

  it('in an old step draft does not undo a later move', async () => {
    await openWeekendTrip();
    await press('Edit plan');
    await press('Swim');
    await press('Edit');
    await typeText('What’s the plan?', 'Picnic');
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await press('Later');
    await press('Edit');
    await press('Save');
    expect(getStepHeadings()).toEqual(['Supper', 'Picnic', 'Hike']);
  });

  it('that is unsaved is named beside Export', async () => {
    await openWeekendTrip();
    await typeText('Notes', 'Door code 4411');
    await press('Back');
    await press('Back');
    await press('Settings');
    expect(screen.getByText(/^A backup leaves out unsaved/)).toBeOnTheScreen();
  });
});

describe('changing the variant', () => {
  it('adds no seed that the user has already added by hand', async () => {
    const { store } = await openWeekendTrip({}, { checklist: [createChecklistItem({ label: 'umbrella' })] });
    await press('Plan style');
    await press('Rainy day');
    const labelIds = (await readStoredData(store)).checklist.map((item) => item.labelId);
    expect(labelIds).toContain('spareSocks');
    expect(labelIds).not.toContain('umbrella');
  });

  it('asks first when a step is checked', async () => {
    await openWeekendTrip({ steps: [{ ...STEPS[0], checked: true }] });
    await press('Plan style');
    await press('Rainy day');
    expect(screen.getByText('Replace your edited plan?')).toBeOnTheScreen();
  });
});

it('returns from the destination to the trip that opened it', async () => {
  await renderApp({
    data: { trips: [createTrip({ title: 'Original' }), createTrip({ id: 'trip-2', title: 'Copy' })] },
  });
  await press('Plan');
  await press('Copy');
  await press('About the destination');
  await press('Open trip');
  expect(screen.getByRole('heading', { name: 'Copy' })).toBeOnTheScreen();
});

it('switches the board from Favorites to Trips on View board', async () => {
  await renderApp({
    data: { favorites: [{ scenarioId: 'si-lake-bohinj', addedAt: '2027-05-01T08:00:00.000Z' }] },
  });
  await press('Plan');
  await press('Favorites');
  await saveFirstScenario();
  await press('View board');
  expect(screen.getByRole('tab', { name: 'Trips' })).toBeSelected();
});

it('suggests no category whose name the user has typed', async () => {
  await openWeekendTrip({}, { budget: [createBudgetCategory({ name: 'Food' })] });
  await press(/€0 of €100/);
  await press('Add expense');
  expect(screen.getAllByRole('radio', { name: 'Food' })).toHaveLength(1);
});

describe('the day on Home', () => {
  async function launchBeforeMidnight() {
    const clock = { now: new Date(2027, 4, 30, 23, 58) };
    const trips = [createTrip({ startDate: '2027-05-30', dayTitleIds: ['arrival', 'departure'] })];
    await renderApp({ data: { trips }, getNow: () => clock.now });
    clock.now = new Date(2027, 4, 31, 0, 1);
  }

  it('advances at midnight', async () => {
    await launchBeforeMidnight();
    await advanceTime(3 * 60_000);
    expect(screen.getByText('TODAY · DAY 2 OF 2')).toBeOnTheScreen();
  });

  it('advances when the app returns to the foreground', async () => {
    AppState.addEventListener.mockClear();
    await launchBeforeMidnight();
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    expect(screen.getByText('TODAY · DAY 2 OF 2')).toBeOnTheScreen();
  });
});
