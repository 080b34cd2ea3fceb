// Takes the README's pictures from the demo company. Run it after changing how those screens look.
import { type DeviceLink } from '@baton/domain';
import { startTestServer } from '@baton/server/testing';
import { chromium } from '@playwright/test';

import { seedCompany } from '../apps/server/src/demo/seedCompany';
import { findChromium } from './lib/chromium.js';

const TIME_ZONE = 'Europe/Prague';
const SCREENS = [
  { name: 'today', route: '/', colorScheme: 'light' },
  { name: 'timeline', route: '/timeline', colorScheme: 'light' },
  { name: 'overview', route: '/overview', colorScheme: 'dark' },
  { name: 'subscription', route: '/subscription', colorScheme: 'dark' },
] as const;

const server = await startTestServer({ webDir: 'apps/mobile/dist' });
const { cast } = await seedCompany(server.url, 'demo', TIME_ZONE);
const { code } = await cast.alena.call<DeviceLink>({ method: 'POST', path: '/me/device-links' });

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({
  baseURL: server.url,
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  locale: 'en-GB',
  timezoneId: TIME_ZONE,
  reducedMotion: 'reduce',
});
await page.goto(`/link/${code}`);
await page.getByTestId('count-start-now').waitFor();
for (const { name, route, colorScheme } of SCREENS) {
  await page.emulateMedia({ colorScheme });
  await page.goto(route, { waitUntil: 'networkidle' });
  await page.screenshot({ path: `docs/pictures/${name}.png` });
}
await browser.close();
await server.close();
