import {
  createAgreedDeal,
  expectText,
  payWithPayPal,
  payWithTransfer,
  readDealMoney,
} from '@/test/browser/money/steps';
import { expect, test } from '@/test/browser/support/fixtures';
import { pressButton } from '@/test/browser/support/locators';
import { createMember } from '@/test/support/account';

test('Acceptance check 4: a successful PayPal payment is held and funds the deal', async ({ openPage }) => {
  const { buyer, dealId } = await createAgreedDeal();
  const page = await openPage(buyer, { route: `/deals/${dealId}` });

  await pressButton(page, 'Pay into escrow');
  await expectText(page, 'PayPal fee');
  await expectText(page, 'A refund returns the deal total, but not the fee.');
  await payWithPayPal(page, 'Approve');

  await expectText(page, '€120.00 is held in escrow');
  await pressButton(page, 'Back to the deal');
  await expectText(page, /^Funded$/);
  expect(await readDealMoney(dealId)).toMatchObject({ state: 'funded', status: 'held' });
});

test('Acceptance check 5: a refused payment keeps the deal agreed and shows the error', async ({
  openPage,
}) => {
  const { buyer, dealId } = await createAgreedDeal();
  const page = await openPage(buyer, { route: `/deals/${dealId}/checkout` });

  await payWithPayPal(page, 'Decline');

  await expect(page.getByRole('alert')).toContainText('The instrument presented');
  await expect(page.getByRole('button', { name: 'Pay €126.82 with PayPal' })).toBeEnabled();
  expect(await readDealMoney(dealId)).toMatchObject({ state: 'agreed', status: 'failed' });
});

test('Acceptance check 9: cancelling before the purchase refunds a PayPal payment', async ({ openPage }) => {
  const { buyer, dealId } = await createAgreedDeal();
  const page = await openPage(buyer, { route: `/deals/${dealId}/checkout` });
  await payWithPayPal(page, 'Approve');
  await pressButton(page, 'Back to the deal');
  await expectText(page, /^Funded$/);

  await pressButton(page, 'Cancel deal');
  await expectText(page, 'The payment fee of €6.82 is not refunded.');
  await pressButton(page, 'Cancel and refund');

  await expectText(page, 'Returned the way it was paid');
  expect(await readDealMoney(dealId)).toMatchObject({ state: 'cancelled', status: 'refunded' });
});

for (const method of ['bank', 'crypto'] as const) {
  test(`a ${method} payment is refunded to the wallet`, async ({ openPage }) => {
    const [{ buyer, dealId }, moderator] = await Promise.all([
      createAgreedDeal(),
      createMember({ isModerator: true }),
    ]);
    const page = await openPage(buyer, { route: `/deals/${dealId}/checkout` });
    const { transferRef } = await payWithTransfer(page, method);
    const { id: paymentId } = await readDealMoney(dealId);
    await moderator.runCommand('confirmTransfer', { paymentId, transferRef, amount: 12_000 });
    await expectText(page, '€120.00 is held in escrow');

    await pressButton(page, 'Back to the deal');
    await pressButton(page, 'Cancel deal');
    await pressButton(page, 'Cancel and refund');

    await pressButton(page, /Added to your wallet/);
    await expect(page.getByRole('button', { name: 'Withdraw EUR' })).toBeEnabled();
    expect(await readDealMoney(dealId)).toMatchObject({ state: 'cancelled', status: 'refunded' });
  });
}
