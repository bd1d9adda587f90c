import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import arabic from '../../app/catalog/phrases/ar.json';
import french from '../../app/catalog/phrases/fr.json';
import hindi from '../../app/catalog/phrases/hi.json';
import japanese from '../../app/catalog/phrases/ja.json';
import slovenian from '../../app/catalog/phrases/sl.json';
import culture from '../../app/i18n/locales/en/culture.json';
import guides from '../../app/i18n/locales/en/guides.json';
import { createBudgetCategory, createChecklist, createTrip } from '../fakes/records';
import { readStoredData } from '../fakes/storedData';
import { advanceTime, press, renderApp, restartApp, typeText } from '../renderApp';

const LAKE_CHALLENGE = guides.microChallenges.sitByWaterInSilence;
const CITY_CHALLENGE = guides.microChallenges.getOffOneStopEarly;
const LAKE_BAG_TITLE = guides.dayBagPresets.lakesidePicnic.title;
const LAKE_TRIP = createTrip({ title: 'Bohinj', startDate: '2099-06-11' });
const CITY_TRIP = createTrip({
  id: 'trip-2',
  title: 'Tokyo',
  scenarioId: 'jp-tokyo',
  archetypeId: 'cityWander',
});

async function openTool(toolName, trips = [LAKE_TRIP], otherCollections = {}) {
  const services = await renderApp({ data: { trips, ...otherCollections } });
  await press('Companion');
  await press(toolName);
  return services;
}

async function openPhrasebookFor(scenarioId) {
  await openTool('Phrasebook', [createTrip({ scenarioId })]);
}

async function chooseCountry(countryName) {
  await typeText('Search countries or languages', countryName);
  await press(countryName, 'radio');
}

async function openTripDetail(tripFields) {
  const services = await renderApp({ data: { trips: [{ ...LAKE_TRIP, ...tripFields }] } });
  await press('Plan');
  await press('Bohinj');
  return services;
}

async function openScenarioDetail() {
  await renderApp({
    data: { trips: [CITY_TRIP], favorites: [{ scenarioId: 'si-lake-bohinj', addedAt: LAKE_TRIP.createdAt }] },
  });
  await press('Plan');
  await press('Favorites');
  await press(/Slovenia/, 'button');
}

async function readTrips(services) {
  return (await readStoredData(services.store)).trips;
}

describe('Phrasebook', () => {
  it('opens on the language of the next trip', async () => {
    await openTool('Phrasebook', [CITY_TRIP, LAKE_TRIP]);
    expect(screen.getByText(slovenian.hello.text)).toBeOnTheScreen();
  });

  it('asks for a country when there is no trip', async () => {
    await openTool('Phrasebook', []);
    await chooseCountry('Japan');
    expect(screen.getByText(japanese.hello.text)).toBeOnTheScreen();
  });

  it('asks for a country when the next trip has an unknown scenario', async () => {
    await openPhrasebookFor('xx-removed');
    expect(screen.getByText('Choose a country')).toBeOnTheScreen();
  });

  it('says when no country matches the search', async () => {
    await openTool('Phrasebook', []);
    await typeText('Search countries or languages', 'Atlantis');
    expect(screen.getByText('No country found')).toBeOnTheScreen();
  });

  it('switches to another language of a chosen country', async () => {
    await openTool('Phrasebook');
    await press('Change');
    await chooseCountry('Switzerland');
    await press('French');
    expect(screen.getByText(french.hello.text)).toBeOnTheScreen();
  });

  it('romanizes a non-Latin script', async () => {
    await openPhrasebookFor('jp-tokyo');
    expect(screen.getByText(japanese.hello.romanization)).toBeOnTheScreen();
  });

  it('writes Arabic from right to left', async () => {
    await openPhrasebookFor('eg-cairo');
    expect(screen.getByText(arabic.hello.text)).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('says when it lacks the language of the region', async () => {
    await openPhrasebookFor('ge-tbilisi');
    expect(screen.getByText('No phrases in this language')).toBeOnTheScreen();
  });

  it('offers another language of the country for a language that it lacks', async () => {
    await openPhrasebookFor('in-kumarakom');
    await press('Switch to Hindi');
    expect(screen.getByText(hindi.hello.text)).toBeOnTheScreen();
  });

  it('finds a phrase by its meaning', async () => {
    await openTool('Phrasebook');
    await typeText('Search phrases', 'peanuts');
    expect(screen.getByText(slovenian.peanutAllergy.text)).toBeOnTheScreen();
  });

  it('resets a search that has no match', async () => {
    await openTool('Phrasebook');
    await typeText('Search phrases', 'zzz');
    await press('Show all phrases');
    expect(screen.getByText(slovenian.hello.text)).toBeOnTheScreen();
  });

  it('shows the emergency number with the help category', async () => {
    await openTool('Phrasebook');
    await press('Help', 'radio');
    expect(screen.getByLabelText('All emergencies: 112')).toBeOnTheScreen();
  });

  it('shows a pressed phrase full screen', async () => {
    await openTool('Phrasebook');
    await press('Hello.');
    expect(screen.getAllByText(slovenian.hello.text).at(-1)).toHaveStyle({ fontSize: 54 });
  });

  it('closes the full-screen phrase on Android Back', async () => {
    await openTool('Phrasebook');
    await press('Hello.');
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await advanceTime();
    expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
  });
});

describe('Culture Compass', () => {
  it('shows every etiquette card of the country of the next trip', async () => {
    await openTool('Culture Compass');
    for (const text of Object.values(culture.cards.SI)) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each(['Police: 110', 'Ambulance: 119', 'Plug types: A, B', 'Currency: JPY', 'Driving: On the left'])(
    'shows "%s" for Japan',
    async (fact) => {
      await openTool('Culture Compass', [CITY_TRIP]);
      expect(screen.getByLabelText(fact)).toBeOnTheScreen();
    },
  );

  it('says when a service has no confirmed number', async () => {
    await openTool('Culture Compass', []);
    await chooseCountry('Namibia');
    expect(screen.getByText(/no confirmed nationwide number/)).toBeOnTheScreen();
  });

  it('opens the phrases of the chosen country', async () => {
    await openTool('Culture Compass');
    await press('Change');
    await chooseCountry('Japan');
    await press('Phrasebook');
    expect(screen.getByText(japanese.hello.text)).toBeOnTheScreen();
  });
});

describe('the trip picker', () => {
  it('asks to save a trip when there is none', async () => {
    await openTool('Budget', []);
    expect(screen.getByRole('heading', { name: 'Save a trip first' })).toBeOnTheScreen();
  });

  it('counts the checked documents of a trip', async () => {
    const checklist = [...createChecklist('documents', 2, 3), ...createChecklist('packing', 1, 1)];
    await openTool('Documents', [LAKE_TRIP], { checklist });
    expect(screen.getByText('2 of 3 ready')).toBeOnTheScreen();
  });

  it('opens the documents of the pressed trip', async () => {
    const checklist = createChecklist('documents', 0, 1);
    await openTool('Documents', [LAKE_TRIP, CITY_TRIP], { checklist });
    await press('Bohinj');
    expect(screen.getByText(checklist[0].label)).toBeOnTheScreen();
  });

  it('opens the budget of the pressed trip', async () => {
    const budget = [createBudgetCategory({ tripId: 'trip-2', name: 'Ryokan' })];
    await openTool('Budget', [LAKE_TRIP, CITY_TRIP], { budget });
    await press('Tokyo');
    expect(screen.getByText('Ryokan')).toBeOnTheScreen();
  });
});

describe('Day Bag', () => {
  it('attaches a preset to the next trip', async () => {
    const services = await openTool('Day Bag');
    await press(`Take this bag: ${LAKE_BAG_TITLE}`);
    expect((await readTrips(services))[0].dayBagPresetId).toBe('lakesidePicnic');
  });

  it('removes the attached preset', async () => {
    const services = await openTool('Day Bag', [{ ...LAKE_TRIP, dayBagPresetId: 'lakesidePicnic' }]);
    await press(`Remove from the trip: ${LAKE_BAG_TITLE}`);
    expect((await readTrips(services))[0].dayBagPresetId).toBeNull();
  });

  it('shows the presets without a trip', async () => {
    await openTool('Day Bag', []);
    expect(screen.getByRole('heading', { name: guides.dayBagPresets.forestWalk.title })).toBeOnTheScreen();
  });
});

describe('Micro Challenges', () => {
  it('opens on the mood of the next trip', async () => {
    await openTool('Micro Challenges');
    expect(screen.getByRole('radio', { name: 'Lake silence' })).toBeChecked();
  });

  it('attaches a challenge to the chosen trip only', async () => {
    const services = await openTool('Micro Challenges', [LAKE_TRIP, CITY_TRIP]);
    await press('Change');
    await press('Tokyo');
    await press(CITY_CHALLENGE);
    expect((await readTrips(services)).map((trip) => trip.challengeIds)).toEqual([
      [],
      ['getOffOneStopEarly'],
    ]);
  });

  it('lists a picked challenge of another mood under Picked', async () => {
    await openTool('Micro Challenges', [{ ...LAKE_TRIP, challengeIds: ['getOffOneStopEarly'] }]);
    await press('Picked');
    expect(screen.getByRole('checkbox', { name: CITY_CHALLENGE })).toBeChecked();
  });

  it('says when no challenge is picked', async () => {
    await openTool('Micro Challenges');
    await press('Picked');
    expect(screen.getByText('No challenges picked yet')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const services = await openTool('Micro Challenges');
    services.store.rejectWrite();
    await press(LAKE_CHALLENGE);
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  });

  it('deselects the challenge after a failed write', async () => {
    const services = await openTool('Micro Challenges');
    services.store.rejectWrite();
    await press(LAKE_CHALLENGE);
    expect(screen.getByRole('checkbox', { name: LAKE_CHALLENGE })).not.toBeChecked();
  });
});

describe('the read-only guides', () => {
  it('filters the transit cards by mode', async () => {
    await openTool('Transit Prep', []);
    await press(guides.transitCards.ferry.title);
    expect(screen.queryByText(guides.transitCards.flight.tips.first)).not.toBeOnTheScreen();
  });

  it('filters the responsible travel reminders by category', async () => {
    await openTool('Responsible Travel', []);
    await press(guides.reminderCategories.transport, 'radio');
    expect(screen.queryByRole('heading', { name: guides.reminderCategories.nature })).not.toBeOnTheScreen();
  });

  it('lists every responsible travel reminder', async () => {
    await openTool('Responsible Travel', []);
    for (const { text } of Object.values(guides.travelReminders)) {
      expect(screen.queryAllByText(text)).not.toHaveLength(0);
    }
  });
});

describe('Trip Detail', () => {
  it('lists the items of a day bag chosen from its invitation', async () => {
    await openTripDetail();
    await press('Choose a day bag');
    await press(`Take this bag: ${LAKE_BAG_TITLE}`);
    await press('Back');
    expect(screen.getByText(guides.dayBagItems.picnicBlanket)).toBeOnTheScreen();
  });

  it('lists a challenge picked from its invitation', async () => {
    await openTripDetail();
    await press('Pick a few challenges');
    await press(LAKE_CHALLENGE);
    await press('Open trip');
    expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
  });

  it('keeps a ticked challenge across a restart', async () => {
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

  it('invites a new choice for a preset id that the catalog lacks', async () => {
    await openTripDetail({ dayBagPresetId: 'removed' });
    expect(screen.getByRole('button', { name: 'Choose a day bag' })).toBeOnTheScreen();
  });
});

describe('the region card on Scenario Detail', () => {
  it('shows a local greeting', async () => {
    await openScenarioDetail();
    expect(screen.getByText(slovenian.hello.text)).toBeOnTheScreen();
  });

  it('opens the phrases of the region, not of the next trip', async () => {
    await openScenarioDetail();
    await press('Phrasebook');
    expect(screen.getByText(slovenian.goodbye.text)).toBeOnTheScreen();
  });

  it('opens the facts of the region, not of the next trip', async () => {
    await openScenarioDetail();
    await press('Culture Compass');
    expect(screen.getByLabelText('Main language: Slovenian')).toBeOnTheScreen();
  });
});
