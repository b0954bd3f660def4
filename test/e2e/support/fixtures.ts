import { test as base, expect } from '@playwright/test';

import { startStaticServer } from '@/dev/scripts/staticServer';

import { AppDriver } from './AppDriver';

export const test = base.extend({
  devUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, provide) => {
      const { url, stopServer } = await startStaticServer('build/dev');
      await provide(url);
      stopServer();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, devUrl, locale }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provide(new AppDriver(page, devUrl, locale));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
