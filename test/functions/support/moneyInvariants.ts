import assert from 'node:assert/strict';

import { isPayoutDebited, isWonOnAppeal } from '@/dev/standIns/paypal/amounts';
import { handleWebhook } from '@/functions/src/services/money/webhooks';
import type { Deal } from '@/shared/deals/documents';
import { ESCROW_STATES } from '@/shared/deals/states';
import { EMPTY_BALANCE, type Payment } from '@/shared/money/documents';
import { type AccountType, type LedgerEntry, sumAmounts, sumCredits } from '@/shared/money/ledger';
import { PAYPAL_ACCOUNT_ID } from '@/shared/money/operatorSettings';
import type { TestBackend } from '@/test/functions/support/testBackend';

type CollectionReader = Pick<TestBackend, 'readCollection'>;

function getCredit(entries: LedgerEntry[], type: AccountType, holderId: string) {
  const lines = entries.flatMap((entry) => entry.lines).filter((line) => line.holderId === holderId);
  return sumCredits(lines, type);
}

function assertDealMoney(deal: Deal, payments: Payment[], entries: LedgerEntry[]) {
  const label = `Deal ${deal.id} (${deal.state})`;
  const expectedEscrow = ESCROW_STATES.includes(deal.state) ? deal.total : 0;
  assert.equal(getCredit(entries, 'escrow', deal.id), expectedEscrow, `${label}: escrow`);
  assert.equal(
    sumAmounts(payments.filter(({ status }) => status === 'held')),
    expectedEscrow,
    `${label}: held payments`,
  );

  const eventTypes = payments.flatMap(({ events }) => events.map(({ type }) => type));
  assert(eventTypes.filter((type) => type === 'held').length <= 1, `${label} was funded twice`);
  assert(
    eventTypes.filter((type) => type === 'released' || type === 'refunded').length <= 1,
    `${label} was settled twice`,
  );

  const isReleased = deal.timeline.some(
    ({ action }) => action === 'confirmHandover' || action === 'decideRelease',
  );
  assert.equal(
    getCredit(entries, 'releasable', deal.travelerId),
    isReleased ? deal.total : 0,
    `${label}: paid to the traveler`,
  );
}

async function assertWallets(server: CollectionReader, deals: Deal[], entries: LedgerEntry[]) {
  const [wallets, refunds, payouts] = await Promise.all([
    server.readCollection('wallets'),
    server.readCollection('refunds'),
    server.readCollection('payouts'),
  ]);
  const owedRefunds = refunds.filter(({ status }) => status === 'pending' || status === 'awaiting_moderator');
  const openPayouts = payouts.filter(({ status }) => status === 'pending' || status === 'unclaimed');
  const escrowDeals = deals.filter(({ state }) => ESCROW_STATES.includes(state));

  for (const [currency, currencyEntries] of Map.groupBy(entries, (entry) => entry.currency)) {
    for (const memberId of new Set(deals.flatMap(({ memberIds }) => memberIds))) {
      const label = `Member ${memberId}, ${currency}`;
      const isOwn = (record: { ownerId: string; currency: string }) =>
        record.ownerId === memberId && record.currency === currency;
      const ownDeals = escrowDeals.filter(
        (deal) => deal.currency === currency && deal.memberIds.includes(memberId),
      );
      const balance = wallets.find(({ id }) => id === memberId)?.balances[currency] ?? EMPTY_BALANCE;
      const expectedBalance = {
        held: ownDeals.reduce((sum, { total }) => sum + total, 0),
        releasable: getCredit(currencyEntries, 'releasable', memberId),
        owedBack: sumAmounts(owedRefunds.filter(isOwn)),
        withdrawing: openPayouts.filter(isOwn).reduce((sum, { amount, fee }) => sum + amount + fee, 0),
      };
      assert.deepEqual({ label, ...balance }, { label, ...expectedBalance });
      assert.equal(balance.owedBack, getCredit(currencyEntries, 'owedBack', memberId), `${label}: owed back`);
      assert.equal(
        balance.withdrawing,
        getCredit(currencyEntries, 'withdrawing', memberId),
        `${label}: withdrawing`,
      );
      assert(balance.releasable >= 0, `${label}: negative balance`);
    }
  }
}

/** Asserts what holds after every command, also while PayPal calls are unfinished. */
export async function assertMoneyInvariants(server: CollectionReader) {
  const [entries, deals, payments] = await Promise.all([
    server.readCollection('ledgerEntries'),
    server.readCollection('deals'),
    server.readCollection('payments'),
  ]);
  for (const { id, lines } of entries) assert.equal(sumAmounts(lines), 0, `Entry ${id} is unbalanced`);

  const paymentsByDeal = Map.groupBy(payments, ({ dealId }) => dealId);
  const entriesByDeal = Map.groupBy(entries, ({ dealId }) => dealId);
  for (const deal of deals)
    assertDealMoney(deal, paymentsByDeal.get(deal.id) ?? [], entriesByDeal.get(deal.id) ?? []);
  await assertWallets(server, deals, entries);
}

/** Asserts that each capture, refund and payout at the stand-in is in the ledger once. Settle first. */
export async function assertBooksMatchPayPal(server: TestBackend) {
  const entries = await server.readCollection('ledgerEntries');
  const { captures, refunds, payouts, disputes, balances } = server.paypal.getRecords();
  const getCash = (isIncluded: (entry: LedgerEntry) => boolean) =>
    0 - getCredit(entries.filter(isIncluded), 'cash', PAYPAL_ACCOUNT_ID);

  for (const capture of captures) {
    const refundedAmount = sumAmounts(
      refunds.filter(({ captureId, status }) => captureId === capture.id && status === 'COMPLETED'),
    );
    const recoveredAmount = sumAmounts(
      disputes.filter(isWonOnAppeal).filter(({ captureId }) => captureId === capture.id),
    );
    const expectedCash =
      capture.status === 'COMPLETED' ? capture.amount - capture.fee - refundedAmount + recoveredAmount : 0;
    assert.equal(
      getCash(({ paymentId }) => paymentId === capture.customId),
      expectedCash,
      `Capture ${capture.id}`,
    );
  }
  for (const payout of payouts) {
    const expectedCash = isPayoutDebited(payout) ? -payout.amount - payout.fee : 0;
    assert.equal(
      getCash(({ payoutId }) => payoutId === payout.senderBatchId),
      expectedCash,
      `Payout ${payout.id}`,
    );
  }
  for (const currency of new Set([...Object.keys(balances), ...entries.map((entry) => entry.currency)])) {
    assert.equal(
      getCash((entry) => entry.currency === currency),
      balances[currency] ?? 0,
      `PayPal balance in ${currency}`,
    );
  }
}

/** Delivers the stand-in's queued webhooks, and those that handling them causes. */
export async function deliverWebhooks(server: TestBackend) {
  for (
    let webhooks = server.paypal.takeWebhooks();
    webhooks.length > 0;
    webhooks = server.paypal.takeWebhooks()
  ) {
    for (const webhook of webhooks) await handleWebhook(server.backend, webhook);
  }
}

/** Runs the sweep, then asserts the invariants, that the books match PayPal and that Admin lists no difference. */
export async function assertSettledBooks(server: TestBackend) {
  assert.deepEqual(await server.runSweep(), { failureCount: 0 });
  await assertMoneyInvariants(server);
  await assertBooksMatchPayPal(server);
  assert.deepEqual(await server.readCollection('reconciliations'), []);
}
