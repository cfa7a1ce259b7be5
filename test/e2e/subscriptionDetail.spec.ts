import { expect } from '@playwright/test';

import { test, VIEWPORT_ABOVE_KEYBOARD } from './fixtures';

test('keeps the focused note and its error visible in a reduced viewport', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: 'sample' });
  await page.getByRole('button', { name: /^Netflix, / }).click();
  const noteField = page.getByRole('textbox', { name: 'Note' });
  await noteField.fill('あ'.repeat(501));

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(noteField).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
