import path from 'node:path';

import type { Page } from '@playwright/test';

import { buildSceneUrl, playScene, type Scene, type SceneOptions } from './scene';

const COLOR_SCHEMES = ['dark', 'light'] as const;
const PHONES = [
  { width: 390, height: 844, insets: { insetTop: 47, insetBottom: 34 } },
  { width: 320, height: 568, insets: { insetTop: 20, insetBottom: 0 } },
] as const;
const LONG_SCREEN_HEIGHT = 1800;
const PANEL_VIEWPORT = { width: 1400, height: 900 };

/** The app has no signal for the end of its layout passes after a resize or a theme change. */
const RELAYOUT_DURATION_MS = 250;

export interface CaptureOptions extends SceneOptions {
  outputDirectory: string;
}

/** Plays the scene once, then changes the phone and the colour scheme on the same page. */
export async function captureScene(page: Page, scene: Scene, options: CaptureOptions) {
  const { outputDirectory, language, fontScale } = options;
  await playScene(
    page,
    { ...scene, parameters: { ...PHONES[0].insets, ...scene.parameters } },
    options,
  );
  await page.mouse.move(0, 0);

  for (const { width, height, insets } of PHONES) {
    const longHeight = Math.round(LONG_SCREEN_HEIGHT * fontScale);
    await page.setViewportSize({ width, height: scene.isLong ? longHeight : height });
    await page.evaluate(({ insetTop, insetBottom }) => {
      document.documentElement.style.setProperty('--inset-top', `${insetTop}px`);
      document.documentElement.style.setProperty('--inset-bottom', `${insetBottom}px`);
    }, insets);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RELAYOUT_DURATION_MS);
      const fileName = `${scene.name}.${language}.${colorScheme}.${width}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName) });
    }
  }
}

/** Captures both widget sizes as the control panel draws them. */
export async function captureWidgets(page: Page, options: CaptureOptions) {
  await page.setViewportSize(PANEL_VIEWPORT);
  await page.goto(buildSceneUrl(options, {}));
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RELAYOUT_DURATION_MS);
    const fileName = `widget.${options.language}.${colorScheme}.png`;
    await page
      .locator('.widgets')
      .screenshot({ path: path.join(options.outputDirectory, fileName) });
  }
}
