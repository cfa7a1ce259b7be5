import { expect, type Page } from '@playwright/test';

import catalog from '../../catalog/catalog.json';
import { formatYen } from '../../src/i18n/formatters';
import { test } from './fixtures';

function getPrice(planId: string): number {
  return catalog.plans.find(({ id }) => id === planId).priceYen;
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function addCatalogPlan(page: Page, serviceName: string, planName: RegExp, day: number) {
  await pressButton(page, 'Add a subscription');
  await pressButton(page, serviceName);
  await page.getByRole('radio', { name: planName }).first().click();
  await page.getByRole('radio', { name: `Day ${day}`, exact: true }).click();
  await pressButton(page, 'Save');
}

async function answerUsageQuestion(page: Page, serviceName: string, answer: string) {
  const sheet = page.getByRole('dialog', { name: `How often did you use ${serviceName}` });
  await sheet.getByRole('button', { name: answer }).click();
}

test('a new user gets from the first launch to a lower total that survives a reload', async ({
  page,
  openApp,
  externalUrls,
}) => {
  const netflixYen = getPrice('netflix-standard-monthly');
  const spotifyYen = getPrice('spotify-standard-monthly');
  const getTotal = (totalYen) => page.getByLabel(`Monthly total, ${formatYen(totalYen)}`).first();

  await openApp();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Turn on reminders');

  await addCatalogPlan(page, 'Netflix', /^Standard, /, 20);
  await addCatalogPlan(page, 'Spotify', /Standard, /, 25);
  await expect(getTotal(netflixYen + spotifyYen)).toBeVisible();

  await page.getByRole('tab', { name: 'Review' }).click();
  await pressButton(page, /^(Find my savings|Check in on)/);
  await answerUsageQuestion(page, 'Netflix', 'Never');
  await answerUsageQuestion(page, 'Spotify', 'Weekly or more');

  await page.getByRole('checkbox', { name: /^Netflix, Not used last month/ }).click();
  await expect(page.getByLabel(`Projected total, ${formatYen(spotifyYen)}`)).toBeVisible();

  await pressButton(page, 'Apply 1 change');
  await expect.poll(() => externalUrls).toEqual(['https://www.netflix.com/cancelplan']);

  await pressButton(page, 'Yes, I cancelled');
  await expect(page.getByText(`You’ll save ${formatYen(12 * netflixYen)} a year`)).toBeVisible();
  await pressButton(page, 'Done');

  await page.reload();
  await expect(getTotal(spotifyYen)).toBeVisible();
});
