import { expect, test } from './support/fixtures';

async function startAsNewUser(app, profile = {}, query = {}) {
  await app.launch({ today: '2026-03-01', ...query });
  await app.completeOnboarding(profile);
}

test('1. Entitlement for a 5-day week', async ({ app }) => {
  await startAsNewUser(app);
  await app.openCalculator('entitlement');
  await expect(app.hero).toContainText('Leave for a full year');
  await expect(app.figure).toHaveText('20');
});

test('2. Waiting period', async ({ app }) => {
  await startAsNewUser(app, { startDate: '1 March 2026' });
  await app.openCalculator('entitlement');
  await expect(app.hero).toContainText('Waiting period until 31 August 2026');
});

test('3. Pro-rata in a joining year', async ({ app }) => {
  await startAsNewUser(app, { startDate: '1.8.2026' });
  await app.openCalculator('prorata');
  await expect(app.getText('5 full months')).toBeVisible();
  await expect(app.getText('20 × 5 ÷ 12 = 8.33')).toBeVisible();
  await expect(app.figure).toHaveText('8.33');
});

test('4. Leaving after 30 June', async ({ app }) => {
  await startAsNewUser(app, { startDate: '1.1.2024' });
  await app.openCalculator('prorata');
  await app.fillFields({ 'Last day of employment': '15.9.2026' });
  await expect(
    app.getText('Leaving after 30 June with the waiting period fulfilled'),
  ).toBeVisible();
  await expect(app.figure).toHaveText('20');
});

test('5. Bavarian holidays', async ({ app }) => {
  await startAsNewUser(app, { state: 'DE-BY' });
  await app.openTab('Holidays');
  await expect(app.screen).toContainText(/Epiphany\s*Tuesday 6 January/);
  await expect(app.screen).toContainText(/Corpus Christi\s*Thursday 4 June/);
  await expect(app.screen).not.toContainText('Reformation Day');
});

test('6. Berlin holidays', async ({ app }) => {
  await startAsNewUser(app, { state: 'DE-BE' });
  await app.openTab('Holidays');
  await expect(app.screen).toContainText(/Women's Day\s*Sunday 8 March/);
});

test('7. Leave entry across Easter', async ({ app }) => {
  await startAsNewUser(app);
  await app.fillLeave('30.3.2026', '10.4.2026');
  await expect(app.getText('8 working days')).toBeVisible();
  await expect(app.getText('Good Friday (3 April), Easter Monday (6 April)')).toBeVisible();
  await app.saveForm();
  await expect(app.hero).toContainText('8 planned');
});

test('8. Free budget limit', async ({ app }) => {
  await startAsNewUser(app);
  await app.openTab('Planner');
  await app.fillFields({ 'Leave budget per break': 5 });
  await app.pressButton('Find');
  await expect(app.sheet.getByRole('button', { name: 'Buy for €4.99' })).toBeVisible();
});

test('9. Part-time conversion', async ({ app }) => {
  await startAsNewUser(app, { contractDays: 30 });
  await app.openCalculator('parttime');
  await app.pressRadio('3', 'Workdays per week after');
  await expect(app.figure).toHaveText('18');
});

test('10. Vacation pay', async ({ app }) => {
  await startAsNewUser(app, { consent: null }, { owned: true });
  await app.openCalculator('pay');
  await app.fillFields({ 'Gross earnings of the last 13 weeks': '9,750', 'Leave days': 10 });
  await expect(app.figure).toHaveText('€1,500.00');
  await expect(app.hero).toContainText('Daily rate €150.00');
});

test('11. Expiry warning', async ({ app }) => {
  await startAsNewUser(app, { carriedOver: 3 });
  await expect(app.getText('3 carried-over days lapse after 31 March')).toBeVisible();
  await expect(app.getText(/The deadline is in 30 days.*employer/)).toBeVisible();
});

test('12. Offline', async ({ app, context }) => {
  await startAsNewUser(app);
  await context.setOffline(true);
  await app.openCalculator('pay');
  await expect(app.getText('No connection, try again later')).toBeVisible();
  await app.goBack();
  await app.openCalculator('entitlement');
  await expect(app.getText('24 × 5 ÷ 6 = 20')).toBeVisible();
});
