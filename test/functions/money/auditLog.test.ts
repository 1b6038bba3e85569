import { expect } from 'vitest';

import type { AuditAction } from '@/shared/moderation/auditActions';
import { getOnlyItem, setUpDeal, TOTAL } from '@/test/functions/money/support';
import { test as emulatorTest } from '@/test/functions/support/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { reportTransfer, withdrawBalance } from '@/test/scenarios/money';

const test = emulatorTest.extend({ database: 'memory' });

async function readAuditEntry(server: TestBackend, action: AuditAction) {
  return getOnlyItem(
    (await server.readCollection('auditEntries')).filter((entry) => entry.action === action),
  );
}

test('a confirmed transfer is logged with the end of its transaction id', async ({ server }) => {
  const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
  const { paymentId } = await reportTransfer(buyer, dealId);
  await moderator.runCommand('confirmTransfer', { paymentId, amount: TOTAL, transferRef: 'TX-88-1001' });
  expect(await readAuditEntry(server, 'confirmTransfer')).toMatchObject({
    reason: 'Matched the transaction ending in 1001 on the statement',
  });
});

test('a payout marked sent is logged with its reference', async ({ server }) => {
  const { traveler, moderator } = await setUpDeal(server, 'delivered');
  const payoutId = await withdrawBalance(traveler, 'bank');
  await moderator.runCommand('claimPayout', { payoutId });
  await moderator.runCommand('markPayoutSent', { payoutId, transferRef: 'OUT-1' });
  expect(await readAuditEntry(server, 'markPayoutSent')).toMatchObject({
    reason: 'Sent with the reference OUT-1',
  });
});

test('a refund marked returned is logged with its reference', async ({ server }) => {
  const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
  const transfer = await reportTransfer(buyer, dealId);
  await server.runUnit((unit) => unit.delete('users', buyer.id));
  await moderator.runCommand('confirmTransfer', { ...transfer, amount: TOTAL });
  const refundId = getOnlyItem(await server.readCollection('refunds')).id;
  await moderator.runCommand('markRefundReturned', { refundId, transferRef: 'OUT-2' });
  expect(await readAuditEntry(server, 'markRefundReturned')).toMatchObject({
    reason: 'Sent with the reference OUT-2',
  });
});
