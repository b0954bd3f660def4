// Every screen and its notable states. Each `open` starts from a launch with the entry's `query`.

const OFFICE = { sample: 'officeWorker' };
const PREMIUM = { ...OFFICE, owned: true };

async function openYearPlan(app, t) {
  await app.openTab('Planner');
  await app.pressRadio(t('planner.modes.year'));
}

async function saveTwoScenarios(app, t) {
  await openYearPlan(app, t);
  for (const style of ['balanced', 'weekends']) {
    await app.pressRadio(t(`planner.styles.${style}`));
    await app.pressButton(t('scenarios.save'));
    await app.saveForm();
  }
  await app.pressButton(t('scenarios.title'));
}

async function reloadWithEntriesRecord(app, text) {
  await app.page.evaluate((value) => localStorage.setItem('langfrei.entries', value), text);
  await app.page.reload();
}

const defineScreen = (name, query, ...steps) => ({
  name,
  query,
  async open(app) {
    for (const runStep of steps) await runStep(app, app.t);
    await app.screen.waitFor();
  },
});

const pressButton = (key) => (app, t) => app.pressButton(t(key, { year: 2027 }));
const pressRow = (key) => (app, t) => app.pressRow(t(key));
const pressRadio = (key) => (app, t) => app.pressRadio(t(key));
const fillField = (key, text) => (app, t) => app.fillFields({ [t(key)]: text });
const openTab = (name) => (app) => app.openTab(name);
const openSetting = (key) => (app, t) => app.openSetting(t(key));
const openCalculator = (kind) => (app) => app.openCalculator(kind);
const waitForSheet = (app, t) => app.getButton(t('common.close')).click({ trial: true });

// prettier-ignore
export const SCREEN_CATALOG = [
  defineScreen('onboarding', {}),
  defineScreen('onboarding-filled', { today: '2027-05-03' }, (app) => app.fillOnboarding({ state: 'DE-BY', contractDays: 18, carriedOver: 4, usedBefore: 'x' })),
  defineScreen('consent', {}, (app) => app.fillOnboarding(), pressButton('onboarding.start')),
  defineScreen('recovery-invalid', {}, (app) => reloadWithEntriesRecord(app, '{')),
  defineScreen('recovery-newer', {}, (app) => reloadWithEntriesRecord(app, '{"version":2,"data":[]}')),
  defineScreen('overview', OFFICE),
  defineScreen('overview-empty', { sample: 'shopWorker' }),
  defineScreen('overview-urgent', { sample: 'parent', today: '2027-03-25' }),
  defineScreen('overview-autumn', { sample: 'parent', today: '2027-12-03' }),
  defineScreen('overview-leaver', { sample: 'leaver' }),
  defineScreen('entry-new', OFFICE, pressButton('entry.add')),
  defineScreen('entry-filled', OFFICE, (app) => app.fillLeave('20.12.2027', '7.1.2028'), pressRow('entry.halfDays'), pressRow('entry.illness')),
  defineScreen('entry-overlap', OFFICE, (app) => app.fillLeave('3.5.2027', '7.5.2027')),
  defineScreen('entry-discard', OFFICE, (app) => app.fillLeave('31.2.2027'), pressButton('common.back'), waitForSheet),
  defineScreen('entry-edit', OFFICE, (app) => app.getText('Ostsee').click()),
  defineScreen('statement', { sample: 'partTimer' }, pressButton('overview.openStatement')),
  defineScreen('year-figures', OFFICE, pressButton('overview.openStatement'), pressButton('figures.edit'), pressRow('statement.lines.adjustment'), fillField('figures.adjustmentDays', 5)),
  defineScreen('year-calendar', { ...OFFICE, today: '2027-04-14' }, pressButton('calendar.yearTitle')),
  defineScreen('month', OFFICE, pressButton('calendar.yearTitle'), (app) => app.getButton(/^M(arch|ärz) 2027/).click()),
  defineScreen('export', OFFICE, pressButton('export.title')),
  defineScreen('leave-request', OFFICE, pressButton('export.title'), pressRow('export.leaveRequest')),
  defineScreen('carry-request', { ...OFFICE, today: '2027-10-04' }, pressButton('alerts.requestCarry')),
  defineScreen('holidays', { sample: 'shopWorker' }, openTab('Holidays')),
  defineScreen('holidays-school', { ...OFFICE, today: '2030-03-01' }, openTab('Holidays'), pressRadio('holidays.lists.school')),
  defineScreen('holidays-unsupported', OFFICE, openTab('Holidays'), (app, t) => app.getField(t('inputs.year')).selectOption('2031')),
  defineScreen('bridges', OFFICE, openTab('Planner')),
  defineScreen('bridges-options', PREMIUM, openTab('Planner'), pressRow('planner.options'), fillField('common.to', '20.1.2027'), pressRadio('school.filters.avoid')),
  defineScreen('premium-sheet', OFFICE, openTab('Planner'), pressButton('planner.increaseBudget'), waitForSheet),
  defineScreen('year-plan', { sample: 'parent', owned: true }, openTab('Planner')),
  defineScreen('year-plan-calendar', PREMIUM, openYearPlan, pressRadio('planner.views.calendar')),
  defineScreen('year-plan-preset', { sample: 'leaver' }, pressButton('alerts.planDays')),
  defineScreen('scenarios-empty', PREMIUM, openTab('Planner'), pressButton('scenarios.title')),
  defineScreen('scenario-name', PREMIUM, openYearPlan, pressButton('scenarios.save')),
  defineScreen('scenarios', PREMIUM, saveTwoScenarios),
  defineScreen('scenario', PREMIUM, saveTwoScenarios, (app) => app.pressRow('Plan 1')),
  defineScreen('scenario-comparison', PREMIUM, saveTwoScenarios, pressButton('scenarios.compare')),
  defineScreen('calculators', OFFICE, openTab('Calculators')),
  defineScreen('entitlement', OFFICE, openCalculator('entitlement'), fillField('inputs.startDate', '1.3.2026'), pressRow('calculators.specialCases')),
  defineScreen('entitlement-error', OFFICE, openCalculator('entitlement'), fillField('inputs.contractDays', '400')),
  defineScreen('pro-rata', OFFICE, openCalculator('prorata'), fillField('inputs.startDate', '1.8.2027')),
  defineScreen('part-time', OFFICE, openCalculator('parttime'), pressRow('calculators.parttime.duringYear'), fillField('inputs.changeDate', '1.7.2027')),
  defineScreen('vacation-pay', PREMIUM, openCalculator('pay'), fillField('inputs.earningsCents', '9750')),
  defineScreen('payout', PREMIUM, openCalculator('payout'), fillField('inputs.earningsCents', '999999')),
  defineScreen('calculation-text', OFFICE, openCalculator('entitlement'), pressButton('calculators.share')),
  defineScreen('saved-results-empty', OFFICE, openTab('Calculators'), pressRow('results.title')),
  defineScreen('saved-result', OFFICE, openCalculator('parttime'), pressButton('results.save'), pressButton('common.back'), pressRow('results.title'), pressRow('calculators.parttime.title')),
  defineScreen('paywall', OFFICE, openCalculator('pay')),
  defineScreen('paywall-loading', { ...OFFICE, delay: 9000 }, openCalculator('pay')),
  defineScreen('paywall-unreachable', { ...OFFICE, store: 'unreachable' }, openCalculator('pay')),
  defineScreen('paywall-unlocked', PREMIUM, openSetting('premium.title')),
  defineScreen('settings', { sample: 'shopWorker' }, openSetting('settings.language')),
  defineScreen('terms', { sample: 'partTimer' }, openSetting('terms.title'), pressRadio('terms.kinds.change'), (app) => app.toggleCheckbox(/^Fr/), fillField('inputs.changeDate', '1.4.2027')),
  defineScreen('employment', { sample: 'leaver' }, openSetting('employment.title')),
  defineScreen('new-job', OFFICE, openSetting('employment.title'), pressRow('employment.newJob'), fillField('inputs.startDate', '1.10.2027')),
  defineScreen('days-off', OFFICE, openSetting('daysOff.title')),
  defineScreen('own-day-off', OFFICE, openSetting('daysOff.title'), pressButton('daysOff.add')),
  defineScreen('extra-leave', OFFICE, openSetting('extraLeave.title')),
  defineScreen('backup', OFFICE, openSetting('backup.title'), (app) => app.pickBackup('{}')),
  defineScreen('ad-choices', OFFICE, openSetting('consent.title')),
  defineScreen('legal', OFFICE, openSetting('legal.title')),
  defineScreen('delete-all', OFFICE, openTab('Settings'), pressButton('deleteAll.action'), waitForSheet),
];
