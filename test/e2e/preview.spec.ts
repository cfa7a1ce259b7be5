import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a reload does not seed the scenario again', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await page.evaluate(() => window.fakes.storage.clear());

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Student' })).toBeVisible();
});

test('the device state survives a reload', async ({ page, openApp }) => {
  await openApp({ now: '2027-01-11T10:00' });
  await page.evaluate(() => {
    window.fakes.clock.advanceDays(3);
    window.fakes.purchases.setOwned(true);
  });

  await page.reload();

  expect(await page.evaluate(() => window.fakes.clock.getNow().getDate())).toBe(14);
  expect(await page.evaluate(() => window.fakes.purchases.isPlus())).toBe(true);
});

test('a link opens in a new tab', async ({ page, openApp, externalUrls }) => {
  await openApp();

  await page.evaluate(() => window.fakes.links.openUrl('https://example.com/cancel'));

  await expect.poll(() => externalUrls).toEqual(['https://example.com/cancel']);
});

test('the app returns from the background after a link opens', async ({ page, openApp }) => {
  await openApp();

  const stateAfterOpening = await page.evaluate(async () => {
    await window.fakes.links.openUrl('https://example.com/cancel');
    return window.fakes.appState.getState();
  });

  expect(stateAfterOpening).toBe('background');
  await page.waitForFunction(() => window.fakes.appState.getState() === 'active');
});

test('a downloaded file uploads unchanged, with its byte order mark', async ({ page, openApp }) => {
  await openApp();
  const file = { fileName: 'a.csv', mimeType: 'text/csv', text: '\uFEFF名前\r\n' } as const;
  const download = page.waitForEvent('download');
  await page.evaluate((exportFile) => window.fakes.files.shareFile(exportFile), file);
  const downloadPath = await (await download).path();
  page.on('filechooser', (fileChooser) => fileChooser.setFiles(downloadPath));

  const text = await page.evaluate(async () => (await window.fakes.files.pickFile())?.readText());

  expect(text).toBe(file.text);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1400, height: 900 } });

  test('the control panel loads a scenario into the phone frame', async ({ page, openApp }) => {
    await openApp();

    await page.getByRole('button', { name: 'Sample', exact: true }).click();

    await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('the control panel advances the clock', async ({ page, openApp }) => {
    await openApp({ now: '2027-01-11T10:00' });

    await page.getByRole('button', { name: '+7 days' }).click();

    await expect(page.getByLabel('Now')).toHaveValue(/^2027-01-18/);
  });

  test('the control panel reconnects to the app after a reinstall', async ({ page, openApp }) => {
    await openApp({ scenario: 'sample' });
    await page.getByRole('button', { name: 'Reinstall' }).click();
    const phone = page.frameLocator('iframe');

    await phone.getByRole('button', { name: 'Continue' }).click();
    await phone.getByRole('button', { name: 'Turn on reminders' }).click();

    await expect(page.getByLabel('Permission')).toHaveValue('granted');
  });
});
