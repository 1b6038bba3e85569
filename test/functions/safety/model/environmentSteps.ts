import assert from 'node:assert/strict';

import type { PayPalRecords } from '@/dev/standIns/paypal/controls';
import { LIFETIMES_MS } from '@/dev/standIns/paypal/lifetimes';
import type { PayoutStatus } from '@/dev/standIns/paypal/state';
import type { SignedWebhook } from '@/dev/standIns/paypal/webhooks';
import { handleBuyerReturn } from '@/functions/src/services/money/payments/buyerReturn';
import { handleWebhook } from '@/functions/src/services/money/webhooks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/shared/limits';
import { sumAmounts } from '@/shared/money/ledger';
import type { StepGenerator } from '@/test/functions/safety/model/step';
import { addMember, type World } from '@/test/functions/safety/model/world';

const MIN_MEMBER_COUNT = 7;
const FAULTY_OPERATIONS = [
  'createOrder',
  'getOrder',
  'captureOrder',
  'getCapture',
  'refundCapture',
  'getRefund',
  'createPayout',
  'getPayout',
  'getDispute',
  'verifyWebhook',
] as const;
/** `timeout` is omitted: it takes real time, and the client reports it like `server_error`. */
const FAULTS = ['rate_limit', 'server_error', 'lost_response', 'malformed_response'] as const;
const NEXT_PAYOUT_STATUSES: Partial<Record<PayoutStatus, PayoutStatus[]>> = {
  PENDING: ['SUCCESS', 'FAILED', 'UNCLAIMED', 'ONHOLD'],
  ONHOLD: ['SUCCESS', 'BLOCKED'],
  UNCLAIMED: ['SUCCESS', 'RETURNED'],
  SUCCESS: ['REFUNDED'],
};

function defineStep(name: string, weight: number, run: (world: World) => unknown): StepGenerator {
  return { name, weight, generateStep: (world) => ({ run: () => run(world) }) };
}

function defineTargetedStep<Target>(
  name: string,
  weight: number,
  listTargets: (world: World) => Target[],
  run: (target: Target, world: World) => unknown,
): StepGenerator {
  return {
    name,
    weight,
    generateStep(world) {
      const target = world.random.pickItem(listTargets(world));
      return target === undefined ? undefined : { run: () => run(target, world) };
    },
  };
}

function listRecords<Kind extends Exclude<keyof PayPalRecords, 'balances'>>(
  { server }: World,
  kind: Kind,
  status: PayPalRecords[Kind][number]['status'],
): PayPalRecords[Kind][number][] {
  return server.paypal.getRecords()[kind].filter((record) => record.status === status);
}

function listLiveOrders(world: World, status: 'PAYER_ACTION_REQUIRED' | 'APPROVED') {
  const oldestTime = world.server.getTime() - LIFETIMES_MS.uncapturedOrder;
  return listRecords(world, 'orders', status).filter(({ createdAt }) => createdAt > oldestTime);
}

function listDisputableCaptures({ server }: World) {
  const { captures, refunds, disputes } = server.paypal.getRecords();
  return captures.filter(
    ({ id, status, amount }) =>
      status === 'COMPLETED' &&
      amount >
        sumAmounts(refunds.filter((refund) => refund.captureId === id && refund.status !== 'FAILED')) &&
      !disputes.some((dispute) => dispute.captureId === id && dispute.status === 'open'),
  );
}

function listPayoutChanges({ server }: World) {
  return server.paypal
    .getRecords()
    .payouts.flatMap(({ id, status }) =>
      (NEXT_PAYOUT_STATUSES[status] ?? []).map((nextStatus) => ({ id, nextStatus })),
    );
}

export function listUndeliveredWebhooks({ server, undeliveredWebhooks }: World) {
  undeliveredWebhooks.push(...server.paypal.takeWebhooks());
  return [...undeliveredWebhooks];
}

/** A webhook whose handler rejects stays undelivered, as it does at PayPal. */
export async function deliverWebhook(webhook: SignedWebhook, world: World) {
  assert(await handleWebhook(world.server.backend, webhook), `${webhook.eventType} failed verification`);
  world.undeliveredWebhooks = world.undeliveredWebhooks.filter((other) => other !== webhook);
  world.deliveredWebhooks.push(webhook);
}

/** What the clock, the scheduler, PayPal and payers on PayPal's pages do. */
export const environmentSteps: StepGenerator[] = [
  defineStep('advanceMinutes', 5, ({ server, random }) =>
    server.advanceTime(random.pickInteger(1, 20) * MINUTE_MS),
  ),
  defineStep('advanceHours', 2, ({ server, random }) =>
    server.advanceTime(random.pickInteger(1, 80) * HOUR_MS),
  ),
  defineStep('advanceDays', 1, ({ server, random }) =>
    server.advanceTime(random.pickItem([11, 15, 25, 31, 46, 181]) * DAY_MS),
  ),
  defineStep('runSweep', 9, ({ server }) => server.runSweep()),
  defineTargetedStep(
    'signUp',
    5,
    ({ store, random }) => (store.list('users').length < MIN_MEMBER_COUNT ? [random.createHex()] : []),
    (memberId, { server }) => addMember(server, memberId),
  ),
  defineStep('injectFault', 4, ({ server, random }) =>
    server.paypal.injectFault(random.pickItem(FAULTY_OPERATIONS), random.pickItem(FAULTS)),
  ),
  defineStep('queueRefundOutcome', 2, ({ server, random }) =>
    server.paypal.queueRefundOutcome(
      random.pickItem([
        'COMPLETED',
        'PENDING',
        'FAILED',
        'REFUND_NOT_ALLOWED',
        'REFUND_FAILED_INSUFFICIENT_FUNDS',
      ]),
    ),
  ),
  defineStep('queuePayoutOutcome', 2, ({ server, random }) =>
    server.paypal.queuePayoutOutcome(
      random.pickItem([
        'SUCCESS',
        'PENDING',
        'UNCLAIMED',
        'FAILED',
        'INSUFFICIENT_FUNDS',
        'VALIDATION_ERROR',
      ]),
    ),
  ),
  defineTargetedStep(
    'approveOrder',
    30,
    (world) => listLiveOrders(world, 'PAYER_ACTION_REQUIRED'),
    ({ id }, { server, random }) =>
      server.paypal.approveOrder(
        id,
        random.pickBoolean(0.6)
          ? 'completed'
          : random.pickItem(['pending', 'pending', 'declined', 'refused']),
      ),
  ),
  defineTargetedStep(
    'returnFromPayPal',
    16,
    (world) => listLiveOrders(world, world.ignoresPreconditions ? 'PAYER_ACTION_REQUIRED' : 'APPROVED'),
    ({ id }, { server, random }) =>
      handleBuyerReturn(server.backend, { orderId: id, isCancelled: random.pickBoolean(0.3) }),
  ),
  defineTargetedStep(
    'resolveCapture',
    5,
    (world) => listRecords(world, 'captures', 'PENDING'),
    ({ id }, { server, random }) =>
      server.paypal.resolveCapture(id, random.pickBoolean(0.8) ? 'COMPLETED' : 'DECLINED'),
  ),
  defineTargetedStep(
    'resolveRefund',
    3,
    (world) => listRecords(world, 'refunds', 'PENDING'),
    ({ id }, { server, random }) => server.paypal.resolveRefund(id, random.pickItem(['COMPLETED', 'FAILED'])),
  ),
  defineTargetedStep('changePayoutStatus', 3, listPayoutChanges, ({ id, nextStatus }, { server }) =>
    server.paypal.setPayoutStatus(id, nextStatus),
  ),
  defineTargetedStep('openChargeback', 3, listDisputableCaptures, ({ id }, { server }) =>
    server.paypal.openChargeback(id),
  ),
  defineTargetedStep(
    'resolveChargeback',
    5,
    (world) => listRecords(world, 'disputes', 'open'),
    ({ id }, { server, random }) => server.paypal.resolveChargeback(id, random.pickItem(['won', 'lost'])),
  ),
  defineTargetedStep(
    'appealChargeback',
    2,
    (world) => listRecords(world, 'disputes', 'lost').filter(({ isAppealed }) => !isAppealed),
    ({ id }, { server }) => server.paypal.appealChargeback(id),
  ),
  defineTargetedStep('deliverWebhook', 26, listUndeliveredWebhooks, deliverWebhook),
  defineTargetedStep('repeatWebhook', 4, ({ deliveredWebhooks }) => deliveredWebhooks, deliverWebhook),
];
