import { renderApp } from '../renderApp';

// This file has one test, because another would leave its own modules in the registry.
it('evaluates no scenario file and no unused language at a fresh launch', async () => {
  await renderApp();
  const modulePaths = Object.keys(require.cache).map((modulePath) => modulePath.replaceAll('\\', '/'));
  expect(modulePaths).toContainEqual(expect.stringContaining('app/i18n/locales/en/home.json'));
  expect(
    modulePaths.filter((modulePath) => /app\/.*(scenarios\/|locales\/(?!en\/))/.test(modulePath)),
  ).toEqual([]);
});
