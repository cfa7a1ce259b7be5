import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

// The production build is served on the port after the dev server's.
const devServerPort = Number(process.env.E2E_PORT ?? 5290);
const buildPort = devServerPort + 1;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
  },
  projects: [
    // Only a development build logs React's and the libraries' errors, so tests run on it.
    // The scenes load the app over a hundred times, which needs the faster production build.
    {
      name: 'dev-server',
      testIgnore: '**/scenes.spec.ts',
      use: { baseURL: `http://localhost:${devServerPort}` },
    },
    {
      name: 'build',
      testMatch: ['**/smoke.spec.ts', '**/scenes.spec.ts'],
      use: { baseURL: `http://localhost:${buildPort}` },
    },
  ],
  webServer: [
    // With a stale dependency cache and no --force, Vite fails the first test's requests.
    {
      command: `vite --mode test --bypass-lock --force --port ${devServerPort} --strictPort`,
      port: devServerPort,
    },
    {
      command: `vite build --logLevel error && vite preview --port ${buildPort} --strictPort`,
      port: buildPort,
      timeout: 300_000,
    },
  ],
});
