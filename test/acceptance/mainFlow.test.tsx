import { fireEvent, screen } from '@testing-library/react-native';
import { createQuizResults } from '../fakes/records';
import { readStoredData } from '../fakes/storedData';
import { press, pressElement, renderApp, restartApp } from '../renderApp';
import { answerLakeQuiz, saveFirstScenario } from './actions/resultActions';
import { scrollThroughList } from './actions/scrollThroughList';

async function openResults() {
  const services = await renderApp({ data: { quizResults: createQuizResults() } });
  await press('Discover');
  return services;
}

describe('acceptance check 1: a fresh install', () => {
  it('offers the quiz on Home', async () => {
    await renderApp();
    expect(screen.getByRole('button', { name: 'Take the quiz' })).toBeOnTheScreen();
  });

  it('has an empty board', async () => {
    await renderApp();
    await press('Plan');
    expect(screen.getByText('No saved trips yet — explore ideas.')).toBeOnTheScreen();
  });
});

describe('acceptance check 2: lake and quiet answers', () => {
  it('make lake silence the primary mood', async () => {
    await renderApp();
    await answerLakeQuiz();
    expect(screen.getByRole('heading', { name: 'Lake silence' })).toBeOnTheScreen();
  });

  it('list 20 scenarios with scores in descending order', async () => {
    await renderApp();
    await answerLakeQuiz();
    await scrollThroughList();
    const scores = screen.getAllByText(/% match$/).map((badge) => parseInt(badge.props.children, 10));
    expect(scores).toHaveLength(20);
    expect(scores).toEqual([...scores].sort((left, right) => right - left));
  });
});

describe('acceptance check 3: saving the top match', () => {
  it('puts one trip with status Idea and readiness 0 on the board', async () => {
    await openResults();
    await saveFirstScenario();
    await press('View board');
    expect(screen.getByRole('heading', { name: 'Idea' })).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Readiness 0 of 100')).toHaveLength(1);
  });
});

describe('saving a scenario', () => {
  it('keeps the chosen variant across a restart', async () => {
    const services = await openResults();
    await pressElement(screen.getAllByRole('button', { name: /% match$/ })[0]);
    await press('Photo walk');
    await press('Save to board');
    await restartApp(services);
    await press('Plan');
    expect(screen.getByText('Photo walk · No date yet')).toBeOnTheScreen();
  });

  it('stores one trip after a double tap', async () => {
    const { store } = await openResults();
    const [saveButton] = screen.getAllByRole('button', { name: /^Save / });
    fireEvent.press(saveButton);
    await pressElement(saveButton);
    expect((await readStoredData(store)).trips).toHaveLength(1);
  });

  it('reports a failed write and stores nothing', async () => {
    const { store } = await openResults();
    store.rejectWrite(2);
    await saveFirstScenario();
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(await readStoredData(store)).toMatchObject({ trips: [], checklist: [] });
  });
});

describe('favorites', () => {
  it('lists a favorite on the board after a restart', async () => {
    const services = await openResults();
    await pressElement(screen.getAllByRole('checkbox', { name: /^Favorite / })[0]);
    await restartApp(services);
    await press('Plan');
    await press('Favorites');
    expect(screen.getByRole('checkbox', { name: /^Favorite / })).toBeChecked();
  });

  it('reverts the favorite when the write fails', async () => {
    const { store } = await openResults();
    store.rejectWrite();
    await pressElement(screen.getAllByRole('checkbox', { name: /^Favorite / })[0]);
    expect(screen.getAllByRole('checkbox', { name: /^Favorite / })[0]).not.toBeChecked();
  });
});

describe('the quiz', () => {
  it('keeps the earlier answer on Back', async () => {
    await renderApp();
    await press('Take the quiz');
    await press('Wide open sea');
    await press('Back');
    expect(screen.getByRole('radio', { name: 'Wide open sea' })).toBeChecked();
  });

  it('asks for one answer and stores nothing when all eight are skipped', async () => {
    const { store } = await renderApp();
    await press('Take the quiz');
    for (let index = 0; index < 8; index++) await press('Skip');
    expect(screen.getByText('Give us one clue')).toBeOnTheScreen();
    expect((await readStoredData(store)).quizResults).toEqual([]);
  });

  it('finishes on a retry after a failed write', async () => {
    const { store } = await renderApp();
    store.rejectWrite();
    await answerLakeQuiz();
    await press('See my matches');
    expect(screen.getByText('Your top matches')).toBeOnTheScreen();
  });

  it('returns to Home from Results after a retake', async () => {
    await openResults();
    await press('Retake the quiz');
    await press('Wide open sea');
    for (let index = 0; index < 7; index++) await press('Skip');
    await press('Back');
    expect(screen.getByRole('button', { name: 'Coastal break' })).toBeOnTheScreen();
  });
});
