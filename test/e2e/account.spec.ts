import { expect, test } from './support/fixtures';

async function startWithThirtyDays(app, today, profile = {}) {
  await app.launch({ today });
  await app.completeOnboarding({ contractDays: 30, ...profile });
}

test('in Munich with half eves, 23 December to 5 January costs 5 and 2', async ({ app }) => {
  await startWithThirtyDays(app, '2026-12-01', { state: 'DE-BY', checkboxes: ['Assumption Day'] });
  await app.openSetting('Days off');
  await app.pressRadio('Half day', '24 December');
  await app.pressRadio('Half day', '31 December');
  await app.goBack();
  await app.openTab('Overview');
  await app.addLeave('23.12.2026', '5.1.2027');
  await expect(app.figure).toHaveText('25');
  await app.pressButton('Next year');
  await expect(app.figure).toHaveText('28');
});

test('the year switcher goes forward and back', async ({ app }) => {
  await app.launch({ sample: 'shopWorker' });
  for (const [button, year] of [
    ['Next year', 2028],
    ['Previous year', 2027],
    ['Previous year', 2026],
  ]) {
    await app.pressButton(button);
    await expect(app.hero).toContainText(`Leave account ${year}`);
  }
});

test('installed in September with 17 used leaves 13', async ({ app }) => {
  await startWithThirtyDays(app, '2027-09-15', { usedBefore: 17 });
  await expect(app.figure).toHaveText('13');
});

test('past leave among the undated days is not charged twice', async ({ app }) => {
  await startWithThirtyDays(app, '2027-09-15', { usedBefore: 17 });
  await app.fillLeave('7.6.2027', '11.6.2027');
  await app.toggleCheckbox('This is among the 17 days');
  await app.saveForm();
  await expect(app.figure).toHaveText('13');
});

test('carried days that are still valid in September do not lapse', async ({ app }) => {
  await startWithThirtyDays(app, '2027-09-15', { carriedOver: 5, usedBefore: 2 });
  await expect(app.figure).toHaveText('33');
});

test('five to three days on 1 July gives 24', async ({ app }) => {
  await startWithThirtyDays(app, '2027-06-01');
  await app.openSetting('Profile');
  await app.toggleCheckbox('Thursday');
  await app.toggleCheckbox('Friday');
  await expect(app.getField('Contractual days per year')).toHaveValue('18');
  await expect(app.getButton('Save')).toBeDisabled();
  await app.pressRadio('Change from a date');
  await app.fillFields({ 'Date of the change': '1.7.2027' });
  await expect(app.screen).toContainText(/Entitlement\s*30 → 24/);
  await app.saveForm();
  await app.openTab('Overview');
  await expect(app.figure).toHaveText('24');
});

test('ill from 5 to 9 August within leave from 2 to 13 August costs 7', async ({ app }) => {
  await startWithThirtyDays(app, '2027-09-01');
  await app.fillLeave('2.8.2027', '13.8.2027');
  await app.pressRow('Ill during this leave');
  await app.fillFields({ 'Ill from': '5.8.2027', 'Ill until': '9.8.2027' });
  await app.saveForm();
  await expect(app.hero).toContainText('7 taken');
});

test('an app left open over New Year’s midnight shows the new year', async ({ app, page }) => {
  await app.launch({ today: '2027-12-31', time: '22:50:00' });
  await app.completeOnboarding({ contractDays: 30, usedBefore: 27 });
  await expect(app.hero).toContainText('Leave account 2027');
  await page.clock.fastForward('15:00');
  await expect(app.hero).toContainText('Leave account 2028');
  await expect(app.figure).toHaveText('33');
});

test('lapsed days are kept with one tap', async ({ app }) => {
  await app.launch({ sample: 'parent', today: '2027-04-05' });
  await expect(app.hero).toContainText('5 lapsed');
  await app.pressButton('Keep the days');
  await expect(app.figure).toHaveText('35');
});

test('past planned leave is confirmed with one tap', async ({ app, page }) => {
  await app.launch({ sample: 'officeWorker', today: '2027-03-25' });
  await expect(app.hero).toContainText('0 taken');
  await page.clock.fastForward('24:00:00');
  await app.pressButton('Mark as taken');
  await expect(app.hero).toContainText('4 taken');
});

test('a joiner’s request makes part leave last the next year', async ({ app }) => {
  await startWithThirtyDays(app, '2027-11-02', { startDate: '1.10.2027' });
  await app.pressButton('I have asked');
  await expect(app.getText('8 days, valid until 31 December 2028')).toBeVisible();
});

test('a new job is not charged for the old job’s leave', async ({ app }) => {
  await app.launch({ sample: 'leaver', today: '2027-10-04' });
  await app.openSetting('Employment');
  await app.pressRow('New job');
  await app.getText('The account starts afresh').waitFor();
  await app.fillFields({ 'First day of employment': '1.10.2027' });
  await app.saveForm();
  await app.openTab('Overview');
  await expect(app.figure).toHaveText('8');
});

test('an own day off inside leave costs nothing', async ({ app }) => {
  await app.launch({ sample: 'officeWorker' });
  await app.openSetting('Days off');
  await app.pressButton('Add days off');
  await app.fillFields({ From: '4.8.2027' });
  await app.saveForm();
  await app.goBack();
  await app.openTab('Overview');
  await expect(app.figure).toHaveText('19');
});

test('severe disability raises the entitlement', async ({ app }) => {
  await startWithThirtyDays(app, '2027-08-02');
  await app.openSetting('Extra leave');
  await app.fillFields({ 'Severe disability since': '1.7.2027' });
  await app.saveForm();
  await app.openTab('Overview');
  await expect(app.figure).toHaveText('33');
});

test('correcting the workdays keeps the contract days', async ({ app }) => {
  await startWithThirtyDays(app, '2027-06-01');
  await app.openSetting('Profile');
  await app.toggleCheckbox('Friday');
  await app.pressRadio('Correction');
  await expect(app.getField('Contractual days per year')).toHaveValue('30');
});

test('a past change of the week asks how the undated days divide', async ({ app }) => {
  await startWithThirtyDays(app, '2027-09-06', { usedBefore: 20 });
  await app.openSetting('Profile');
  await app.pressRadio('Change from a date');
  await app.toggleCheckbox('Thursday');
  await app.toggleCheckbox('Friday');
  await app.fillFields({ 'Date of the change': '1.7.2027', 'Of which taken after the change': 6 });
  await app.saveForm();
  await app.openTab('Overview');
  await expect(app.figure).toHaveText('4');
});

test.describe('a typed entitlement', () => {
  test.beforeEach(async ({ app }) => {
    await startWithThirtyDays(app, '2027-01-08');
    await app.figure.click();
    await app.pressButton('Edit figures');
    await app.fillFields({ Entitlement: 28 });
    await app.saveForm();
  });

  test('is marked in the statement', async ({ app }) => {
    await expect(app.screen).toContainText(/typed by you\s*\+28/);
  });

  test('can be reset', async ({ app }) => {
    await app.pressButton('Edit figures');
    await app.pressButton('Reset Entitlement');
    await app.saveForm();
    await expect(app.figure).toHaveText('30');
  });
});

test('the chosen language survives a reload', async ({ app, page }) => {
  await app.launch({ sample: 'shopWorker' });
  await app.openSetting('Language');
  await app.pressRadio('Deutsch');
  await expect(app.hero).toContainText('Deine Arbeitswoche');
  await page.reload();
  await expect(app.hero).toContainText('Urlaubskonto 2027');
});
