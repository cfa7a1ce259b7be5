import { expect } from '@playwright/test';

import { test, VIEWPORT_ABOVE_KEYBOARD } from './fixtures';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await page.getByRole('button', { name: 'Add a subscription' }).click();
});

test('mounts only the rows of the logo grid near the viewport', async ({ page }) => {
  await expect(page.getByRole('button', { name: 'Hulu', exact: true })).toBeVisible();

  expect(await page.getByRole('button').count()).toBeLessThan(100);
});

test('keeps the focused field, its error and Save visible in a reduced viewport', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Not listed' }).click();
  const urlField = page.getByRole('textbox', { name: 'Cancellation page (optional)' });
  await urlField.fill('example');

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(urlField).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
});
