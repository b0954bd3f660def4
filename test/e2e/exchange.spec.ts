import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';

const FROZEN_BACKUP = readFileSync('test/formats/backup-v1.json', 'utf8');

function readRecords(page) {
  const names = ['profile', 'years', 'entries', 'scenarios', 'results'];
  return page.evaluate(
    (keys) => keys.map((name) => JSON.parse(localStorage.getItem(`langfrei.${name}`)).data),
    names,
  );
}

async function restoreBackup(app, text) {
  await app.pickBackup(text);
  await app.pressButton('Restore');
}

test('backup, "Delete all data" and restore give back the same records', async ({ app, page }) => {
  await app.launch({ owned: true });
  await app.completeOnboarding({ contractDays: 30, carriedOver: 2, consent: null });
  await app.addLeave('2.8.2027', '6.8.2027');
  await app.openTab('Planner');
  await app.toggleCheckbox('Select: 25 March 2027');
  await app.toggleCheckbox('Select: 7 May 2027');
  await app.pressButton('Save as scenario (2)');
  await app.saveForm();
  await app.openCalculator('entitlement');
  await app.pressButton('Save result');
  await app.goBack();
  const expected = await readRecords(page);

  await app.openSetting('Backup');
  const backup = await app.captureDownload(() => app.pressButton('Save a backup'));
  await app.goBack();
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await restoreBackup(app, backup.text);

  await expect(app.figure).toHaveText('27');
  expect(await readRecords(page)).toEqual(expected);
});

test('a restore can be undone', async ({ app }) => {
  await app.launch({ sample: 'shopWorker' });
  await app.openSetting('Backup');
  await restoreBackup(app, FROZEN_BACKUP);
  await expect(app.figure).toHaveText('19');
  await app.pressButton('Rückgängig');
  await expect(app.figure).toHaveText('26');
});

test('a damaged backup names the cause', async ({ app }) => {
  await app.launch();
  await app.pickBackup(FROZEN_BACKUP.slice(0, 500));
  await expect(app.getText('This backup is damaged or incomplete.')).toBeVisible();
});

for (const { name, expected, buttons, tab = 'Overview' } of [
  {
    name: 'langfrei-leave-2027.ics',
    expected: 'SUMMARY:Leave: Südtirol',
    buttons: ['Share 2027', /^Calendar file/],
  },
  {
    name: 'langfrei-leave-2027.csv',
    expected: '2027-08-13,-10,18,Ostsee',
    buttons: ['Share 2027', /^Spreadsheet/],
  },
  {
    name: 'langfrei-leave-2027-08-02.ics',
    expected: 'DTEND;VALUE=DATE:20270814',
    buttons: [/Ostsee/, 'Add to calendar'],
  },
  {
    name: 'langfrei-holidays-DE-BY-2027.ics',
    expected: 'SUMMARY:Epiphany',
    buttons: ['Add to calendar'],
    tab: 'Holidays',
  },
  { name: 'langfrei-reminder-2027-12-31.ics', expected: 'BEGIN:VALARM', buttons: ['Remind me'] },
]) {
  test(`${name} can be downloaded`, async ({ app }) => {
    await app.launch({ sample: 'officeWorker', today: '2027-10-04' });
    await app.openTab(tab);
    const file = await app.captureDownload(async () => {
      for (const button of buttons) await app.pressButton(button);
    });
    expect(file).toEqual({ name, text: expect.stringContaining(expected) });
  });
}

test.describe('unreadable data', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launch();
    await page.evaluate(() => localStorage.setItem('langfrei.entries', 'damaged text'));
    await page.reload();
  });

  test('can be saved raw', async ({ app }) => {
    const file = await app.captureDownload(() => app.pressButton('Save raw data'));
    expect(JSON.parse(file.text)['langfrei.entries']).toBe('damaged text');
  });

  test('can be replaced by a backup', async ({ app }) => {
    await restoreBackup(app, FROZEN_BACKUP);
    await app.pressButton('Werbung ablehnen');
    await expect(app.figure).toHaveText('19');
  });

  test('can be deleted to start over', async ({ app }) => {
    await app.pressButton('Start over');
    await app.pressButton('Delete everything');
    await expect(app.getButton('Get started')).toBeVisible();
  });
});
