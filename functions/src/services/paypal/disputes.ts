import * as z from 'zod';

import { moneyObjectSchema } from '@/functions/src/services/paypal/money';
import { createStatusSchema } from '@/functions/src/services/paypal/responses';
import type { Transport } from '@/functions/src/services/paypal/transport';
import type { PayPalDispute } from '@/functions/src/services/paypal/types';

const outcomeSchema = z.object({
  outcome_code: createStatusSchema<PayPalDispute['status']>({
    RESOLVED_BUYER_FAVOUR: 'lost',
    ACCEPTED: 'lost',
    RESOLVED_SELLER_FAVOUR: 'won',
    CANCELED_BY_BUYER: 'won',
    DENIED: 'won',
    // PayPal compensated the payer from its own funds.
    RESOLVED_WITH_PAYOUT: 'won',
    // Closed without a decision, because a new dispute on the same capture replaces it.
    NONE: 'won',
  }),
  amount_refunded: moneyObjectSchema.optional(),
});

const disputeSchema = z
  .object({
    dispute_id: z.string(),
    status: z.string(),
    reason: z.string(),
    dispute_amount: moneyObjectSchema,
    dispute_outcome: outcomeSchema.optional(),
    adjudications: z.array(z.object({ type: z.string() })).default([]),
    disputed_transactions: z.tuple([z.object({ seller_transaction_id: z.string() })], z.unknown()),
  })
  .transform((dispute): PayPalDispute => {
    const outcome = dispute.status === 'RESOLVED' ? dispute.dispute_outcome : undefined;
    return {
      ...(outcome?.amount_refunded ?? dispute.dispute_amount),
      status: outcome?.outcome_code ?? 'open',
      hasLostDecision:
        outcome?.outcome_code === 'lost' ||
        dispute.adjudications.some(({ type }) => type === 'RECOVER_FROM_SELLER'),
      disputeId: dispute.dispute_id,
      captureId: dispute.disputed_transactions[0].seller_transaction_id,
      reason: dispute.reason,
    };
  });

export function getDispute(transport: Transport, disputeId: string): Promise<PayPalDispute | null> {
  return transport.getResource('/v1/customer/disputes', disputeId, disputeSchema);
}
