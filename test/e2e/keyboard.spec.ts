import { expect, test } from './support/fixtures';

const MAX_TAB_PRESSES = 60;

async function focusControl(page, locator) {
  await locator.waitFor();
  for (let count = 0; count < MAX_TAB_PRESSES; count++) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${locator} was not focused after ${MAX_TAB_PRESSES} presses of Tab`);
}

async function activateControl(page, locator, key = 'Enter') {
  await focusControl(page, locator);
  await page.keyboard.press(key);
}

test('a bridge day can be booked from a first launch by keyboard alone', async ({ app, page }) => {
  await app.launch();
  await focusControl(page, app.getField('Federal state'));
  await page.keyboard.type('Bav');
  for (const name of ['Get started', 'Decline ads', 'Find bridge days', 'Book: 7 May 2027']) {
    await activateControl(page, app.getButton(name));
  }
  await activateControl(page, page.getByRole('tab', { name: 'Overview' }));
  await expect(app.figure).toHaveText('19');
});

test('the space key toggles a checkbox', async ({ app, page }) => {
  await app.launch();
  const saturday = page.getByRole('checkbox', { name: 'Saturday' });
  await activateControl(page, saturday, 'Space');
  await expect(saturday).toBeChecked();
});

test('the enter key opens a citation', async ({ app, page }) => {
  await app.launch({ sample: 'shopWorker' });
  await app.openCalculator('entitlement');
  await page.evaluate(() => {
    window.open = (url) => sessionStorage.setItem('openedUrl', url);
  });
  await activateControl(page, page.getByRole('link', { name: '§ 3 BUrlG' }));
  expect(await page.evaluate(() => sessionStorage.getItem('openedUrl'))).toContain(
    '/burlg/__3.html',
  );
});

test.describe('a sheet', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ sample: 'shopWorker' });
    await app.openTab('Settings');
    await app.pressButton('Delete all data');
    await app.sheet.waitFor();
  });

  test('holds the focus', async ({ app, page }) => {
    for (let count = 0; count < 8; count++) {
      await page.keyboard.press('Tab');
      await expect(app.sheet.locator(':focus')).toHaveCount(1);
    }
  });

  test('closes on Escape', async ({ app, page }) => {
    await page.keyboard.press('Escape');
    await expect(app.sheet).toBeHidden();
  });
});
