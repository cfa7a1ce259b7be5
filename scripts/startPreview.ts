import { type Browser, chromium } from '@playwright/test';
import { build, preview } from 'vite';

import { findChromium } from './findChromium';

export interface RunningPreview {
  browser: Browser;
  baseUrl: string;
  stop: () => Promise<void>;
}

/** Builds the production preview, serves it on a free loopback port and launches Chromium. */
export async function startPreview(): Promise<RunningPreview> {
  await build({ logLevel: 'error' });
  const server = await preview({ logLevel: 'error' });
  const baseUrl = server.resolvedUrls?.local[0];
  if (baseUrl === undefined) {
    throw new Error('The preview server has no local URL');
  }
  const browser = await chromium.launch({ executablePath: findChromium() });

  async function stop(): Promise<void> {
    await browser.close();
    await server.close();
  }

  return { browser, baseUrl, stop };
}
