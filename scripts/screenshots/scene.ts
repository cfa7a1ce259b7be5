import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { UrlParameters } from '../../dev/browser/urlParameters';
import type { Language } from '../../src/domain/settings/settingsSchema';
import { createLocalization } from '../../src/i18n/localization';

/** The narrowest phone, and tall enough that a virtualized list mounts the rows that steps press. */
const STEP_VIEWPORT = { width: 320, height: 2000 };

export type Step = (page: Page, t: TFunction) => Promise<unknown>;

/** One state of the app, and the steps that reach it in the `sample` and `extreme` scenarios. */
export interface Scene {
  name: string;
  steps: Step[];
  /** Replaces the defaults. `scenario: undefined` is a new install. */
  parameters?: Partial<UrlParameters>;
  /** Captures the screen in a tall viewport, to show what a phone reaches by scrolling. */
  isLong?: boolean;
  /** Shows the preview's stand-in for a system control, whose size the app does not set. */
  hasSystemControls?: boolean;
  /** Part of the one console error that the scene provokes. */
  expectedError?: string;
}

export interface SceneOptions {
  baseUrl: string;
  language: Language;
  scenario: 'sample' | 'extreme';
  fontScale: number;
}

export function buildSceneUrl(options: SceneOptions, overrides: Scene['parameters']): string {
  const { baseUrl, scenario, fontScale } = options;
  const url = new URL(baseUrl);
  const parameters = { now: '2027-01-11T10:00', scenario, fontScale, ...overrides };
  for (const [name, value] of Object.entries<string | number | boolean | undefined>(parameters)) {
    if (value !== undefined) {
      url.searchParams.set(name, String(value));
    }
  }
  return url.href;
}

/** Loads the preview and runs the scene's steps. The page's locale must match `language`. */
export async function playScene(page: Page, scene: Scene, options: SceneOptions): Promise<void> {
  const { t } = createLocalization(options.language);
  await page.setViewportSize(STEP_VIEWPORT);
  await page.goto(buildSceneUrl(options, scene.parameters));
  await page.getByRole('heading').first().waitFor();
  for (const step of scene.steps) {
    await step(page, t);
  }
  await page.evaluate(() => document.fonts.ready);
}
