import type { Browser, Page } from '@playwright/test';
import type { Role } from '@triada/domain/accounts/account';
import { LANGUAGE_TAGS, localeSchema, type Locale, type Localized } from '@triada/domain/i18n/locale';
import { uniq } from 'es-toolkit';
import type { DemoAccounts } from '../../demo/demo-accounts';
import type { RouteVisit } from '../../demo/route-visits';
import { createAccount } from '../../server/create-account';
import {
  openPath,
  PHONE_CONTEXT_OPTIONS,
  replacePath,
  signIn,
  submitSignIn,
  waitForScreen,
} from '../browser';
import { captureScreen, getScreenName } from '../capture-screen';
import { trackDatabaseActivity, waitForIdleDatabase } from '../database-activity';
import type { PreviewStack } from '../preview-stack';
import type { Screenshot } from './contact-sheet';
import { openOnboardingSteps } from './onboarding-steps';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LANGUAGE_NAMES: Localized = { es: 'Español', en: 'English' };

interface MatrixOptions {
  browser: Browser;
  stack: PreviewStack;
  accounts: DemoAccounts;
  visits: RouteVisit[];
  includesOnboarding: boolean;
}

type NamedScreenshot = Screenshot & { screenName: string };

/** Captures the open screen at each viewport, in each colour scheme. */
async function captureVariants(page: Page, screenName: string): Promise<NamedScreenshot[]> {
  const screenshots: NamedScreenshot[] = [];
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await waitForIdleDatabase(page);
      await waitForScreen(page);
      screenshots.push({ ...viewport, screenName, image: await captureScreen(page) });
    }
  }
  return screenshots;
}

async function openPage({ browser, stack }: MatrixOptions, locale: Locale): Promise<Page> {
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: stack.appUrl,
    locale: LANGUAGE_TAGS[locale],
    reducedMotion: 'reduce',
  });
  await trackDatabaseActivity(page.context());
  return page;
}

async function captureRole(
  options: MatrixOptions,
  role: Role | null,
  locale: Locale,
): Promise<NamedScreenshot[]> {
  const page = await openPage(options, locale);
  if (role === null) {
    await openPath(page, '/welcome');
  } else {
    await signIn(page, options.accounts[role].account.email);
    // The profile's language overrides the browser's.
    await replacePath(page, '/settings');
    await page.getByRole('radio', { name: LANGUAGE_NAMES[locale] }).click();
    await page.getByRole('radio', { name: LANGUAGE_NAMES[locale], checked: true }).waitFor();
  }

  const screenshots: NamedScreenshot[] = [];
  for (const visit of options.visits.filter((candidate) => candidate.role === role)) {
    await replacePath(page, visit.path);
    screenshots.push(...(await captureVariants(page, getScreenName(visit))));
  }
  await page.close();
  return screenshots;
}

async function captureOnboarding(options: MatrixOptions, locale: Locale): Promise<NamedScreenshot[]> {
  const page = await openPage(options, locale);
  const { account } = await createAccount(options.stack.server);
  await submitSignIn(page, account.email);

  const screenshots: NamedScreenshot[] = [];
  for await (const stepName of openOnboardingSteps(page)) {
    screenshots.push(...(await captureVariants(page, `onboarding-${stepName}`)));
  }
  await page.close();
  return screenshots;
}

/** Captures each visit in both languages, at each viewport and in each colour scheme. */
export async function captureMatrix(options: MatrixOptions): Promise<NamedScreenshot[]> {
  const roles = uniq(options.visits.map(({ role }) => role));
  const screenshots: NamedScreenshot[] = [];
  for (const locale of localeSchema.options) {
    for (const role of roles) screenshots.push(...(await captureRole(options, role, locale)));
    if (options.includesOnboarding) screenshots.push(...(await captureOnboarding(options, locale)));
  }
  return screenshots;
}
