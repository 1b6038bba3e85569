import { text } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import type { PaymentMethod } from '@/shared/money/documents';
import { METHOD_LABELS } from '@/shared/money/methods';
import { createAgreedDeal, expectText, payWithPayPal, payWithTransfer } from '@/test/browser/money/steps';
import { expect, test } from '@/test/browser/support/fixtures';
import { pressButton } from '@/test/browser/support/locators';
import { confirmHandover, uploadProof } from '@/test/scenarios/deals';
import { createTransferRef, payByPayPal, SAMPLE_PAYOUT_METHODS } from '@/test/scenarios/money';
import type { CommandClient } from '@/test/support/commandClient';

const EXPECTED_PAYOUTS = { paypal: '€117.64', bank: '€120.00', crypto: '€119.00' };
const EXPECTED_REFERENCE_PREVIEWS = {
  paypal: SAMPLE_PAYOUT_METHODS.paypal.reference,
  bank: 'PT50 0002 0123 1234 5678 9015 4',
  crypto: SAMPLE_PAYOUT_METHODS.crypto.reference,
};

async function deliverDeal(buyer: CommandClient, traveler: CommandClient, dealId: string) {
  await uploadProof(traveler, dealId);
  await traveler.runCommand('markInTransit', { dealId });
  await confirmHandover(buyer, traveler, dealId);
}

/** Starts on Wallet, adds a payout method, withdraws everything and ends on the payout history. */
async function withdrawEverything(page: Page, method: PaymentMethod) {
  await pressButton(page, /Add a payout method/);
  await page.getByRole('radio', { name: METHOD_LABELS[method] }).click();
  if (method === 'crypto') await page.getByRole('radio', { name: 'EURC on Base' }).click();
  await page.getByRole('textbox').first().fill(SAMPLE_PAYOUT_METHODS[method].reference.toLowerCase());
  await expectText(page, EXPECTED_REFERENCE_PREVIEWS[method]);
  await pressButton(page, 'Save payout method');

  await pressButton(page, 'Withdraw EUR');
  await expect(page.getByRole('dialog')).toContainText(`You receive${EXPECTED_PAYOUTS[method]}`);
  await pressButton(page, 'Confirm withdrawal');
  await page.getByRole('tab', { name: 'Payouts' }).click();
}

test('money goes from a PayPal payment to a PayPal payout', async ({ openPage }) => {
  const { buyer, traveler, dealId } = await createAgreedDeal();
  const buyerPage = await openPage(buyer, { route: `/deals/${dealId}/checkout` });
  await payWithPayPal(buyerPage, 'Approve');
  await expectText(buyerPage, '€120.00 is held in escrow');
  await deliverDeal(buyer, traveler, dealId);

  const travelerPage = await openPage(traveler, { route: '/wallet' });
  await withdrawEverything(travelerPage, 'paypal');

  await expectText(travelerPage, /^Sent$/);
});

for (const method of ['bank', 'crypto'] as const) {
  test(`money goes from a ${method} payment to a ${method} payout`, async ({ openPage, openMember }) => {
    const { buyer, traveler, travelerName, dealId } = await createAgreedDeal();
    const buyerPage = await openPage(buyer, { route: `/deals/${dealId}/checkout` });
    const { reference, transferRef } = await payWithTransfer(buyerPage, method);

    const { page: adminPage } = await openMember({ isModerator: true, route: '/admin?segment=moneyIn' });
    await adminPage.getByRole('searchbox').fill(reference);
    await pressButton(adminPage, 'Money arrived');
    await adminPage.getByRole('textbox', { name: 'Amount that arrived' }).fill('120,00');
    await adminPage.getByRole('textbox', { name: /^Transaction/ }).fill(transferRef);
    await pressButton(adminPage, 'Book transfer');
    await expectText(buyerPage, '€120.00 is held in escrow');
    await deliverDeal(buyer, traveler, dealId);

    const travelerPage = await openPage(traveler, { route: '/wallet' });
    await withdrawEverything(travelerPage, method);
    await expectText(travelerPage, 'On its way');

    await adminPage.getByRole('tab', { name: /^Money out/ }).click();
    const payoutCard = adminPage.getByRole('group', { name: `Payout to ${travelerName}` });
    await payoutCard.getByRole('button', { name: 'Claim' }).click();
    await expect(payoutCard).toContainText(SAMPLE_PAYOUT_METHODS[method].reference);
    await payoutCard.getByRole('button', { name: 'Mark sent' }).click();
    await adminPage.getByRole('textbox', { name: /^Transaction/ }).fill(createTransferRef());
    await adminPage.getByRole('dialog').getByRole('button', { name: 'Mark sent' }).click();

    await expectText(travelerPage, /^Sent$/);
  });
}

test('a moderator reads the books and downloads the ledger', async ({ openMember }) => {
  const { buyer, dealId } = await createAgreedDeal();
  await payByPayPal(buyer, dealId);
  const { page } = await openMember({ isModerator: true, route: '/admin?segment=books' });
  await expectText(page, 'The accounts should hold');

  await pressButton(page, 'Export for the accountant');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Download CSV')]);

  expect(await text(await download.createReadStream())).toContain(`escrow,${dealId},EUR,,120.00`);
});
