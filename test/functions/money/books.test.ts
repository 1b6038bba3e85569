import { text } from 'node:stream/consumers';

import { parse } from 'csv-parse/sync';
import { describe, expect, vi } from 'vitest';

import { generateLedgerCsv } from '@/functions/src/services/money/books/ledgerExport';
import { describePayment, postEntry } from '@/functions/src/services/money/ledger/postEntry';
import { findMoneyDeletionBlocker } from '@/functions/src/services/money/memberAccount';
import { getUtcDay } from '@/shared/calendar/day';
import { DAY_MS } from '@/shared/limits';
import { summarizeBooks } from '@/shared/money/books';
import { OPERATOR_SETTINGS_ID } from '@/shared/money/documents';
import { creditAccount, debitAccount } from '@/shared/money/ledger';
import {
  getOnlyItem,
  readDealMoney,
  requireDocument,
  setUpDeal,
  TOTAL,
} from '@/test/functions/money/support';
import { expectRefusal, test as emulatorTest } from '@/test/functions/support/fixtures';
import { assertSettledBooks, deliverWebhooks } from '@/test/functions/support/moneyInvariants';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { playDeal } from '@/test/scenarios/deals';
import { reportTransfer, withdrawBalance } from '@/test/scenarios/money';

const test = emulatorTest.extend({ database: 'memory' });

const TRANSFER = {
  currency: 'EUR',
  fromAccountId: 'paypal',
  toAccountId: 'bank-eur',
  amount: 5000,
  reason: 'To cover bank payouts',
};

async function readBooks(server: TestBackend) {
  await server.runSweep();
  return summarizeBooks(await requireDocument(server, 'books', 'EUR'));
}

describe('the ledger refuses', () => {
  test.for([
    ['an unbalanced entry', 'operator_transfer', [debitAccount('fees', null, 1)], /sum to zero/],
    ['a movement that is already posted', 'escrow_funded', [], /already exists/],
    [
      'an overdraft',
      'escrow_released',
      [debitAccount('escrow', null, TOTAL + 1), creditAccount('fees', null, TOTAL + 1)],
      /negative/,
    ],
  ] as const)('%s', async ([, kind, lines, expectedError], { server }) => {
    const { dealId } = await setUpDeal(server, 'funded');
    const subject = describePayment(await readDealMoney(server, dealId));
    await expect(server.runUnit((unit) => postEntry(unit, kind, subject, [...lines]))).rejects.toThrow(
      expectedError,
    );
  });
});

describe('the totals', () => {
  test('show what is in escrow, owed and paid out, and what PayPal should hold', async ({ server }) => {
    const { buyer, traveler } = await setUpDeal(server, 'delivered');
    await withdrawBalance(traveler, 'paypal');
    await playDeal(buyer, traveler, 'delivered');
    await playDeal(buyer, traveler, 'funded');
    expect(await readBooks(server)).toMatchObject({
      inEscrow: TOTAL,
      owedToMembers: TOTAL,
      paidOut: 11_764,
      cashAccounts: [{ holderId: 'paypal', amount: server.paypal.getRecords().balances.EUR }],
    });
  });

  test('do not count a returned payout as paid out', async ({ server }) => {
    const { traveler } = await setUpDeal(server, 'delivered');
    await withdrawBalance(traveler, 'paypal');
    server.paypal.setPayoutStatus(getOnlyItem(server.paypal.getRecords().payouts).id, 'RETURNED');
    await deliverWebhooks(server);
    expect(await readBooks(server)).toMatchObject({ paidOut: 0, owedToMembers: TOTAL });
  });

  test('follow a transfer between accounts, with its fee as a cost', async ({ server }) => {
    const { moderator } = await setUpDeal(server, 'funded');
    await moderator.runCommand('recordOperatorTransfer', { ...TRANSFER, fee: 100 });
    expect(await readBooks(server)).toMatchObject({
      inEscrow: TOTAL,
      netFees: -100,
      cashAccounts: [
        { holderId: 'bank-eur', amount: 5000 },
        { holderId: 'paypal', amount: TOTAL - 5100 },
      ],
    });
  });

  test('take no transfer to an account in another currency', async ({ server }) => {
    const moderator = await server.createMember({ isModerator: true });
    await expectRefusal(
      moderator.runCommand('recordOperatorTransfer', { ...TRANSFER, toAccountId: 'bank-usd' }),
      'accountUnavailable',
    );
  });

  test('include an entry that commits after a later one was counted', async ({ server }) => {
    const { buyer, traveler } = await setUpDeal(server, 'funded');
    await server.runSweep();
    server.advanceTime(-60_000);
    await playDeal(buyer, traveler, 'funded');
    expect(await readBooks(server)).toMatchObject({ inEscrow: 2 * TOTAL });
  });

  emulatorTest('count each entry once when two updates race', async ({ server }) => {
    const { moderator } = await setUpDeal(server, 'funded');
    await Promise.all([moderator.runCommand('refreshBooks', {}), moderator.runCommand('refreshBooks', {})]);
    expect(await readBooks(server)).toMatchObject({ inEscrow: TOTAL });
  });
});

describe('reconciliation', () => {
  test('lists a refund that only PayPal knows, until it is booked', async ({ server }) => {
    await setUpDeal(server, 'funded');
    const captureId = getOnlyItem(server.paypal.getRecords().captures).id;
    await server.backend.paypal.refundCapture({
      captureId,
      requestId: 'dashboard',
      amount: 500,
      currency: 'EUR',
    });
    await server.runSweep();
    expect(await server.readCollection('reconciliations')).toMatchObject([
      {
        reference: captureId,
        differences: [{ subject: 'paypal', ledgerAmount: TOTAL, recordedAmount: TOTAL - 500 }],
      },
    ]);
    await deliverWebhooks(server);
    await assertSettledBooks(server);
  });

  test('lists a Payment whose status the ledger does not support', async ({ server }) => {
    const { dealId } = await setUpDeal(server, 'funded');
    const { id } = await readDealMoney(server, dealId);
    await server.runUnit((unit) => unit.patch('payments', id, { status: 'released' }));
    await server.runSweep();
    expect(await requireDocument(server, 'reconciliations', id)).toMatchObject({
      differences: [{ subject: 'escrow', ledgerAmount: TOTAL, recordedAmount: 0 }],
    });
  });

  test('asks PayPal nothing when nothing has changed', async ({ server }) => {
    await setUpDeal(server, 'funded');
    await server.runSweep();
    const getOrder = vi.spyOn(server.backend.paypal, 'getOrder');
    server.advanceTime(DAY_MS);
    await server.runSweep();
    expect(getOrder).not.toHaveBeenCalled();
  });
});

test('the CSV lists the lines of its period as decimals, with formulas made inert', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'funded', { request: { title: '=SUM(A1), "tea"' } });
  const day = getUtcDay(server.getTime());
  server.advanceTime(DAY_MS);
  await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });

  const csv = await text(generateLedgerCsv(server.backend.firestore, { firstDay: day, lastDay: day }));
  const rows: unknown[] = parse(csv, { columns: true, bom: true });
  expect(rows).toHaveLength(6);
  expect(rows).toContainEqual(
    expect.objectContaining({
      account: 'escrow',
      debit: '',
      credit: '120.00',
      description: `'=SUM(A1), "tea"`,
    }),
  );
});

test('the sweep publishes changed settings to the app', async ({ server }) => {
  await server.runSweep();
  server.backend.settings.operator = { ...server.backend.settings.operator, accounts: [] };
  await server.runSweep();
  expect(await requireDocument(server, 'operatorSettings', OPERATOR_SETTINGS_ID)).toMatchObject({
    settings: { accounts: [] },
  });
});

describe('account deletion', () => {
  test('is blocked by a pending payment', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    await reportTransfer(buyer, dealId);
    expect(await server.runUnit((unit) => findMoneyDeletionBlocker(unit, buyer.id))).toMatchObject({
      link: `/deals/${dealId}`,
    });
  });

  test('is blocked by a balance until it is paid out', async ({ server }) => {
    const { traveler } = await setUpDeal(server, 'delivered');
    expect(await server.runUnit((unit) => findMoneyDeletionBlocker(unit, traveler.id))).toMatchObject({
      link: '/wallet',
    });
    await withdrawBalance(traveler, 'paypal');
    expect(await server.runUnit((unit) => findMoneyDeletionBlocker(unit, traveler.id))).toBeNull();
  });
});
