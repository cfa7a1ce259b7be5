import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';

/** Applies one plan switch and two cancellations of the sample scenario. */
async function applySampleSuggestions(page: Page) {
  await page.getByRole('tab', { name: 'Review' }).click();
  for (const name of [/Not used last month/, /Lower tier/, /Overlaps with/]) {
    await page.getByRole('checkbox', { name }).first().click();
  }
  await page.getByRole('button', { name: 'Apply 3 changes' }).click();
  await expect(page.getByRole('button', { name: 'Stop here' })).toBeInViewport({ ratio: 1 });
}

test('a backdrop press on the cancellation queue opens the result', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await applySampleSuggestions(page);
  await page.getByRole('button', { name: 'Stop here' }).hover();

  await page.mouse.click(100, 60);

  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });
});
