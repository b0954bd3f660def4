import { expect, test } from './support/fixtures';

test('a double tap on Book books one bridge', async ({ app }) => {
  await app.launch();
  await app.completeOnboarding({ state: 'DE-BY', contractDays: 30 });
  await app.openTab('Planner');
  await app.getButton('Book: 7 May 2027').dblclick({ delay: 80 });
  await app.openTab('Overview');
  await expect(app.figure).toHaveText('29');
});

test('Find scrolls to the results', async ({ app }) => {
  await app.launch({ sample: 'leaver' });
  await app.openTab('Planner');
  await app.breakCards.nth(3).waitFor();
  await app.pressButton('Find');
  await expect(app.breakCards.nth(1)).toBeInViewport({ ratio: 1 });
});

test('a plan across New Year does not overdraw the used-up year', async ({ app }) => {
  await app.launch({ today: '2026-10-12', owned: true });
  await app.completeOnboarding({ contractDays: 30, usedBefore: 30, consent: null });
  await app.openTab('Planner');
  await app.pressRadio('Year plan');
  await app.pressButton('Book all');
  await expect(app.hero).toContainText(/Leave account 2027[^]*30 planned/);
});

test('the planner tab drops the dates of an expiry banner', async ({ app }) => {
  await app.launch({ sample: 'leaver' });
  await app.pressButton('Plan these days');
  await app.getText('8 Jan – 31 Mar 2027').waitFor();
  await app.openTab('Overview');
  await app.openTab('Planner');
  await expect(app.getText('8 Jan – 31 Dec 2027')).toBeVisible();
});

test('another length of a bridge is one tap away', async ({ app }) => {
  await app.launch({ sample: 'leaver', today: '2027-04-20' });
  await app.openTab('Planner');
  await app.pressButton('1 other option: 7 May 2027');
  await app.pressRadio(/^3 leave days, 6 days off/);
  await expect(app.getButton('Book: 3–5 May 2027')).toBeVisible();
});

test('the expiry banner leads to a plan that saves the days', async ({ app }) => {
  await app.launch();
  await app.completeOnboarding({ carriedOver: 3 });
  await app.pressButton('Plan these days');
  await app.pressButton('Book all');
  await expect(app.getText('all used or planned by their deadline, 31 March')).toBeVisible();
});

test.describe('the year plan for Bavaria in 2027', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ today: '2027-01-01', owned: true });
    await app.completeOnboarding({ state: 'DE-BY', contractDays: 30, consent: null });
    await app.openTab('Planner');
    await app.pressRadio('Year plan');
    await expect(app.figure).toHaveText('30 → 63');
  });

  async function saveScenario(app, name) {
    await app.pressButton('Save as scenario');
    await app.fillFields({ Name: name });
    await app.saveForm();
  }

  test('is booked as a whole', async ({ app }) => {
    await app.pressButton('Book all');
    await expect(app.figure).toHaveText('0');
  });

  test('is undone as a whole', async ({ app }) => {
    await app.pressButton('Book all');
    await app.pressButton('Undo');
    await expect(app.figure).toHaveText('30');
  });

  test('explains leftover days', async ({ app }) => {
    await app.pressRadio('Bridges only');
    await expect(
      app.getText('2 days are left over. No further holiday can be bridged'),
    ).toBeVisible();
  });

  test('is planned again without a break that is ruled out', async ({ app }) => {
    await app.pressButton('Rule out: 4–8 January 2027');
    await expect(app.breakCards.first()).toContainText('Easter');
  });

  test('retains a kept break in another style', async ({ app }) => {
    await app.toggleCheckbox('Keep: 4–8 January 2027');
    await app.pressRadio('Long trips');
    await expect(app.figure).not.toHaveText('30 → 63');
    await expect(app.breakCards.first()).toContainText('Mon 4 Jan – Fri 8 Jan 2027');
  });

  test('remembers its choices', async ({ app, page }) => {
    await app.pressRow('Dates and options');
    await app.pressRadio('Avoid');
    await page.reload();
    await app.openTab('Planner');
    await expect(app.getText('Christmas was dropped')).toBeVisible();
  });

  test('compares two scenarios', async ({ app }) => {
    await saveScenario(app, 'Mixed');
    await app.pressRadio('Long weekends');
    await saveScenario(app, 'Short');
    await app.pressButton('Scenarios');
    await app.pressButton('Compare two');
    await expect(app.screen).toContainText(
      /Days off\s*63 days\s*71 days\s*Longest break\s*16 days\s*5 days/,
    );
  });

  test.describe('saved as a scenario', () => {
    test.beforeEach(({ app }) => saveScenario(app, 'Mixed'));

    async function openScenario(app) {
      await app.openTab('Planner');
      await app.pressButton('Scenarios');
      await app.pressRow('Mixed');
    }

    test('can be booked', async ({ app }) => {
      await openScenario(app);
      await app.pressButton('Book all');
      await expect(app.hero).toContainText('30 planned');
    });

    test('can be renamed', async ({ app }) => {
      await openScenario(app);
      await app.pressButton('Rename');
      await app.fillFields({ Name: 'Final' });
      await app.saveForm();
      await expect(app.hero).toContainText('Final');
    });

    test('can be deleted', async ({ app }) => {
      await openScenario(app);
      await app.pressButton('Delete');
      await expect(app.getText('No scenarios yet')).toBeVisible();
    });

    test('names a conflict with leave booked since', async ({ app }) => {
      await app.openTab('Overview');
      await app.addLeave('7.5.2027');
      await openScenario(app);
      await expect(app.getText('This overlaps your leave of 7 May 2027.')).toBeVisible();
      await expect(app.getButton('Book all')).toBeDisabled();
    });

    test('stays readable after a refund', async ({ app, page }) => {
      await page.goto(`${app.url}/?owned=false`);
      await app.pressButton('Decline ads');
      await openScenario(app);
      await expect(app.figure).toHaveText('30 → 63');
    });
  });
});
