import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { SCREEN_CATALOG } from './support/screenCatalog';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const VARIANTS = {
  'English, light, 390 wide': { locale: 'en-GB', colorScheme: 'light' },
  'German, dark, 320 wide': {
    locale: 'de-DE',
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
  },
};

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** The texts that extend beyond the viewport or their own box. */
function listOverflowingTexts(screen) {
  return screen
    .locator('[dir="auto"]')
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.getBoundingClientRect().right > window.innerWidth ||
            element.scrollWidth > element.clientWidth + 1,
        )
        .map((element) => element.textContent),
    );
}

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use(options);

    for (const { name, query, open } of SCREEN_CATALOG) {
      test(`${name} is accessible and fits`, async ({ app, page }) => {
        await app.launch(query);
        await open(app);
        expect(await listViolations(page)).toEqual([]);
        expect(await listOverflowingTexts(app.screen)).toEqual([]);
        await expect(app.screen).not.toContainText(/{{|NaN|undefined/);
      });
    }
  });
}
