import { expect } from '@playwright/test';

import { test } from './fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test.describe('a calendar day', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ scenario: 'sample' });
    await page.getByRole('button', { name: 'Calendar' }).click();
  });

  test('is a 44-point target', async ({ page }) => {
    const box = await page.getByRole('button', { name: /^Thu, Jan 14/ }).boundingBox();

    expect(box?.width).toBeGreaterThanOrEqual(44);
    expect(box?.height).toBeGreaterThanOrEqual(44);
  });

  test('scrolls its charges into view when pressed', async ({ page }) => {
    await page.getByRole('button', { name: /^Thu, Jan 14/ }).click();

    await expect(page.getByRole('button', { name: /^Netflix, Thu/ })).toBeInViewport({ ratio: 1 });
  });
});
