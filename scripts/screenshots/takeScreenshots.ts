import { parseArgs } from 'node:util';

import type { Browser, Page } from '@playwright/test';
import { z } from 'zod';

import { startPreview } from '../startPreview';
import {
  collectConsoleErrors,
  interceptExternalRequests,
  omitExpectedError,
} from '../watchContext';
import { type CaptureOptions, captureScene, captureWidgets } from './capture';
import { ALL_SCENES } from './scenes/allScenes';

const LANGUAGES = ['en', 'ja'] as const;
const STEP_TIMEOUT_MS = 15_000;

const argumentsSchema = z.object({
  filter: z.string().default(''),
  scenario: z.enum(['sample', 'extreme']).default('sample'),
  'font-scale': z.coerce.number().positive().default(1),
});

interface CaptureTask {
  name: string;
  expectedError?: string;
  capture: (page: Page, options: CaptureOptions) => Promise<void>;
}

const TASKS: CaptureTask[] = [
  ...ALL_SCENES.map((scene) => ({
    ...scene,
    capture: (page: Page, options: CaptureOptions) => captureScene(page, scene, options),
  })),
  { name: 'widget', capture: captureWidgets },
];

function parseArguments(): z.infer<typeof argumentsSchema> {
  const stringOption = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { filter: stringOption, scenario: stringOption, 'font-scale': stringOption },
  });
  const result = argumentsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`Invalid option: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Runs the task on a new device. Returns its failed step and its unexpected console errors. */
async function runTask(browser: Browser, task: CaptureTask, options: CaptureOptions) {
  const context = await browser.newContext({
    locale: options.language,
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  await interceptExternalRequests(context);
  const errors = collectConsoleErrors(context);
  try {
    await task.capture(await context.newPage(), options);
  } catch (error) {
    errors.push(String(error));
  }
  await context.close();
  return omitExpectedError(errors, task.expectedError);
}

async function takeScreenshots(): Promise<void> {
  const { filter, scenario, 'font-scale': fontScale } = parseArguments();
  const tasks = TASKS.filter(({ name }) => new RegExp(filter).test(name));
  if (tasks.length === 0) {
    throw new Error(`--filter ${filter} matches no scene`);
  }
  const outputDirectory = `build/screenshots/${scenario}-${fontScale}x`;
  const { browser, baseUrl, stop } = await startPreview();

  await Promise.all(
    LANGUAGES.map(async (language) => {
      for (const task of tasks) {
        const options = { baseUrl, language, scenario, fontScale, outputDirectory };
        const errors = await runTask(browser, task, options);
        console.log(errors.length === 0 ? 'ok    ' : 'FAILED', task.name, language, ...errors);
        if (errors.length > 0) {
          process.exitCode = 1;
        }
      }
    }),
  ).finally(stop);
  console.log(`The screenshots are in ${outputDirectory}`);
}

void takeScreenshots();
