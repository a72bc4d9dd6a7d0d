import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { roleSchema } from '@triada/domain/accounts/account';
import { groupBy } from 'es-toolkit';
import type { DemoAccounts } from '../demo/demo-accounts';
import { seedEmptyAccounts } from '../demo/empty-accounts';
import { listRouteVisits, VIEW_PATHS, type RouteVisit } from '../demo/route-visits';
import { seedDemoData } from '../demo/seed';
import { getLaunchOptions, openPath, PHONE_CONTEXT_OPTIONS, signIn } from './browser';
import { captureScreen, getScreenName } from './capture-screen';
import { captureMatrix } from './matrix/capture-matrix';
import { writeContactSheet } from './matrix/contact-sheet';
import { startPreviewStack } from './preview-stack';

// Usage, after `npm run build:preview`:
//   npm run screenshots -- [--role member] [--empty] [--size 360x640] [--dark] [--output DIRECTORY] [PATH...]
//   npm run screenshots -- --matrix [--role member] [--empty] [--output DIRECTORY] [PATH...]
const { values: options, positionals: paths } = parseArgs({
  allowPositionals: true,
  options: {
    role: { type: 'string' },
    empty: { type: 'boolean', default: false },
    matrix: { type: 'boolean', default: false },
    size: { type: 'string', default: '390x844' },
    dark: { type: 'boolean', default: false },
    output: { type: 'string', default: '.cache/screenshots' },
  },
});
const role = roleSchema.parse(options.role ?? 'ambassador');
const isWholeMatrix = options.matrix && options.role === undefined && paths.length === 0;

await mkdir(options.output, { recursive: true });
const stack = await startPreviewStack();
const browser = await chromium.launch(getLaunchOptions());

async function listVisits(accounts: DemoAccounts): Promise<RouteVisit[]> {
  if (paths.length > 0) return paths.map((path) => ({ role, route: path, path }));

  const routeVisits = await listRouteVisits(stack.server.url, accounts, { hasRecords: !options.empty });
  const viewVisits = VIEW_PATHS.map((path): RouteVisit => ({ role: 'ambassador', route: path, path }));
  return [...routeVisits, ...viewVisits].filter((visit) => isWholeMatrix || visit.role === role);
}

function getOutputPath(screenName: string): string {
  return join(options.output, `${options.empty ? 'empty-' : ''}${screenName}.png`);
}

async function writeScreenshots(accounts: DemoAccounts, visits: RouteVisit[]): Promise<void> {
  const [width = 0, height = 0] = options.size.split('x').map(Number);
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: stack.appUrl,
    viewport: { width, height },
    colorScheme: options.dark ? 'dark' : 'light',
    reducedMotion: 'reduce',
  });

  await signIn(page, accounts[role].account.email);
  for (const visit of visits) {
    await openPath(page, visit.path);
    const outputPath = getOutputPath(getScreenName(visit));
    await writeFile(outputPath, await captureScreen(page));
    console.log(outputPath);
  }
}

/** Writes one sheet per screen, with a row per viewport. */
async function writeContactSheets(accounts: DemoAccounts, visits: RouteVisit[]): Promise<void> {
  const includesOnboarding = isWholeMatrix && options.empty;
  const screenshots = await captureMatrix({ browser, stack, accounts, visits, includesOnboarding });
  const screenshotsByScreen = groupBy(screenshots, ({ screenName }) => screenName);
  for (const [screenName, variants] of Object.entries(screenshotsByScreen)) {
    const outputPath = getOutputPath(screenName);
    await writeContactSheet(Object.values(groupBy(variants, ({ width }) => width)), outputPath);
    console.log(outputPath);
  }
}

try {
  const accounts = await (options.empty ? seedEmptyAccounts(stack.server) : seedDemoData(stack.server));
  const visits = await listVisits(accounts);
  await (options.matrix ? writeContactSheets(accounts, visits) : writeScreenshots(accounts, visits));
} finally {
  await browser.close();
  await stack.close();
}
