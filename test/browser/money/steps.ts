import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { readDocument } from '@/functions/src/store/read';
import { METHOD_LABELS } from '@/shared/money/methods';
import { expect } from '@/test/browser/support/fixtures';
import { pressButton } from '@/test/browser/support/locators';
import { playDeal } from '@/test/scenarios/deals';
import { createTransferRef } from '@/test/scenarios/money';
import { createMember } from '@/test/support/account';
import { adminFirestore } from '@/test/support/admin';

/** Creates an agreed deal of €120.00. The traveler's name is unique, so that a shared queue can be searched for it. */
export async function createAgreedDeal() {
  const travelerName = `Kenji ${randomUUID().slice(0, 8)}`;
  const [buyer, traveler] = await Promise.all([
    createMember({ displayName: 'Ana' }),
    createMember({ displayName: travelerName }),
  ]);
  return { buyer, traveler, travelerName, dealId: await playDeal(buyer, traveler, 'agreed') };
}

export async function readDealMoney(dealId: string) {
  const deal = await readDocument(adminFirestore, 'deals', dealId);
  const payment = deal?.paymentId && (await readDocument(adminFirestore, 'payments', deal.paymentId));
  assert(payment, `Deal ${dealId} has no Payment`);
  return { state: deal.state, ...payment };
}

/** Matches any part of a visible text, since amounts and notes stand inside longer sentences. */
export function expectText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Starts on Checkout, and decides on the stand-in's approval page. */
export async function payWithPayPal(page: Page, decision: 'Approve' | 'Decline') {
  await pressButton(page, 'Pay €126.82 with PayPal');
  await pressButton(page, decision);
}

/** Starts on Checkout. Resolves to the reference that the screen showed and the id that the buyer reported. */
export async function payWithTransfer(page: Page, method: 'bank' | 'crypto') {
  await page.getByRole('radio', { name: METHOD_LABELS[method] }).click();
  await pressButton(page, 'Continue with €120.00');
  await expect(page.getByRole('img', { name: 'QR code with the payment details' })).toBeVisible();
  const reference = await page.getByText(/^VAL-/).innerText();

  const transferRef = createTransferRef();
  await pressButton(page, 'I have sent it');
  await page.getByRole('textbox', { name: /^Transaction/ }).fill(transferRef);
  await pressButton(page, 'Send for checking');
  await expectText(page, 'A moderator is checking');
  return { reference, transferRef };
}
