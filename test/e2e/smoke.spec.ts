import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a new install goes through onboarding and skips it after a reload', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Turn on reminders' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

for (const scenario of ['sample', 'generated', 'extreme'] as const) {
  test(`every tab opens in the ${scenario} scenario`, async ({ page, openApp }) => {
    await openApp({ scenario });

    for (const name of ['Review', 'History', 'Settings', 'Home']) {
      await page.getByRole('tab', { name }).click();
      await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
    }
  });
}

test('the icon font loads', async ({ page, openApp }) => {
  await openApp();

  const fontStatuses = await page.evaluate(() => [...document.fonts].map((font) => font.status));

  expect(fontStatuses).toEqual(['loaded']);
});

test('a catalog update raises the served version', async ({ page, openApp }) => {
  await openApp();
  const bundledVersion = await page.evaluate(() => window.fakes.bundledCatalog.catalogVersion);

  await page.evaluate(() => window.fakes.publishCatalogUpdate());

  const response = await page.request.get('/catalog/version.json');
  expect(await response.json()).toEqual({ catalogVersion: bundledVersion + 1 });
});
