import type { Locator, Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';

import type { PreviewDevice } from '../../dev/browser/PreviewDevice';
import type { Step } from './scene';

const CONTROL_SELECTOR = '[role][aria-label][tabindex]:not([aria-hidden="true"] *):visible';

/** A message key, or a pattern for text that is not a message, such as a service's name. */
type Label = ParseKeys | RegExp;

/** Matches the message as one comma-separated part of a label, with any values filled in. */
function toPattern(label: Label, t: TFunction): RegExp {
  if (label instanceof RegExp) {
    return label;
  }
  const source = t(label, { count: 2 })
    .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
    .replace(/{{\w+}}|\b2\b/g, '.+');
  return new RegExp(`(^|, )${source}($|, |、)`);
}

function findControl(page: Page, pattern: RegExp): Locator {
  return page.locator(CONTROL_SELECTOR).and(page.getByLabel(pattern)).first();
}

export function pressControl(label: Label): Step {
  return (page, t) => findControl(page, toPattern(label, t)).click();
}

export function fillField(label: Label, text: string): Step {
  return (page, t) =>
    page
      .locator('input, textarea')
      .and(page.getByLabel(toPattern(label, t)))
      .fill(text);
}

export async function dragLeft(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const { left, top, height } = await row.evaluate((element) => element.getBoundingClientRect());
  await mouse.down();
  await mouse.move(left, top + height / 2, { steps: 12 });
  await mouse.up();
}

export function swipeLeft(label: Label): Step {
  return (page, t) => dragLeft(findControl(page, toPattern(label, t)));
}

export function waitForText(label: Label): Step {
  return (page, t) =>
    page.getByText(toPattern(label, t)).filter({ visible: true }).first().waitFor();
}

/** `control` runs in the browser, so it cannot use variables from outside itself. */
export function controlDevice(control: (fakes: PreviewDevice) => void): Step {
  return async (page) => (await page.evaluateHandle(() => window.fakes)).evaluate(control);
}

export const relaunchApp: Step = (page) => page.reload();
