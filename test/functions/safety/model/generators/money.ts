import type { moneyCommands } from '@/shared/money/commands';
import { type Payment, PAYMENT_METHODS, type Payout, type Wallet } from '@/shared/money/documents';
import { getAmountDue } from '@/shared/money/paymentProgress';
import {
  defineTarget,
  type GeneratorTable,
  pickModeratorId,
  REASON,
  targetMember,
} from '@/test/functions/safety/model/generators/generator';
import type { World } from '@/test/functions/safety/model/world';
import { SAMPLE_PAYOUT_METHODS } from '@/test/scenarios/money';

function listReleasableCurrencies({ balances }: Wallet) {
  return Object.keys(balances)
    .filter((currency) => balances[currency]?.releasable)
    .sort();
}

function pickCurrency({ random }: World, wallet: Wallet) {
  return random.pickItem(listReleasableCurrencies(wallet)) ?? 'EUR';
}

/** Exact, short or in excess. */
function pickTransferAmount({ random }: World, payment: Payment) {
  const amountDue = getAmountDue(payment);
  return random.pickBoolean(0.3) ? amountDue : random.pickInteger(1, 2 * amountDue);
}

/** A moderator looks a PayPal payout up before reporting it as failed. */
function isKnownToPayPal({ server }: World, payout: Payout) {
  return server.paypal.getRecords().payouts.some(({ senderBatchId }) => senderBatchId === payout.id);
}

const targetPayableDeal = defineTarget(
  'deals',
  ({ state, paymentStatus }, { random }) =>
    state === 'agreed' && (paymentStatus !== 'pending' || random.pickBoolean(0.1)),
);
const targetPendingOrder = defineTarget(
  'payments',
  ({ method, status }) => method === 'paypal' && status === 'pending',
);
const targetAwaitedTransfer = defineTarget(
  'payments',
  ({ stage, receivedAmount }, { random }) =>
    stage === 'awaiting_transfer' && (receivedAmount === 0 || random.pickBoolean(0.2)),
);
const targetReportedTransfer = defineTarget('payments', ({ stage }) => stage === 'awaiting_moderator');
/** Money also arrives unreported, twice, after its deal has ended, and from a deleted account. */
const targetArrivingTransfer = defineTarget('payments', ({ method, stage, buyerId }, { random, store }) => {
  if (method === 'paypal') return false;
  return stage === 'awaiting_moderator' || random.pickBoolean(store.find('users', buyerId) ? 0.04 : 0.3);
});
const targetFundedWallet = defineTarget('wallets', (wallet) => listReleasableCurrencies(wallet).length > 0);
const targetWalletWithoutMethod = defineTarget(
  'wallets',
  ({ id }, { store }) => !store.find('payoutMethods', id),
);
const targetSuspendedWallet = defineTarget(
  'wallets',
  (wallet, { store }) =>
    Boolean(store.find('suspensions', wallet.id)) && listReleasableCurrencies(wallet).length > 0,
);
const targetQueuedPayout = defineTarget(
  'payouts',
  ({ isManual, status }) => isManual && status === 'pending',
);
const targetClaimedPayout = defineTarget(
  'payouts',
  ({ claimedBy, status }) => claimedBy !== null && status !== 'failed',
);
const targetQueuedRefund = defineTarget('refunds', ({ status }) => status === 'awaiting_moderator');
const targetModerator = defineTarget('users', ({ role }) => role === 'moderator');

export const moneyGenerators: GeneratorTable<typeof moneyCommands> = {
  startPayment: targetPayableDeal(30, ({ id, buyerId }, { random }) => [
    buyerId,
    { dealId: id, method: random.pickItem(['paypal', 'paypal', ...PAYMENT_METHODS]) },
  ]),
  refreshPayment: targetPendingOrder(8, ({ id, buyerId }) => [buyerId, { paymentId: id }]),
  reportTransfer: targetAwaitedTransfer(14, ({ id, buyerId }, { random }) => [
    buyerId,
    { paymentId: id, transferRef: random.createHex() },
  ]),
  confirmTransfer: targetArrivingTransfer(16, (payment, world) => [
    pickModeratorId(world),
    {
      paymentId: payment.id,
      amount: pickTransferAmount(world, payment),
      transferRef: world.store.find('transfers', payment.id)?.reportedRef ?? world.random.createHex(),
    },
  ]),
  rejectTransfer: targetReportedTransfer(5, ({ id }, world) => [
    pickModeratorId(world),
    { paymentId: id, reason: REASON },
  ]),
  setPayoutMethod: targetWalletWithoutMethod(8, ({ id }, { random }) => [
    id,
    SAMPLE_PAYOUT_METHODS[random.pickItem(['paypal', ...PAYMENT_METHODS])],
  ]),
  withdrawBalance: targetFundedWallet(12, (wallet, world) => [
    wallet.id,
    {
      currency: pickCurrency(world, wallet),
      amount: world.random.pickBoolean() ? null : world.random.pickInteger(1, 5000),
    },
  ]),
  payOutBalance: targetSuspendedWallet(40, (wallet, world) => [
    pickModeratorId(world),
    { memberId: wallet.id, currency: pickCurrency(world, wallet), reason: REASON },
  ]),
  claimPayout: targetQueuedPayout(6, ({ id }, world) => [pickModeratorId(world), { payoutId: id }]),
  // The next command and `markRefundReturned` omit PayPal, because the stand-in has no record of money sent by hand.
  markPayoutSent: targetClaimedPayout(5, ({ id, method, claimedBy }, world) =>
    method === 'paypal'
      ? undefined
      : [claimedBy ?? pickModeratorId(world), { payoutId: id, transferRef: world.random.createHex() }],
  ),
  markPayoutFailed: targetClaimedPayout(2, (payout, world) =>
    isKnownToPayPal(world, payout)
      ? undefined
      : [pickModeratorId(world), { payoutId: payout.id, reason: REASON }],
  ),
  markRefundReturned: targetQueuedRefund(30, ({ id, method }, world) =>
    method === 'paypal'
      ? undefined
      : [pickModeratorId(world), { refundId: id, transferRef: world.random.createHex() }],
  ),
  publishOperatorSettings: targetMember(1, ({ id }) => [id, {}]),
  refreshBooks: targetModerator(1, ({ id }) => [id, {}]),
  recordOperatorTransfer: targetModerator(1, ({ id }) => [
    id,
    {
      currency: 'EUR',
      fromAccountId: 'external',
      toAccountId: 'bank-eur',
      amount: 5000,
      fee: 25,
      reason: REASON,
    },
  ]),
  createLedgerExport: targetModerator(1, ({ id }) => [id, { firstDay: '2030-01-01', lastDay: '2030-12-31' }]),
};
