import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { roleSchema } from '@triada/domain/accounts/account';
import { listRouteVisits } from '../demo/route-visits';
import { seedDemoData } from '../demo/seed';
import { getLaunchOptions, openPath, PHONE_CONTEXT_OPTIONS, signIn } from './browser';
import { startPreviewStack } from './preview-stack';

// Usage: npm run screenshots -- [--role member] [--size 360x640] [--dark] [--output DIRECTORY] [PATH...]
const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    role: { type: 'string', default: 'ambassador' },
    size: { type: 'string', default: '390x844' },
    dark: { type: 'boolean', default: false },
    output: { type: 'string', default: '.cache/screenshots' },
  },
});
const role = roleSchema.parse(options.role);
const [width = 0, height = 0] = options.size.split('x').map(Number);

const stack = await startPreviewStack();
const browser = await chromium.launch(getLaunchOptions());
try {
  const accounts = await seedDemoData(stack.server);
  const visits = await listRouteVisits(stack.server.url, accounts);
  const rolePaths = visits.filter((visit) => visit.role === role).map((visit) => visit.path);
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: stack.appUrl,
    viewport: { width, height },
    colorScheme: options.dark ? 'dark' : 'light',
    reducedMotion: 'reduce',
  });

  await signIn(page, accounts[role].account.email);
  for (const path of positionals.length > 0 ? positionals : rolePaths) {
    await openPath(page, path);
    const outputPath = join(options.output, `${role}${path.replace(/\W+/g, '-')}.png`);
    await page.screenshot({ path: outputPath });
    console.log(outputPath);
  }
} finally {
  await browser.close();
  await stack.close();
}
