import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.launch({ sample: 'leaver', owned: true }));

test('an input past its limit gives a field error, no result and no Save', async ({ app }) => {
  await app.openCalculator('pay');
  await app.fillFields({ 'Gross earnings of the last 13 weeks': 9750, 'Leave days': 61 });
  await expect(app.screen.getByRole('alert')).toHaveText('Days must be between 0 and 60.');
  await expect(app.figure).toHaveText('–');
  await expect(app.getButton('Save result')).toBeHidden();
});

test('pro-rata points out a better leaving date', async ({ app }) => {
  await app.openCalculator('prorata');
  await app.fillFields({ 'Last day of employment': '30.6.2027', 'Contractual days per year': '' });
  await expect(
    app.getText('Leaving on 1 July instead of 30 June gives 20 days instead of 10.'),
  ).toBeVisible();
});

test('payout offers the account’s remaining, planned and lapsed days', async ({ app }) => {
  await app.pressButton('Calculate payout');
  await app.pressRadio('Monthly salary');
  await app.fillFields({ 'Gross monthly salary': '3.250 €' });
  await expect(app.figure).toHaveText('€3,750.00');
  await app.toggleCheckbox('Add planned leave');
  await app.toggleCheckbox('Add leave that lapsed');
  await expect(app.figure).toHaveText('€5,100.00');
});

test.describe('a saved result', () => {
  test.beforeEach(async ({ app }) => {
    await app.openCalculator('entitlement');
    await app.fillFields({ 'Contractual days per year': 18 });
    await app.getButton('Save result').dblclick();
    await app.goBack();
    await app.pressRow('Saved results');
    await app.getButton(/^Entitlement 8 January 2027/).click();
  });

  test('shows its own inputs and steps, not the profile’s', async ({ app }) => {
    await expect(app.screen).toContainText(/Contractual days per year\s*18/);
    await expect(app.getText('20 instead of 18')).toBeVisible();
  });

  test('can be deleted', async ({ app }) => {
    await app.pressButton('Delete');
    await expect(app.getText('No saved results yet')).toBeVisible();
  });
});
