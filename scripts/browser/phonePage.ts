import type { TFunction } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';
import { createI18n } from '../../app/i18n/createI18n';
import { loadLocale } from '../../app/i18n/loadLocale';
import type { Language } from '../../app/types/language';

interface PhoneOptions {
  url: string;
  language: Language;
  viewport: { width: number; height: number };
  hasSampleData?: boolean;
}

export interface PhonePage {
  page: Page;
  /** Translates into the page's language, so that one flow runs in all ten. */
  t: TFunction;
  /** Console errors, uncaught exceptions and requests to another origin. */
  problems: string[];
  /** Finds the visible controls whose name contains `name`. */
  findControls(name: string | RegExp): Locator;
  /** Presses the control that is named exactly `name`, else the first whose name contains it. */
  tap(name: string | RegExp): Promise<void>;
  fill(label: string, text: string): Promise<void>;
  scroll(distance: number): Promise<void>;
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const NOTCH_INSETS = { top: 50, bottom: 30 };
const STATUS_BAR_INSETS = { top: 24, bottom: 16 };
const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'tab', 'switch'] as const;
const FIXED_TIME = new Date('2027-05-30T09:41:00Z');

export async function openPhonePage(browser: Browser, options: PhoneOptions): Promise<PhonePage> {
  const { url, language, viewport, hasSampleData } = options;
  const locale = language === 'en' ? 'en-GB' : language;
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2, locale, timezoneId: 'Europe/Warsaw' });
  const problems: string[] = [];
  page.on(
    'console',
    (message) => message.type() === 'error' && problems.push(`Console error: ${message.text()}`),
  );
  page.on('pageerror', (error) => problems.push(`Uncaught exception: ${error.message}`));
  page.on('request', (request) => {
    const requestUrl = new URL(request.url());
    if (requestUrl.protocol !== 'data:' && requestUrl.origin !== new URL(url).origin) {
      problems.push(`Request to another origin: ${request.url()}`);
    }
  });

  // Without this, a development server would reload the page in the middle of a flow.
  await page.routeWebSocket(/.*/, () => {});
  await page.clock.setSystemTime(FIXED_TIME);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: viewport.height >= PHONE_VIEWPORT.height ? NOTCH_INSETS : STATUS_BAR_INSETS,
  });
  await page.goto(hasSampleData ? `${url}/?sample` : url, { timeout: 300_000 });

  const findControls = (name: string | RegExp, exact = false) =>
    CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact })).reduce((all, next) => all.or(next));

  return {
    page,
    problems,
    t: createI18n(language, loadLocale).t,
    findControls,
    async tap(name) {
      await findControls(name).first().waitFor();
      const exactMatches = findControls(name, true);
      // A dialog is last in the document, so the last exact match is the one on top.
      await (
        (await exactMatches.count()) > 0 && typeof name === 'string'
          ? exactMatches.last()
          : findControls(name).first()
      ).click();
    },
    fill: (label, text) => page.getByLabel(label, { exact: true }).locator('visible=true').last().fill(text),
    async scroll(distance) {
      await page.mouse.move(6, viewport.height / 2);
      await page.mouse.wheel(0, distance);
    },
  };
}
