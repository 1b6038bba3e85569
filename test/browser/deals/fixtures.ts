import type { Locator, Page } from '@playwright/test';

import { readDocument } from '@/functions/src/store/read';
import { test as browserTest } from '@/test/browser/support/fixtures';
import { createMember, type Member } from '@/test/support/account';
import { adminFirestore } from '@/test/support/admin';

export const test = browserTest.extend<{ buyer: Member; traveler: Member }>({
  buyer: async ({}, provide) => provide(await createMember({ displayName: 'Ana' })),
  traveler: async ({}, provide) => provide(await createMember({ displayName: 'Kenji' })),
});

export function readDeal(dealId: string) {
  return readDocument(adminFirestore, 'deals', dealId);
}

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name }).fill(text);
}

/** Matches the whole text of a visible element. Screens lower in the stack stay in the page, hidden. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function captureQr(buyerPage: Page) {
  return buyerPage.getByRole('img', { name: 'Handover QR code' }).screenshot();
}
