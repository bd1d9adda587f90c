// In the browser AsyncStorage is localStorage, so these flows damage the store through it.
import type { Flow } from '../flow';

const DAMAGE_JOURNAL = `localStorage.setItem(Object.keys(localStorage).find((key) => key.startsWith('moodway:journal:')), '[{')`;
const RAISE_FORMAT_VERSION = `localStorage.setItem('moodway:manifest', '{"formatVersion":2}')`;
const REJECT_WRITES = `void (Storage.prototype.setItem = () => { throw new Error('The disk is full'); })`;

export const FAULT_FLOWS: Flow[] = [
  {
    name: 'faults',
    hasSampleData: true,
    async run({ page, t, tap, capture }) {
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
      await restartAfter(RAISE_FORMAT_VERSION);
      await capture('faults-newer-format');
    },
  },
];
