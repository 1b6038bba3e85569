import type { Page } from '@playwright/test';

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

export function captureQr(buyerPage: Page) {
  return buyerPage.getByRole('img', { name: 'Handover QR code' }).screenshot();
}
