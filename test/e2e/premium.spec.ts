import { expect, test } from './support/fixtures';

const BUY = 'Buy for €4.99';
const RESTORE = 'Restore purchase';

async function openPaywall(app, query) {
  await app.launch({ sample: 'shopWorker', ...query });
  await app.openCalculator('pay');
}

for (const [query, button] of [
  [{ buy: 'purchased' }, BUY],
  [{ buy: 'purchased', delay: 500 }, BUY],
  [{ restore: 'restored' }, RESTORE],
]) {
  test(`${JSON.stringify(query)} unlocks and leads on to the calculator`, async ({ app }) => {
    await openPaywall(app, query);
    await app.pressButton(button);
    await app.pressButton('Continue');
    await expect(app.hero).toContainText('Pay during leave');
  });
}

for (const [query, button, message] of [
  [{ buy: 'pending' }, BUY, 'Your purchase is pending'],
  [{ buy: 'refused' }, BUY, 'The purchase was not completed'],
  [{ buy: 'unreachable' }, BUY, 'No connection, try again later'],
  [{ restore: 'none' }, RESTORE, 'No purchase found'],
  [{ store: 'unreachable' }, RESTORE, 'No connection, try again later'],
]) {
  test(`${JSON.stringify(query)} shows "${message}" and stays free`, async ({ app }) => {
    await openPaywall(app, query);
    await app.pressButton(button);
    await expect(app.getText(message)).toBeVisible();
    await app.goBack();
    await expect(app.getText('Premium')).toHaveCount(2);
  });
}

test('a store that does not answer in 10 seconds is unreachable', async ({ app, page }) => {
  await openPaywall(app, { delay: 60_000 });
  await app.getText('Loading the price').waitFor();
  await page.clock.fastForward(10_000);
  await expect(app.getText('No connection, try again later')).toBeVisible();
});

test('buying from the stepper’s sheet completes the step', async ({ app }) => {
  await app.launch({ sample: 'shopWorker' });
  await app.openTab('Planner');
  await app.pressButton('One day more');
  await app.pressButton(BUY);
  await app.pressButton('Continue');
  await expect(app.getField('Leave budget per break')).toHaveValue('4');
});

test('a double tap on "Delete all data" does not confirm it', async ({ app, page }) => {
  await app.launch({ sample: 'shopWorker' });
  await app.openTab('Settings');
  await app.getButton('Delete all data').click({ trial: true });
  await page.clock.pauseAt(new Date('2027-01-08T11:00:00Z'));
  await app.pressButton('Delete all data');
  await page.clock.runFor(350);
  await app.getButton('Delete everything').click({ force: true });
  await page.clock.runFor(2000);
  await expect(app.getButton('Delete everything')).toBeVisible();
});

test('premium survives deleting all data', async ({ app }) => {
  await app.launch({ sample: 'shopWorker', owned: true });
  await app.openTab('Settings');
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await app.completeOnboarding({ consent: null });
  await app.openCalculator('pay');
  await expect(app.hero).toContainText('Pay during leave');
});

test.describe('the ad slot of a consenting free user collapses', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launch({ restore: 'restored' });
    await app.completeOnboarding({ consent: 'allow' });
    await expect(page.getByTestId('ad-slot')).toBeVisible();
  });

  test('offline', async ({ context, page }) => {
    await context.setOffline(true);
    await expect(page.getByTestId('ad-slot')).toHaveCount(0);
  });

  test('when the consent is withdrawn', async ({ app, page }) => {
    await app.openSetting('Ads');
    await app.pressButton('Decline ads');
    await expect(page.getByTestId('ad-slot')).toHaveCount(0);
  });

  test('when a purchase is restored', async ({ app, page }) => {
    await app.openSetting(RESTORE);
    await expect(page.getByTestId('ad-slot')).toHaveCount(0);
  });
});
