import type { Page } from '@playwright/test';

import { test as dealTest } from '@/test/browser/deals/fixtures';
import { expect } from '@/test/browser/support/fixtures';
import { fillField, pressButton } from '@/test/browser/support/locators';
import { createMember, type Member } from '@/test/support/account';

export const test = dealTest.extend<{ moderator: Member }>({
  moderator: async ({}, provide) => provide(await createMember({ displayName: 'Mara', isModerator: true })),
});

/** A queue is oldest first and virtualised, so cases that other tests left open can push a new one out of the page. */
export async function openQueuedCase(page: Page, title: string) {
  const card = page.getByRole('button', { name: title });
  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 10_000);
    await expect(card).toBeVisible({ timeout: 1000 });
  }).toPass();
  await card.click();
}

export async function submitDecision(page: Page, label: string, reason: string) {
  await pressButton(page, label);
  await fillField(page, 'Reason', reason);
  await pressButton(page.getByRole('dialog'), label);
  await expect(page.getByRole('dialog')).toBeHidden();
}
