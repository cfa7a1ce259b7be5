import type { BrowserContext } from '@playwright/test';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Answers each non-loopback request with an empty page. Returns the growing list of their URLs. */
export async function interceptExternalRequests(context: BrowserContext): Promise<string[]> {
  const externalUrls: string[] = [];
  await context.route(
    (url) => !LOOPBACK_HOSTNAMES.includes(url.hostname),
    (route) => {
      externalUrls.push(route.request().url());
      return route.fulfill({ contentType: 'text/html', body: '' });
    },
  );
  return externalUrls;
}

/** Returns the growing list of the context's console errors and uncaught exceptions. */
export function collectConsoleErrors(context: BrowserContext): string[] {
  const consoleErrors: string[] = [];
  context.on('console', (message) => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });
  context.on('weberror', (webError) => consoleErrors.push(String(webError.error().stack)));
  return consoleErrors;
}

export function omitExpectedError(errors: string[], expectedError: string | undefined): string[] {
  return errors.filter((error) => expectedError === undefined || !error.includes(expectedError));
}
