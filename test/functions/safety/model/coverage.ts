import { COMMAND_NAMES } from '@/shared/commands/table';
import { DEAL_STATES } from '@/shared/deals/documents';
import { PAYMENT_METHODS } from '@/shared/money/documents';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import type { Transition } from '@/test/functions/safety/model/step';

interface CoverageGoal {
  label: string;
  isReached: (transition: Transition) => boolean;
}

function defineGoals<Name extends CollectionName, Field extends keyof DocumentOf<Name> & string>(
  collection: Name,
  field: Field,
  values: readonly DocumentOf<Name>[Field][],
): CoverageGoal[] {
  return values.map((value) => ({
    label: `${collection}.${field} = ${String(value)}`,
    isReached: ({ after }) => after.list(collection).some((document) => document[field] === value),
  }));
}

/** What a run must reach at least once, so that it cannot pass by being refused throughout. */
export const COVERAGE_GOALS: CoverageGoal[] = [
  ...COMMAND_NAMES.map((name) => ({
    label: `${name} accepted`,
    isReached: (transition: Transition) => transition.name === name && transition.outcome === 'accepted',
  })),
  ...defineGoals('deals', 'state', DEAL_STATES),
  ...defineGoals('deals', 'cancelReason', [
    'inactive',
    'unpaid',
    'notPurchased',
    'rivalFunded',
    'listingRemoved',
    'requestExpired',
    'memberUnavailable',
  ]),
  ...defineGoals('deals', 'hasOpenChargeback', [true]),
  ...defineGoals('disputes', 'decision', ['refund', 'release']),
  ...defineGoals('disputes', 'openedBy', [null]),
  ...defineGoals('payments', 'method', PAYMENT_METHODS),
  ...defineGoals('payments', 'status', ['pending', 'held', 'released', 'refunded', 'failed']),
  ...defineGoals('payments', 'stage', [
    'awaiting_approval',
    'capturing',
    'capture_pending',
    'awaiting_transfer',
    'awaiting_moderator',
  ]),
  // The stand-in always captures the order's own amount, so `mismatch` cannot occur.
  ...defineGoals('refunds', 'cause', [
    'deal',
    'late',
    'duplicate',
    'excess',
    'short',
    'appeal',
    'failed_payout',
  ]),
  ...defineGoals('refunds', 'status', ['pending', 'returned', 'credited', 'awaiting_moderator']),
  ...defineGoals('payouts', 'method', PAYMENT_METHODS),
  ...defineGoals('payouts', 'status', ['pending', 'unclaimed', 'sent', 'failed']),
  ...defineGoals('chargebacks', 'status', ['open', 'won', 'lost']),
  ...defineGoals('ledgerEntries', 'kind', [
    'payment_received',
    'escrow_funded',
    'escrow_released',
    'refund_opened',
    'refund_returned',
    'refund_credited',
    'payment_reversed',
    'payment_reinstated',
    'payout_requested',
    'payout_dispatched',
    'payout_completed',
    'payout_failed',
    'operator_transfer',
  ]),
];
