import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getLocale } from '@/lib/i18n/i18n';

/** Drives the app as a user does: by visible text, labels and roles. */
export class AppDriver {
  constructor(page, url, browserLocale) {
    this.page = page;
    this.url = url;
    this.t = getLocale(browserLocale.startsWith('de') ? 'de' : 'en').t;
    // Inactive screens stay in the DOM, but only the active one has an exposed main landmark.
    this.screen = page.getByRole('main');
    this.sheet = page.getByRole('dialog');
    this.hero = this.screen.getByTestId('hero');
    this.figure = this.screen.getByTestId('hero-figure');
    this.breakCards = this.screen.getByTestId('break-card');
  }

  /** All options except `today` and `time` become the dev entry point's URL query. */
  async launch({ today = '2027-01-08', time = '10:00:00', ...query } = {}) {
    await this.page.clock.install({ time: new Date(`${today}T${time}Z`) });
    await this.page.goto(`${this.url}/?${new URLSearchParams(query)}`);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label) {
    return this.screen.getByLabel(label, { exact: true });
  }

  getText(text) {
    return this.screen.getByText(text);
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  async pressRow(title) {
    await this.screen
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) })
      .first()
      .click();
  }

  async pressRadio(name, groupName) {
    const scope = groupName
      ? this.screen.getByRole('radiogroup', { name: groupName, exact: true })
      : this.screen;
    await scope.getByRole('radio', { name, exact: true }).click();
  }

  async toggleCheckbox(name) {
    await this.screen.getByRole('checkbox', { name }).click();
  }

  async fillFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      if (text !== undefined) await this.getField(label).fill(String(text));
    }
  }

  async openTab(routeName) {
    await this.page.getByRole('tab', { name: this.t(`tabs.${routeName}`) }).click();
  }

  async openCalculator(kind) {
    await this.openTab('Calculators');
    await this.pressRow(this.t(`calculators.${kind}.title`));
  }

  async openSetting(title) {
    await this.openTab('Settings');
    await this.pressRow(title);
  }

  async goBack() {
    await this.pressButton(this.t('common.back'));
  }

  async saveForm() {
    const button = this.getButton(this.t('common.save'));
    await button.click();
    await expect(button).toBeHidden();
  }

  async fillOnboarding({
    state = 'DE-NW',
    contractDays,
    carriedOver,
    usedBefore,
    startDate,
    checkboxes = [],
  } = {}) {
    const { t } = this;
    await this.getField(t('profile.state')).selectOption(state);
    const year = await this.page.evaluate(() => new Date().getFullYear());
    for (const name of checkboxes) await this.toggleCheckbox(name);
    await this.fillFields({
      [t('inputs.contractDays')]: contractDays,
      [t('figures.carriedOver', { previousYear: year - 1 })]: carriedOver,
      [t('figures.usedBefore', { year })]: usedBefore,
      [t('inputs.startDate')]: startDate,
    });
  }

  /** `consent` is null if premium is active, because the prompt is then skipped. */
  async completeOnboarding({ consent = 'deny', ...profile } = {}) {
    await this.fillOnboarding(profile);
    await this.pressButton(this.t('onboarding.start'));
    if (consent) await this.pressButton(this.t(`consent.${consent}`));
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async fillLeave(from, to) {
    await this.pressButton(this.t('entry.add'));
    await this.fillFields({ [this.t('common.from')]: from, [this.t('common.to')]: to });
  }

  async addLeave(from, to) {
    await this.fillLeave(from, to);
    await this.saveForm();
  }

  async captureDownload(trigger) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), trigger()]);
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  async pickBackup(text) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(this.t('backup.restore')),
    ]);
    await chooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  }
}
