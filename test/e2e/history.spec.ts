import { expect } from '@playwright/test';

import { test } from './fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test.describe('the History chart', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ scenario: 'sample' });
    await page.getByRole('tab', { name: 'History' }).click();
  });

  test('opens scrolled to the current month', async ({ page }) => {
    await expect(page.getByRole('radio', { name: /^January 2027/ })).toBeInViewport({ ratio: 0.9 });
  });

  test('scrolls back to the first month', async ({ page }) => {
    await page.getByRole('radio', { name: /^December 2026/ }).hover();

    await page.mouse.wheel(-1000, 0);

    await expect(page.getByRole('radio', { name: /^April 2026/ })).toBeInViewport({ ratio: 0.9 });
  });

  test('follows the selection of the Previous month button', async ({ page }) => {
    await page.getByRole('button', { name: 'Previous month' }).click({ clickCount: 7, delay: 50 });

    await expect(page.getByRole('radio', { name: /^June 2026/ })).toBeInViewport({ ratio: 0.9 });
  });
});
