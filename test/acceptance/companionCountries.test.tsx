import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import arabic from '../../app/catalog/phrases/ar.json';
import french from '../../app/catalog/phrases/fr.json';
import hindi from '../../app/catalog/phrases/hi.json';
import japanese from '../../app/catalog/phrases/ja.json';
import slovenian from '../../app/catalog/phrases/sl.json';
import culture from '../../app/i18n/locales/en/culture.json';
import { createTrip } from '../fakes/records';
import { CITY_TRIP, LAKE_TRIP, openCompanionTool } from './actions/openCompanionTool';
import { advanceTime, press, renderApp, typeText } from '../renderApp';

async function openPhrasebookFor(scenarioId) {
  await openCompanionTool('Phrasebook', [createTrip({ scenarioId })]);
}

async function chooseCountry(countryName) {
  await typeText('Search countries or languages', countryName);
  await press(countryName, 'radio');
}

async function openScenarioDetail() {
  await renderApp({
    data: { trips: [CITY_TRIP], favorites: [{ scenarioId: 'si-lake-bohinj', addedAt: LAKE_TRIP.createdAt }] },
  });
  await press('Plan');
  await press('Favorites');
  await press(/Slovenia/, 'button');
}

describe('Phrasebook', () => {
  it('opens on the language of the next trip', async () => {
    await openCompanionTool('Phrasebook', [CITY_TRIP, LAKE_TRIP]);
    expect(screen.getByText(slovenian.hello.text)).toBeOnTheScreen();
  });

  it('asks for a country when there is no trip', async () => {
    await openCompanionTool('Phrasebook', []);
    await chooseCountry('Japan');
    expect(screen.getByText(japanese.hello.text)).toBeOnTheScreen();
  });

  it('asks for a country when the next trip has an unknown scenario', async () => {
    await openPhrasebookFor('xx-removed');
    expect(screen.getByText('Choose a country')).toBeOnTheScreen();
  });

  it('says when no country matches the search', async () => {
    await openCompanionTool('Phrasebook', []);
    await typeText('Search countries or languages', 'Atlantis');
    expect(screen.getByText('No country found')).toBeOnTheScreen();
  });

  it('switches to another language of a chosen country', async () => {
    await openCompanionTool('Phrasebook');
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
    await openCompanionTool('Phrasebook');
    await typeText('Search phrases', 'peanuts');
    expect(screen.getByText(slovenian.peanutAllergy.text)).toBeOnTheScreen();
  });

  it('resets a search that has no match', async () => {
    await openCompanionTool('Phrasebook');
    await typeText('Search phrases', 'zzz');
    await press('Show all phrases');
    expect(screen.getByText(slovenian.hello.text)).toBeOnTheScreen();
  });

  it('shows the emergency number with the help category', async () => {
    await openCompanionTool('Phrasebook');
    await press('Help', 'radio');
    expect(screen.getByLabelText('All emergencies: 112')).toBeOnTheScreen();
  });

  it('shows a pressed phrase full screen', async () => {
    await openCompanionTool('Phrasebook');
    await press('Hello.');
    expect(screen.getAllByText(slovenian.hello.text).at(-1)).toHaveStyle({ fontSize: 54 });
  });

  it('closes the full-screen phrase on Android Back', async () => {
    await openCompanionTool('Phrasebook');
    await press('Hello.');
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await advanceTime();
    expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
  });
});

describe('Culture Compass', () => {
  it('shows every etiquette card of the country of the next trip', async () => {
    await openCompanionTool('Culture Compass');
    for (const text of Object.values(culture.cards.SI)) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each(['Police: 110', 'Ambulance: 119', 'Plug types: A, B', 'Currency: JPY', 'Driving: On the left'])(
    'shows "%s" for Japan',
    async (fact) => {
      await openCompanionTool('Culture Compass', [CITY_TRIP]);
      expect(screen.getByLabelText(fact)).toBeOnTheScreen();
    },
  );

  it('says when a service has no confirmed number', async () => {
    await openCompanionTool('Culture Compass', []);
    await chooseCountry('Namibia');
    expect(screen.getByText(/no confirmed nationwide number/)).toBeOnTheScreen();
  });

  it('opens the phrases of the chosen country', async () => {
    await openCompanionTool('Culture Compass');
    await press('Change');
    await chooseCountry('Japan');
    await press('Phrasebook');
    expect(screen.getByText(japanese.hello.text)).toBeOnTheScreen();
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
