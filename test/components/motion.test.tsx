import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { press, renderApp } from '../renderApp';

const findParticles = () => screen.queryByTestId('ambient-particles');
const findPropValues = (propName) => [
  ...new Set(
    screen.UNSAFE_root.findAll((node) => node.props?.[propName] !== undefined).map(
      (node) => node.props[propName],
    ),
  ),
];
const findStyleValues = (styleName) => [
  ...new Set(
    findPropValues('style')
      .flat(Infinity)
      .map((style) => style?.[styleName])
      .filter(Boolean),
  ),
];

describe('particles', () => {
  it('are off by default', async () => {
    await renderApp();
    expect(findParticles()).toBeNull();
  });

  it('run when the setting is on', async () => {
    await renderApp({ data: { settings: { particles: true } } });
    expect(findStyleValues('animationPlayState')).toEqual(['running']);
  });

  it('pause on a covered screen', async () => {
    await renderApp({ data: { settings: { particles: true } } });
    await press('Plan');
    expect(findStyleValues('animationPlayState')).toEqual(['paused', 'running']);
  });
});

describe.each([
  ['the setting', { reduceMotion: true }, false],
  ['the system', {}, true],
])('reduced motion from %s', (_, settings, isReducedInSystem) => {
  const launchApp = () =>
    renderApp({
      data: { settings: { ...settings, particles: true } },
      appearance: { ...createFakeServices().appearance, isMotionReduced: async () => isReducedInSystem },
    });

  it('turns off particles', async () => {
    await launchApp();
    expect(findParticles()).toBeNull();
  });

  it('turns off entrance and press animations', async () => {
    await launchApp();
    expect([...findStyleValues('animationName'), ...findStyleValues('transitionProperty')]).toEqual([]);
  });

  it('turns off screen transitions', async () => {
    await launchApp();
    expect(findPropValues('stackAnimation')).toEqual(['none']);
  });
});
