import { expect, test } from './support/fixtures';

const getBalticRow = (app) => app.screen.getByRole('button', { name: /Ostsee/ });

async function swipeLeft(page, locator) {
  await locator.click({ trial: true });
  const { y, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, x) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: x ? [{ x, y: y + height / 2 }] : [],
    });
  await sendTouch('touchStart', 320);
  for (let x = 300; x >= 140; x -= 20) await sendTouch('touchMove', x);
  await sendTouch('touchEnd');
}

test.beforeEach(({ app }) => app.launch({ sample: 'officeWorker' }));

test('two taps on the grid pick a range', async ({ app }) => {
  await app.pressButton('Add leave');
  await app.pressButton(/^Thursday 28 January/);
  await app.pressButton('Next month');
  await app.pressButton(/^Tuesday 2 February/);
  await expect(app.getText('4 working days')).toBeVisible();
});

for (const [from, to, message] of [
  ['11.6.2027', '7.6.2027', 'End date must be after start'],
  ['12.6.2027', '13.6.2027', 'These dates hold no working day.'],
  ['13.8.2027', '16.8.2027', 'This overlaps your leave of 2–13 August 2027 (Ostsee).'],
  ['30.12.2030', '2.1.2031', 'Not available for this year'],
]) {
  test(`${from} to ${to} is refused: ${message}`, async ({ app }) => {
    await app.fillLeave(from, to);
    await expect(app.screen.getByRole('alert')).toHaveText(message);
    await expect(app.getButton('Save')).toBeDisabled();
  });
}

test('a note of 81 characters is refused', async ({ app }) => {
  await app.fillLeave('7.6.2027');
  await app.fillFields({ Note: 'x'.repeat(81) });
  await expect(app.getText('At most 80 characters; this has 81.')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();
});

test('an overdraft warns but can be saved', async ({ app }) => {
  await app.fillLeave('7.6.2027', '2.7.2027');
  await expect(app.getText('This overdraws your 2027 account by 2 days.')).toBeVisible();
  await app.saveForm();
  await expect(app.figure).toHaveText('−2');
});

test('a tapped row can be edited', async ({ app }) => {
  await getBalticRow(app).click();
  await app.pressRow('Half days');
  await app.toggleCheckbox('Last day is a half day');
  await app.saveForm();
  await expect(getBalticRow(app)).toContainText('9.5 days');
});

test('discarded edits are not saved', async ({ app }) => {
  await app.fillLeave('7.6.2027');
  await app.goBack();
  await app.pressButton('Discard');
  await expect(app.figure).toHaveText('18');
});

test('a row deleted by swipe comes back with Undo', async ({ app, page }) => {
  await swipeLeft(page, getBalticRow(app));
  await app.pressButton('Delete');
  await expect(app.figure).toHaveText('28');
  await app.pressButton('Undo');
  await expect(app.figure).toHaveText('18');
});

test('a mouse drag reveals the actions without opening the form', async ({ app }) => {
  const row = getBalticRow(app);
  await row.dragTo(row, {
    sourcePosition: { x: 300, y: 30 },
    targetPosition: { x: 130, y: 30 },
    steps: 10,
  });
  await expect(app.getButton('Edit')).toBeVisible();
});
