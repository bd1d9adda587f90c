// Usage: npm run screenshots -- [--only <flow name prefix>] [--language de] [--size 360x640] [--audit]
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import * as v from 'valibot';
import { LANGUAGES } from '../../app/types/language';
import { launchBrowser } from '../browser/launchBrowser';
import { openPhonePage } from '../browser/phonePage';
import { startPreview } from '../browser/previewServer';
import { auditContrast } from './audits/auditContrast';
import { auditLayout } from './audits/auditLayout';
import { auditWithAxe } from './audits/auditWithAxe';
import { writeContactSheet } from './contactSheet';
import type { Flow } from './flow';
import { COMPANION_FLOWS } from './flows/companionFlows';
import { DISCOVERY_FLOWS } from './flows/discoveryFlows';
import { FAULT_FLOWS } from './flows/faultFlows';
import { JOURNAL_FLOWS } from './flows/journalFlows';
import { MAIN_FLOWS } from './flows/mainFlows';
import { MOOD_FLOWS } from './flows/moodFlows';
import { PLANNING_FLOWS } from './flows/planningFlows';
import { PREPARATION_FLOWS } from './flows/preparationFlows';
import { SETTINGS_FLOWS } from './flows/settingsFlows';

const FLOWS = [
  ...MAIN_FLOWS,
  ...DISCOVERY_FLOWS,
  ...PLANNING_FLOWS,
  ...PREPARATION_FLOWS,
  ...COMPANION_FLOWS,
  ...JOURNAL_FLOWS,
  ...SETTINGS_FLOWS,
  ...MOOD_FLOWS,
  ...FAULT_FLOWS,
];
const AUDITS = [auditWithAxe, auditContrast, auditLayout];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const ANIMATION_TIMEOUT_MS = 600;
const CONTACT_SHEET_COLUMN_COUNT = 5;
// The browser loads an image outside the viewport lazily, so that one never completes.
const ARE_VISIBLE_IMAGES_LOADED = `[...document.images].every((image) => {
  const { width, top, bottom, left } = image.getBoundingClientRect();
  return image.complete || width === 0 || bottom < 0 || top > innerHeight || left > innerWidth;
})`;

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    language: { type: 'string', default: 'en' },
    size: { type: 'string', default: '390x844' },
    audit: { type: 'boolean', default: false },
  },
});
const language = v.parse(v.picklist(LANGUAGES), options.language);
const [width, height] = v.parse(v.tuple([v.number(), v.number()]), options.size.split('x').map(Number));
const outputDirectory = path.join('output/screenshots', `${language}-${options.size}`);

async function writeContactSheets(flowName: string, captureNames: string[]): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    const imagePaths = captureNames.map((name) => path.join(outputDirectory, colorScheme, `${name}.png`));
    for (let start = 0; start < imagePaths.length; start += CONTACT_SHEET_COLUMN_COUNT) {
      const sheetPath = path.join(
        outputDirectory,
        `${flowName}-${colorScheme}-${start / CONTACT_SHEET_COLUMN_COUNT + 1}.png`,
      );
      await writeContactSheet(
        imagePaths.slice(start, start + CONTACT_SHEET_COLUMN_COUNT),
        { width, height },
        sheetPath,
      );
    }
  }
}

/** Returns the problems that the flow met. */
async function runFlow(browser: Browser, url: string, flow: Flow): Promise<string[]> {
  const phone = await openPhonePage(browser, {
    url,
    language,
    viewport: { width, height },
    hasSampleData: flow.hasSampleData,
  });
  const { page, problems } = phone;
  const captureNames: string[] = [];

  async function capture(name: string): Promise<void> {
    await page.getByRole('button').first().waitFor();
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.waitForFunction(ARE_VISIBLE_IMAGES_LOADED);
      await page.screenshot({ path: path.join(outputDirectory, colorScheme, `${name}.png`) });
      for (const audit of options.audit ? AUDITS : []) {
        problems.push(...(await audit(page)).map((finding) => `${name} (${colorScheme}): ${finding}`));
      }
    }
    captureNames.push(name);
  }

  await flow.run({ ...phone, capture }).catch((error: unknown) => problems.push(String(error)));
  await page.close();
  await writeContactSheets(flow.name, captureNames);
  console.log(`${flow.name}: ${captureNames.length} states, ${problems.length} problems`);
  return problems;
}

async function captureFlows(): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const preview = await startPreview();
  const browser = await launchBrowser();
  for (const flow of FLOWS.filter(({ name }) => name.startsWith(options.only))) {
    for (const problem of new Set(await runFlow(browser, preview.url, flow))) {
      console.error(`  ${problem}`);
      process.exitCode = 1;
    }
  }
  await browser.close();
  preview.close();
  console.log(`Screenshots and contact sheets are in ${outputDirectory}`);
}

void captureFlows();
