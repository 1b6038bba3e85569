import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from '@/test/browser/support/fixtures';
import {
  areImagesLoaded,
  listClippedContent,
  navigateInPage,
  scaleText,
  setFontScale,
  waitForDomIdle,
} from '@/test/screens/pageScripts';
import { OUTPUT_DIRECTORY, type ScreenCase } from '@/test/screens/screenCase';

const DOM_IDLE_MS = 200;
const PHONE_VIEWPORT = { width: 390, height: 844 };
/** Twice a phone's height, to show the content that a member would scroll to. */
const TALL_VIEWPORT = { width: 390, height: 1688 };

const VARIANTS = [
  { name: '390', viewport: PHONE_VIEWPORT, fontScale: 1 },
  { name: '320', viewport: { width: 320, height: 568 }, fontScale: 1 },
  { name: 'tall', viewport: TALL_VIEWPORT, fontScale: 1 },
  { name: 'large-text', viewport: TALL_VIEWPORT, fontScale: 2 },
];

async function waitUntilRendered(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.evaluate(waitForDomIdle, DOM_IDLE_MS);
  await page.waitForFunction(areImagesLoaded);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode saves opening a second page for each analysis. It differs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function captureVariants(page: Page, screenName: string): Promise<void> {
  for (const { name, viewport, fontScale } of VARIANTS) {
    await page.setViewportSize(viewport);
    await waitUntilRendered(page);
    await page.evaluate(setFontScale, fontScale);
    const textScaling = await page.evaluateHandle(scaleText, fontScale);
    await page.evaluate(waitForDomIdle, DOM_IDLE_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${screenName}.png`) });
    expect
      .soft(await page.evaluate(listClippedContent), `clipped content in ${name}/${screenName}`)
      .toEqual([]);
    await textScaling.evaluate((animations) => animations.forEach((animation) => animation.cancel()));
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}

/** Opens, checks and captures each case. A failed check fails the test after the remaining cases have run. */
export async function captureScreens(page: Page, groupName: string, cases: ScreenCase[]): Promise<void> {
  let needsReload = true;
  for (const [name, url, ...actions] of cases) {
    const screenName = `${groupName}-${name}`;
    await test.step(screenName, async () => {
      await (needsReload ? page.goto(url) : page.evaluate(navigateInPage, url));
      await expect(page.getByRole('heading').first()).toBeVisible();
      await waitUntilRendered(page);
      for (const action of actions) await action(page);
      await captureVariants(page, screenName);
      expect.soft(await listSeriousViolations(page), `axe violations in ${screenName}`).toEqual([]);
    });
    // A reload discards the open sheet or the typed text that the actions left.
    needsReload = actions.length > 0;
  }
}
