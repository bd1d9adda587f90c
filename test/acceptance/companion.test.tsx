import { screen } from '@testing-library/react-native';
import guides from '../../app/i18n/locales/en/guides.json';
import { createBudgetCategory, createChecklist } from '../fakes/records';
import { readStoredData } from '../fakes/storedData';
import { CITY_TRIP, LAKE_TRIP, openCompanionTool } from './actions/openCompanionTool';
import { press, renderApp, restartApp } from '../renderApp';

const LAKE_CHALLENGE = guides.microChallenges.sitByWaterInSilence;
const CITY_CHALLENGE = guides.microChallenges.getOffOneStopEarly;
const LAKE_BAG_TITLE = guides.dayBagPresets.lakesidePicnic.title;

async function openTripDetail(tripFields) {
  const services = await renderApp({ data: { trips: [{ ...LAKE_TRIP, ...tripFields }] } });
  await press('Plan');
  await press('Bohinj');
  return services;
}

async function readTrips(services) {
  return (await readStoredData(services.store)).trips;
}

describe('the trip picker', () => {
  it('asks to save a trip when there is none', async () => {
    await openCompanionTool('Budget', []);
    expect(screen.getByRole('heading', { name: 'Save a trip first' })).toBeOnTheScreen();
  });

  it('counts the checked documents of a trip', async () => {
    const checklist = [...createChecklist('documents', 2, 3), ...createChecklist('packing', 1, 1)];
    await openCompanionTool('Documents', [LAKE_TRIP], { checklist });
    expect(screen.getByText('2 of 3 ready')).toBeOnTheScreen();
  });

  it('opens the documents of the pressed trip', async () => {
    const checklist = createChecklist('documents', 0, 1);
    await openCompanionTool('Documents', [LAKE_TRIP, CITY_TRIP], { checklist });
    await press('Bohinj');
    expect(screen.getByText(checklist[0].label)).toBeOnTheScreen();
  });

  it('opens the budget of the pressed trip', async () => {
    const budget = [createBudgetCategory({ tripId: 'trip-2', name: 'Ryokan' })];
    await openCompanionTool('Budget', [LAKE_TRIP, CITY_TRIP], { budget });
    await press('Tokyo');
    expect(screen.getByText('Ryokan')).toBeOnTheScreen();
  });
});

describe('Day Bag', () => {
  it('attaches a preset to the next trip', async () => {
    const services = await openCompanionTool('Day Bag');
    await press(`Take this bag: ${LAKE_BAG_TITLE}`);
    expect((await readTrips(services))[0].dayBagPresetId).toBe('lakesidePicnic');
  });

  it('removes the attached preset', async () => {
    const services = await openCompanionTool('Day Bag', [{ ...LAKE_TRIP, dayBagPresetId: 'lakesidePicnic' }]);
    await press(`Remove from the trip: ${LAKE_BAG_TITLE}`);
    expect((await readTrips(services))[0].dayBagPresetId).toBeNull();
  });

  it('shows the presets without a trip', async () => {
    await openCompanionTool('Day Bag', []);
    expect(screen.getByRole('heading', { name: guides.dayBagPresets.forestWalk.title })).toBeOnTheScreen();
  });
});

describe('Micro Challenges', () => {
  it('opens on the mood of the next trip', async () => {
    await openCompanionTool('Micro Challenges');
    expect(screen.getByRole('radio', { name: 'Lake silence' })).toBeChecked();
  });

  it('attaches a challenge to the chosen trip only', async () => {
    const services = await openCompanionTool('Micro Challenges', [LAKE_TRIP, CITY_TRIP]);
    await press('Change');
    await press('Tokyo');
    await press(CITY_CHALLENGE);
    expect((await readTrips(services)).map((trip) => trip.challengeIds)).toEqual([
      [],
      ['getOffOneStopEarly'],
    ]);
  });

  it('lists a picked challenge of another mood under Picked', async () => {
    await openCompanionTool('Micro Challenges', [{ ...LAKE_TRIP, challengeIds: ['getOffOneStopEarly'] }]);
    await press('Picked');
    expect(screen.getByRole('checkbox', { name: CITY_CHALLENGE })).toBeChecked();
  });

  it('says when no challenge is picked', async () => {
    await openCompanionTool('Micro Challenges');
    await press('Picked');
    expect(screen.getByText('No challenges picked yet')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const services = await openCompanionTool('Micro Challenges');
    services.store.rejectWrite();
    await press(LAKE_CHALLENGE);
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  });

  it('deselects the challenge after a failed write', async () => {
    const services = await openCompanionTool('Micro Challenges');
    services.store.rejectWrite();
    await press(LAKE_CHALLENGE);
    expect(screen.getByRole('checkbox', { name: LAKE_CHALLENGE })).not.toBeChecked();
  });
});

describe('the read-only guides', () => {
  it('filters the transit cards by mode', async () => {
    await openCompanionTool('Transit Prep', []);
    await press(guides.transitCards.ferry.title);
    expect(screen.queryByText(guides.transitCards.flight.tips.first)).not.toBeOnTheScreen();
  });

  it('filters the responsible travel reminders by category', async () => {
    await openCompanionTool('Responsible Travel', []);
    await press(guides.reminderCategories.transport, 'radio');
    expect(screen.queryByRole('heading', { name: guides.reminderCategories.nature })).not.toBeOnTheScreen();
  });

  it('lists every responsible travel reminder', async () => {
    await openCompanionTool('Responsible Travel', []);
    for (const { text } of Object.values(guides.travelReminders)) {
      expect(screen.queryAllByText(text)).not.toHaveLength(0);
    }
  });
});

describe('Trip Detail', () => {
  it('lists the items of a day bag chosen from the empty state', async () => {
    await openTripDetail();
    await press('Choose a day bag');
    await press(`Take this bag: ${LAKE_BAG_TITLE}`);
    await press('Back');
    expect(screen.getByText(guides.dayBagItems.picnicBlanket)).toBeOnTheScreen();
  });

  it('lists a challenge picked from the empty state', async () => {
    await openTripDetail();
    await press('Pick a few challenges');
    await press(LAKE_CHALLENGE);
    await press('Open trip');
    expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
  });

  it('keeps a checked challenge across a restart', async () => {
    const services = await openTripDetail({ challengeIds: ['sitByWaterInSilence'] });
    await press(LAKE_CHALLENGE);
    await restartApp(services);
    await press('Plan');
    await press('Bohinj');
    expect(screen.getByRole('checkbox', { name: LAKE_CHALLENGE })).toBeChecked();
  });

  it('ignores a challenge id that the catalog lacks', async () => {
    await openTripDetail({
      challengeIds: ['removed', 'sitByWaterInSilence'],
      checkedChallengeIds: ['removed'],
    });
    expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
  });

  it('shows the empty state for a preset id that the catalog lacks', async () => {
    await openTripDetail({ dayBagPresetId: 'removed' });
    expect(screen.getByRole('button', { name: 'Choose a day bag' })).toBeOnTheScreen();
  });
});
