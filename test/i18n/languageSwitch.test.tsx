import { screen } from '@testing-library/react-native';
import { loadLocale } from '../../app/i18n/loadLocale';
import { createJournalEntry, createQuizResults, createTrip } from '../fakes/records';
import { press, renderApp } from '../renderApp';

const getTexts = () => screen.getAllByText(/\p{L}/u).map((element) => element.props.children);
const renderInLanguage = (language, collections = {}) =>
  renderApp({ data: { ...collections, settings: { language } } });

/** A German locale that lacks `home.takeQuiz`. */
function loadLocaleWithMissingKey(language) {
  const locale = loadLocale(language);
  if (language !== 'de') return locale;
  return {
    ...locale,
    messages: { ...locale.messages, home: { ...locale.messages.home, takeQuiz: undefined } },
  };
}

describe('acceptance check 11: a second language', () => {
  it('changes every Home label without a restart', async () => {
    await renderApp();
    const englishTexts = getTexts();
    await press('Settings');
    await press('Language');
    await press('Polski');
    await press(loadLocale('pl').messages.common.back);
    expect(getTexts().filter((text) => englishTexts.includes(text))).toEqual(['Moodway']);
  });

  it('shows English for an untranslated key', async () => {
    await renderApp({ data: { settings: { language: 'de' } }, loadLocale: loadLocaleWithMissingKey });
    expect(screen.getByText('Take the quiz')).toBeOnTheScreen();
    expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
  });
});

it('follows the device language on the first launch', async () => {
  await renderApp({ device: { languageTags: ['ja-JP'] } });
  expect(screen.getByText('設定')).toBeOnTheScreen();
});

it.each([
  [1, '1 wpis'],
  [2, '2 wpisy'],
  [5, '5 wpisów'],
  [22, '22 wpisy'],
])('uses the Polish plural for %d without the engine’s plural rules', async (entryCount, expectedText) => {
  await renderInLanguage('pl', { journal: Array.from({ length: entryCount }, () => createJournalEntry()) });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows a default trip title in the interface language', async () => {
  await renderInLanguage('fr', { trips: [createTrip()] });
  expect(
    screen.getByText(loadLocale('fr').scenarioTextLoaders.lakeSilence()['si-lake-bohinj'].title),
  ).toBeOnTheScreen();
});

it('keeps the dot of a Turkish i in upper case', async () => {
  await renderInLanguage('tr', { quizResults: createQuizResults() });
  expect(screen.getByText(/^ŞU ANKİ /)).toBeOnTheScreen();
});

it('sets Japanese in the system font with a weight', async () => {
  await renderInLanguage('ja');
  expect(screen.getByText('設定')).toHaveStyle({ fontFamily: undefined, fontWeight: '700' });
});
