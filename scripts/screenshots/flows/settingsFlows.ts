import { readFileSync } from 'node:fs';
import { LANGUAGE_NAMES } from '../../../app/constants/languageNames';
import type { Flow, FlowContext } from '../flow';

const BACKUP_PATH = 'test/fixtures/backup-v1.json';

async function pickFile({ page, tap }: FlowContext, controlName: string, buffer: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tap(controlName)]);
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

export const SETTINGS_FLOWS: Flow[] = [
  {
    name: 'settings-preferences',
    async run({ t, tap, scroll, capture }) {
      await tap(t('home.hubs.settings'));
      await capture('settings');
      await tap(t('settings.particles.title'));
      await tap(t('settings.reduceMotion.description'));
      await scroll(2000);
      await capture('settings-data');
      await tap(t('settings.language.title'));
      await capture('settings-language');
      await tap(t('settings.language.followDevice'));
      await tap(t('settings.deleteAll.title'));
      await capture('settings-delete');
      await tap(t('common.cancel'));
      await tap(t('settings.language.title'));
      await tap(LANGUAGE_NAMES.ja);
      await scroll(-2000);
      await capture('settings-japanese');
    },
  },
  {
    name: 'settings-backup',
    async run(context) {
      const { t, tap, capture } = context;
      const backup = readFileSync(BACKUP_PATH);
      await tap(t('home.hubs.settings'));
      await pickFile(context, t('settings.restore.title'), backup.subarray(0, backup.length / 2));
      await capture('settings-restore-truncated');
      await pickFile(context, t('settings.restore.chooseAnother'), backup);
      await capture('settings-restore-preview');
      await tap(t('settings.restore.confirm'));
      await tap(t('settings.export.title'));
      await capture('settings-exported');
      await pickFile(context, t('settings.restore.title'), backup);
      await capture('settings-restore-nothing-new');
      await tap(t('common.cancel'));
      await tap(t('settings.deleteAll.title'));
      await capture('settings-delete-exported');
    },
  },
  {
    name: 'settings-about',
    async run({ t, tap, scroll, capture }) {
      await tap(t('home.hubs.settings'));
      await tap(t('settings.about.title'));
      await capture('about');
      await scroll(2000);
      await capture('about-scrolled');
      await tap(t('settings.licences.description'));
      await capture('licences');
      await scroll(900);
      await capture('licences-software');
      await tap('MIT');
      await capture('licences-text');
    },
  },
];
