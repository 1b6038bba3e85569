import type { Page } from '@playwright/test';

import { pressButton } from '@/test/browser/support/locators';

export const OUTPUT_DIRECTORY = 'screens';
export const LONG_NAME = 'Wolfeschlegelsteinhausen Bergerdorff-Montgomery';

type PageAction = (page: Page) => Promise<void>;

/** `actions` run in order after `url` has opened, for example to open a sheet. They must send no command. */
export type ScreenCase = [name: string, url: string, ...actions: PageAction[]];

export function createPressAction(buttonName: string | RegExp): PageAction {
  return (page) => pressButton(page, buttonName);
}

export function createSegmentAction(segmentName: string): PageAction {
  return (page) => page.getByRole('tab', { name: segmentName }).click();
}

export function createRadioAction(radioName: string): PageAction {
  return (page) => page.getByRole('radio', { name: radioName }).click();
}

export function createSearchAction(text: string): PageAction {
  return (page) => page.getByRole('searchbox').fill(text);
}
