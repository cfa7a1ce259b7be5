import { test as base, expect } from '@playwright/test';

import type { UrlParameters } from '../../dev/browser/urlParameters';
import {
  collectConsoleErrors,
  interceptExternalRequests,
  omitExpectedError,
} from '../../scripts/watchContext';

const DEFAULT_NOW = '2027-01-11T10:00';

interface Fixtures {
  /** Loads the preview with the given URL parameters and waits for its first text and fonts. */
  openApp: (parameters?: Partial<UrlParameters>) => Promise<void>;
  /** The non-loopback URLs that were requested. Each got an empty page and was never fetched. */
  externalUrls: string[];
  /** Part of a console error that the test provokes. */
  expectedError: string | undefined;
  /** Must have no other error when the test ends. */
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
      await use(await interceptExternalRequests(context));
    },
    { auto: true },
  ],
  expectedError: [undefined, { option: true }],
  consoleErrors: [
    async ({ context, expectedError }, use) => {
      const consoleErrors = collectConsoleErrors(context);
      await use(consoleErrors);
      expect(omitExpectedError(consoleErrors, expectedError)).toEqual([]);
    },
    { auto: true },
  ],
});

/** A 390 × 844 phone less its keyboard, which the browser does not have. */
export const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 500 };
