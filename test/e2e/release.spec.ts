import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startStaticServer } from '@/dev/scripts/staticServer';

import { expect, test } from './support/fixtures';

let directory;
let server;

// The copy outside the checkout shows that the build depends on no other file of the project.
test.beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'langfrei-release-'));
  cpSync('build/web', directory, { recursive: true });
  server = await startStaticServer(directory);
});

test.afterAll(() => {
  server.stopServer();
  rmSync(directory, { recursive: true });
});

test.beforeEach(({ app }) => {
  app.url = server.url;
});

test('a booked bridge day survives a reload', async ({ app, page }) => {
  await app.launch();
  await app.completeOnboarding({ state: 'DE-BY', contractDays: 30 });
  await app.openTab('Planner');
  await expect(app.breakCards.filter({ hasText: 'Ascension Day' })).toContainText('1 → 4');
  await app.pressButton('Book: 7 May 2027');
  await expect(app.getText('Booked: 7 May 2027.')).toBeVisible();
  await page.reload();
  await expect(app.figure).toHaveText('29');
});

test('the release build has no billing, even with the dev query', async ({ app }) => {
  await app.launch({ owned: true, sample: 'parent' });
  await app.completeOnboarding();
  await app.openCalculator('pay');
  await expect(app.getText('This build sells nothing')).toBeVisible();
});

test('the release build requests nothing from another host', async ({ app, context }) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await app.launch();
  await app.completeOnboarding({ consent: 'allow' });
  await app.addLeave('7.5.2027');
  for (const tab of ['Holidays', 'Planner', 'Calculators']) await app.openTab(tab);
  for (const title of ['Langfrei Premium', 'Legal notice', 'Backup']) {
    await app.openSetting(title);
    await app.goBack();
  }
  expect([...origins]).toEqual([server.url]);
});
