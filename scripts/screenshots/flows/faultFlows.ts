// In the browser AsyncStorage is localStorage, so these flows damage the store through it.
import type { Flow } from '../flow';

const DAMAGE_JOURNAL = `localStorage.setItem(Object.keys(localStorage).find((key) => key.startsWith('moodway:journal:')), '[{')`;
const RENAME_SCENARIO = `{
  const key = Object.keys(localStorage).find((key) => key.startsWith('moodway:trips:'));
  localStorage.setItem(key, localStorage.getItem(key).replace('si-lake-bohinj', 'xx-unknown'));
}`;
const BREAK_RENDERING = `void Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: null })`;
const RAISE_FORMAT_VERSION = `localStorage.setItem('moodway:manifest', '{"formatVersion":2}')`;
const REJECT_WRITES = `void (Storage.prototype.setItem = () => { throw new Error('The disk is full'); })`;

export const FAULT_FLOWS: Flow[] = [
  {
    name: 'faults',
    hasSampleData: true,
    async run({ page, problems, t, tap, capture }) {
      const restartAfter = async (script: string) => {
        await page.evaluate(script);
        await page.goto(new URL(page.url()).origin);
      };
      await tap(t('home.yourMatches'));
      await page.evaluate(REJECT_WRITES);
      await page.getByRole('checkbox').first().click();
      await capture('faults-save-failed');

      await page.reload();
      await page.getByRole('button').first().waitFor();
      await restartAfter(DAMAGE_JOURNAL);
      await capture('faults-damaged-home');
      await tap(t('home.startWriting'));
      await capture('faults-damaged-journal');
      await tap(t('common.back'));
      await tap(t('home.makeItYours'));
      await tap(t('settings.export.title'));
      await capture('faults-incomplete-export');

      await restartAfter(RENAME_SCENARIO);
      await tap('Bohinj with Ana');
      await capture('faults-unknown-scenario');

      await tap(t('common.back'));
      const problemCount = problems.length;
      await page.evaluate(BREAK_RENDERING);
      await page.getByRole('button', { name: t('home.yourMatches') }).click();
      await page.getByText(t('common.crashTitle')).waitFor();
      // React logs the error that the boundary catches.
      problems.length = problemCount;
      await capture('faults-render-error');

      await restartAfter(RAISE_FORMAT_VERSION);
      await capture('faults-newer-format');
    },
  },
];
