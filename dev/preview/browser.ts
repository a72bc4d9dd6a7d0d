import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import { DEV_PASSWORD } from '../server/create-account';

// The headless shell is the same engine without the browser's own interface, and opens a context much faster.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const SETTLE_INTERVAL_MS = 200;

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Mexico_City',
} satisfies BrowserContextOptions;

export function getLaunchOptions(): LaunchOptions {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (executablePath === undefined)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  // Hinting rounds glyph widths to whole pixels, so text would space and wrap unlike on a phone.
  return { executablePath, args: ['--disable-gpu', '--font-render-hinting=none'] };
}

/** Signs in through the app's form, in either language. The page's context needs a `baseURL`. */
export async function submitSignIn(page: Page, email: string, password = DEV_PASSWORD): Promise<void> {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: /^(E-mail|Correo)$/ }).fill(email);
  await page.getByLabel(/^(Password|Contraseña)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|Entrar)$/ }).click();
}

/** Signs in to an onboarded account, and waits for its first screen. */
export async function signIn(page: Page, email: string): Promise<void> {
  await submitSignIn(page, email);
  await page.getByRole('tablist').waitFor({ timeout: 120_000 });
}

/** Waits until a screen has a heading, shows no loading indicator, and has stopped changing. */
export async function waitForScreen(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await page.locator('[role=progressbar]:not([aria-valuenow]):visible').first().waitFor({ state: 'hidden' });

  let previousHtml: string;
  do {
    previousHtml = await page.content();
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
  } while ((await page.content()) !== previousHtml);
}

/** Starts the app at `path`, as a deep link would, and waits for the screen. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.goto(path);
  await waitForScreen(page);
}

/** Replaces the current screen through the preview's `window.router`, without restarting the app. */
export async function replacePath(page: Page, path: string): Promise<void> {
  await page.evaluate(`window.router.replace(${JSON.stringify(path)})`);
  await waitForScreen(page);
}
