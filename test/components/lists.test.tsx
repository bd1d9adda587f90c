import { screen } from '@testing-library/react-native';
import { createQuizResults } from '../fakes/records';
import { press, pressElement, renderApp } from '../renderApp';

const getHostElements = (root) => root.findAll((node) => typeof node.type === 'string');
const getFavoriteButtons = () => screen.getAllByRole('checkbox', { name: /^Favorite / });

it('mounts only the first cards of a long list', async () => {
  await renderApp();
  await press('Quiet nature');
  expect(getFavoriteButtons().length).toBeLessThanOrEqual(8);
});

it('re-renders only the heart on a favorite', async () => {
  await renderApp({ data: { quizResults: createQuizResults() } });
  await press('Discover');
  // A host element gets a new props object exactly when it re-renders.
  const previousProps = new Set(getHostElements(screen.UNSAFE_root).map(({ props }) => props));
  await pressElement(getFavoriteButtons()[0]);
  const renderedElements = getHostElements(screen.UNSAFE_root).filter(
    ({ props }) => !previousProps.has(props),
  );
  expect(renderedElements.map(({ type }) => type)).toEqual(
    getHostElements(getFavoriteButtons()[0]).map(({ type }) => type),
  );
});
