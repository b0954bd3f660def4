// Writes docs/screenshots.png from the dev build in build/dev.
import { chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium.js';
import { startStaticServer } from './staticServer.js';

const VIEWPORT = { width: 390, height: 844 };
const SCREENS = [
  { sample: 'officeWorker', colorScheme: 'light', locale: 'en-GB', controls: [] },
  { sample: 'leaver', colorScheme: 'light', locale: 'en-GB', controls: [['tab', 'Planner']] },
  { sample: 'parent', colorScheme: 'dark', locale: 'de-DE', controls: [['tab', 'Planer']] },
  {
    sample: 'officeWorker',
    colorScheme: 'dark',
    locale: 'de-DE',
    controls: [['button', 'Kalender 2027']],
  },
];

async function captureScreen(browser, url, { sample, controls, ...pageOptions }) {
  const page = await browser.newPage({ viewport: VIEWPORT, ...pageOptions });
  await page.clock.install({ time: new Date('2027-01-08T10:00:00Z') });
  await page.goto(`${url}/?sample=${sample}&owned=true`);
  await page.getByRole('tablist').waitFor();
  for (const [role, name] of controls) await page.getByRole(role, { name }).click();
  await page.clock.runFor(1000);
  return page.screenshot();
}

const browser = await chromium.launch(getLaunchOptions());
const { url, stopServer } = await startStaticServer('build/dev');
const screenshots = await Promise.all(SCREENS.map((screen) => captureScreen(browser, url, screen)));
const images = screenshots.map(
  (png) => `<img style="border-radius:24px" src="data:image/png;base64,${png.toString('base64')}">`,
);

const page = await browser.newPage({
  viewport: { width: (SCREENS.length + 1) * VIEWPORT.width, height: 2 * VIEWPORT.height },
});
await page.setContent(`<div style="display:inline-flex;gap:16px">${images.join('')}</div>`);
await page.locator('div').screenshot({ path: 'docs/screenshots.png', omitBackground: true });
await browser.close();
stopServer();
