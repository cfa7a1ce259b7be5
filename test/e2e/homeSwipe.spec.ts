import { expect } from '@playwright/test';

import { dragLeft } from '../../scripts/screenshots/steps';
import { test } from './fixtures';

const NETFLIX_ROW = { name: /^Netflix, ¥/ };

test.use({ viewport: { width: 390, height: 1200 } });

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await dragLeft(page.getByRole('button', NETFLIX_ROW));
});

test('a swipe reveals the actions and does not open the row', async ({ page }) => {
  await page.getByRole('button', { name: 'Delete' }).hover();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeHidden();
});

test('Edit opens the form of the swiped subscription', async ({ page }) => {
  await page.getByRole('button', { name: 'Edit' }).click();

  await expect(page.getByRole('heading', { name: 'Netflix' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeVisible();
});

test('Delete removes the swiped row after a confirmation', async ({ page }) => {
  await page.getByRole('button', { name: 'Delete' }).click();

  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Netflix deleted')).toBeVisible();
  await expect(page.getByRole('button', NETFLIX_ROW)).toBeHidden();
});
