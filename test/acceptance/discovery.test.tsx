import { fireEvent, screen } from '@testing-library/react-native';
import { createQuizResults } from '../fakes/records';
import { readStoredData } from '../fakes/storedData';
import { press, pressElement, renderApp, restartApp, typeText } from '../renderApp';
import { saveFirstScenario } from './actions/resultActions';
import { scrollThroughList } from './actions/scrollThroughList';

const createNearHomeData = (homeCityId, nearHomeRadiusKm = 500) => ({
  settings: { homeCityId, scope: 'nearHome', nearHomeRadiusKm },
});

async function openFromExplore(name, options = {}) {
  const services = await renderApp(options);
  await press('Explore');
  await press(name);
  return services;
}

async function setFilter(filterName, optionName) {
  await press(filterName, 'button');
  await press(optionName, 'radio');
}

const getCardTitles = () =>
  screen
    .getAllByRole('checkbox', { name: /^Favorite / })
    .map(({ props }) => props.accessibilityLabel.replace('Favorite ', ''));

describe('acceptance check 8: family-friendly, high crowds and lake silence', () => {
  beforeEach(async () => {
    await openFromExplore('Filters');
    await press('Family-friendly');
    await setFilter('Crowds', 'Lively crowds');
    await setFilter('Mood', 'Lake silence');
  });

  it('shows the empty message', () => {
    expect(screen.getByText('No scenarios match — clear one filter.')).toBeOnTheScreen();
  });

  it('offers to clear the filter whose removal yields the most results', async () => {
    await press('Clear the mood filter');
    expect(screen.getByRole('heading', { name: '61 ideas' })).toBeOnTheScreen();
  });
});

describe('Filter Studio', () => {
  it('finds a family weekend in November from Kraków', async () => {
    await openFromExplore('Filters', { data: createNearHomeData('pl-krakow') });
    await press('Family-friendly');
    await setFilter('Length', '2 days');
    await setFilter('When', 'November');
    expect(getCardTitles()).toContainEqual(expect.stringContaining('Wrocław'));
  });

  it('finds a quiet week in July from Melbourne', async () => {
    await openFromExplore('Filters', { data: createNearHomeData('au-melbourne') });
    await setFilter('Crowds', 'Low crowds');
    await setFilter('Length', '7 days');
    await setFilter('When', 'July');
    expect(getCardTitles()).toContainEqual(expect.stringContaining('Port Fairy'));
  });

  it('limits the results to a country', async () => {
    await openFromExplore('Filters');
    await setFilter('Region', 'Slovenia');
    expect(screen.getAllByText(/^Slovenia · /)).toHaveLength(getCardTitles().length);
  });

  it('clears all filters', async () => {
    await openFromExplore('Filters');
    await press('Family-friendly');
    await press('Clear all filters');
    expect(screen.getByRole('heading', { name: '780 ideas' })).toBeOnTheScreen();
  });
});

describe('lists', () => {
  it('finds a photo trip in April from Tokyo', async () => {
    await openFromExplore('Photo walks', { data: createNearHomeData('jp-tokyo', 200) });
    await setFilter('Season or month', 'April');
    expect(getCardTitles()).toContainEqual(expect.stringContaining('Kamakura'));
  });

  it("saves the collection's variant", async () => {
    const { store } = await openFromExplore('Food walks');
    await saveFirstScenario();
    expect((await readStoredData(store)).trips).toMatchObject([{ variantKind: 'foodSlow' }]);
  });

  it('keeps only scenarios with the badge under "In season now"', async () => {
    await openFromExplore('Lake silence', { data: createNearHomeData('pl-krakow') });
    await press('In season now', 'checkbox');
    await scrollThroughList();
    expect(screen.getAllByRole('button', { name: 'In season now' })).toHaveLength(getCardTitles().length);
  });

  it.each(['Quiet nature', 'City energy'])('opens from the %s shortcut', async (name) => {
    await renderApp();
    await press(name);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });
});

describe('Seasonal Studio', () => {
  it('defaults to winter in July for the home city Melbourne', async () => {
    await openFromExplore('Seasons', {
      now: new Date(2027, 6, 15),
      data: { settings: { homeCityId: 'au-melbourne' } },
    });
    expect(screen.getByRole('radio', { name: 'Winter' })).toBeChecked();
  });

  it('lists packs for the chosen month', async () => {
    await openFromExplore('Seasons');
    await press('Autumn');
    await press('November');
    expect(screen.getAllByText('Best in: November')).toHaveLength(screen.getAllByText(/^\d stops$/).length);
  });

  it('opens a stop of a pack', async () => {
    await openFromExplore('Seasons');
    await pressElement(screen.getAllByRole('button', { name: / · \d days?$/ })[0]);
    expect(screen.getByText('Pick your plan')).toBeOnTheScreen();
  });
});

describe('Weekend Builder', () => {
  it('saves a plan of the chosen mood and energy', async () => {
    const { store } = await openFromExplore('Build your own');
    await press('Mountain reset', 'radio');
    await press('High', 'tab');
    await press('Save to board');
    expect((await readStoredData(store)).trips).toMatchObject([
      { archetypeId: 'mountainReset', variantKind: 'active' },
    ]);
  });
});

test.each(['Build your own', 'Surprise'])('Another replaces the proposal of "%s"', async (name) => {
  await openFromExplore(name);
  const previousTitles = getCardTitles();
  await press('Another');
  expect(getCardTitles()).not.toEqual(previousTitles);
});

describe('search', () => {
  it('names the point of interest that matched', async () => {
    await openFromExplore('Place, country or sight');
    await typeText('Place, country or sight', 'WAWEL');
    expect(screen.getByText(/^Includes Wawel/)).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openFromExplore('Place, country or sight');
    await typeText('Place, country or sight', '.*');
    expect(screen.getByText('Nothing by that name')).toBeOnTheScreen();
  });
});

describe('near home', () => {
  async function openHomeCityFromResults(options = {}) {
    const services = await renderApp({ data: { quizResults: createQuizResults() }, ...options });
    await press('Discover');
    await press('Near home');
    return services;
  }

  it('applies to Results after a city is found by search, across a restart', async () => {
    const services = await openHomeCityFromResults();
    await typeText('Search for your city', 'krakow');
    await press('Kraków');
    await restartApp(services);
    await press('Discover');
    expect(screen.getAllByText(/^([1-4]?\d?\d|500) km away$/)).toHaveLength(getCardTitles().length);
  });

  it('suggests a city from the time zone', async () => {
    await openHomeCityFromResults({ device: { timeZone: 'Europe/Kiev' } });
    await press(/from your time zone/i);
    expect(screen.getByRole('button', { name: 'Change home city: Kyiv' })).toBeOnTheScreen();
  });

  it('returns one screen back after a double tap on a city', async () => {
    await openHomeCityFromResults();
    const cityOption = screen.getByRole('radio', { name: 'London' });
    fireEvent.press(cityOption);
    await pressElement(cityOption);
    expect(screen.getByText('Your top matches')).toBeOnTheScreen();
  });

  it('keeps the picker open when the write fails', async () => {
    const { store } = await openHomeCityFromResults();
    store.rejectWrite();
    await press('London', 'radio');
    expect(screen.getByRole('radio', { name: 'London' })).not.toBeChecked();
  });

  it('clears the home city', async () => {
    const { store } = await openFromExplore('Kraków', { data: createNearHomeData('pl-krakow') });
    await press('Clear home city');
    expect((await readStoredData(store)).settings).toMatchObject({ homeCityId: null, scope: 'anywhere' });
  });

  it('offers a wider radius for too few results', async () => {
    await openFromExplore('Lake silence', { data: createNearHomeData('pl-krakow', 200) });
    await press('Look within 500 km');
    expect(screen.getByRole('radio', { name: '500 km' })).toBeChecked();
  });

  it('shows miles where the device uses them', async () => {
    await openFromExplore('Surprise', {
      data: createNearHomeData('us-chicago'),
      device: { usesMiles: true },
    });
    expect(screen.getByRole('radio', { name: '310 mi' })).toBeChecked();
  });

  it('falls back to Anywhere for an unknown home city id', async () => {
    await openFromExplore('Surprise', { data: createNearHomeData('xx-unknown') });
    expect(screen.getByRole('tab', { name: 'Anywhere' })).toBeSelected();
  });
});
