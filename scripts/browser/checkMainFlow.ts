// Runs the main flow in Chromium. It fails on a console error or a request to another origin.
import assert from 'node:assert/strict';
import { QUIZ_QUESTIONS } from '../../app/catalog/quizQuestions';
import { launchBrowser } from './launchBrowser';
import { openPhonePage, PHONE_VIEWPORT } from './phonePage';
import { startPreview } from './previewServer';

async function checkMainFlow(): Promise<void> {
  const preview = await startPreview();
  const browser = await launchBrowser();
  try {
    const { page, t, tap, problems } = await openPhonePage(browser, {
      url: preview.url,
      language: 'en',
      viewport: PHONE_VIEWPORT,
    });
    await tap(t('home.takeQuiz'));
    for (const optionId of QUIZ_QUESTIONS.flatMap((question) => question.options[0]?.id ?? [])) {
      await tap(t(`questions.options.${optionId}`));
    }
    await tap(/% match/);
    await tap(t('catalog.variants.photoWalk'));
    await tap(t('scenario.saveToBoard'));
    await page.getByText(t('scenario.savedMessage')).waitFor();

    await page.reload();
    await tap(t('home.tripCount', { count: 1 }));
    await tap(t('catalog.variants.photoWalk'));
    await page.getByRole('button', { name: t('common.back') }).waitFor();
    assert.deepEqual(problems, []);
    console.log('The main flow passed in Chromium.');
  } finally {
    await browser.close();
    preview.close();
  }
}

void checkMainFlow();
