import { expect } from '@playwright/test';

import { playScene } from '../../scripts/screenshots/scene';
import { ALL_SCENES } from '../../scripts/screenshots/scenes/allScenes';
import { MIN_TARGET_SIZE } from '../../src/theme/tokens';
import { test } from './fixtures';
import { findClippedTexts, findFaultyControls } from './layoutChecks';

const SMALLEST_PHONE = { width: 320, height: 568 };
const DEFAULT_OPTIONS = { language: 'en', scenario: 'sample', fontScale: 1 } as const;
const EXTREME_OPTIONS = { language: 'en', scenario: 'extreme', fontScale: 2 } as const;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const scene of ALL_SCENES) {
  test.describe(scene.name, () => {
    test.use({ expectedError: scene.expectedError });

    test('every control has a role, a label and a 44-point target', async ({ page, baseURL }) => {
      const minSize = scene.hasSystemControls ? 0 : MIN_TARGET_SIZE;
      await playScene(page, scene, { ...DEFAULT_OPTIONS, baseUrl: baseURL });

      await expect.poll(() => page.evaluate(findFaultyControls, minSize)).toEqual([]);
    });

    // A swipe moves the row's text out of view by design.
    if (scene.name !== 'home-swipe') {
      test('no text is clipped at 320 points and 200% text', async ({ page, baseURL }) => {
        await playScene(page, scene, { ...EXTREME_OPTIONS, baseUrl: baseURL });

        await page.setViewportSize(SMALLEST_PHONE);

        await expect.poll(() => page.evaluate(findClippedTexts)).toEqual([]);
      });
    }
  });
}
