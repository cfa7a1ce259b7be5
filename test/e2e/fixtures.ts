import { test as base, expect } from '@playwright/test';

import type { UrlParameters } from '../../dev/browser/urlParameters';

const DEFAULT_NOW = '2027-01-11T10:00';
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

interface Fixtures {
  /** Loads the preview with the given URL parameters and waits for its first text and fonts. */
  openApp: (parameters?: Partial<UrlParameters>) => Promise<void>;
  /** The non-loopback URLs that were requested. Each got an empty page and was never fetched. */
  externalUrls: string[];
  /** Must be empty when the test ends. */
  consoleErrors: string[];
}

export const test = base.extend<Fixtures>({
  openApp: async ({ page }, use) => {
    await use(async (parameters = {}) => {
      const entries = Object.entries({ now: DEFAULT_NOW, ...parameters });
      const query = new URLSearchParams(entries.map(([name, value]) => [name, String(value)]));
      await page.goto(`/?${query.toString()}`);
      await expect(page.locator('#root')).toHaveText(/\S/);
      await page.evaluate(() => document.fonts.ready);
    });
  },
  externalUrls: [
    async ({ context }, use) => {
      const externalUrls: string[] = [];
      await context.route(
        (url) => !LOOPBACK_HOSTNAMES.includes(url.hostname),
        (route) => {
          externalUrls.push(route.request().url());
          return route.fulfill({ contentType: 'text/html', body: '' });
        },
      );
      await use(externalUrls);
    },
    { auto: true },
  ],
  consoleErrors: [
    async ({ context }, use) => {
      const consoleErrors: string[] = [];
      context.on('console', (message) => {
        if (message.type() === 'error') {
          consoleErrors.push(message.text());
        }
      });
      context.on('weberror', (webError) => consoleErrors.push(String(webError.error().stack)));
      await use(consoleErrors);
      expect(consoleErrors).toEqual([]);
    },
    { auto: true },
  ],
});
