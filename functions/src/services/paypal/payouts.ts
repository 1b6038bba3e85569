import * as z from 'zod';

import { PayPalUnavailableError } from '@/functions/src/services/paypal/errors';
import { payoutMoneySchema, serializePayoutMoney } from '@/functions/src/services/paypal/money';
import {
  createStatusSchema,
  findLinkedId,
  linksSchema,
  parseRefusal,
  parseSuccess,
  type ApiResponse,
} from '@/functions/src/services/paypal/responses';
import type { Transport } from '@/functions/src/services/paypal/transport';
import type {
  AcceptedPayout,
  PayoutRequest,
  PayPalPayout,
  PayPalRefusal,
} from '@/functions/src/services/paypal/types';

const PAYOUTS_PATH = '/v1/payments/payouts';
const FAILED_BATCH_STATUSES = ['DENIED', 'CANCELED'];

export const batchIdSchema = z
  .object({ batch_header: z.object({ payout_batch_id: z.string() }) })
  .transform((batch) => batch.batch_header.payout_batch_id);

const errorDetailsSchema = z.object({
  details: z.array(z.object({ field: z.string().optional(), link: linksSchema })),
});

const itemSchema = z.object({
  transaction_status: createStatusSchema<PayPalPayout['status']>({
    SUCCESS: 'completed',
    PENDING: 'pending',
    ONHOLD: 'pending',
    UNCLAIMED: 'unclaimed',
    FAILED: 'failed',
    BLOCKED: 'failed',
    RETURNED: 'returned',
    REFUNDED: 'returned',
    REVERSED: 'returned',
  }).optional(),
  payout_item: z.object({ amount: payoutMoneySchema }),
  payout_item_fee: payoutMoneySchema.optional(),
  errors: z.object({ name: z.string() }).optional(),
});

const batchSchema = z
  .object({
    batch_header: z.object({
      payout_batch_id: z.string(),
      batch_status: z.string(),
      sender_batch_header: z.object({ sender_batch_id: z.string().optional() }),
    }),
    items: z.array(itemSchema).default([]),
  })
  .transform(({ batch_header: header, items: [item] }): PayPalPayout => {
    // A batch's SUCCESS means "processed": only the item says whether the money arrived.
    const itemStatus = item?.transaction_status ?? 'pending';
    const isBatchFailed = FAILED_BATCH_STATUSES.includes(header.batch_status);
    return {
      status: isBatchFailed && itemStatus === 'pending' ? 'failed' : itemStatus,
      batchId: header.payout_batch_id,
      payoutId: header.sender_batch_header.sender_batch_id ?? null,
      item: item ? { ...item.payout_item.amount, fee: item.payout_item_fee?.amount ?? 0 } : null,
      issue: item?.errors?.name ?? null,
    };
  });

/** Returns the id of the first batch if `response` rejects a repeated `sender_batch_id`. */
function findOriginalBatchId(response: ApiResponse): string | null {
  const details = errorDetailsSchema.safeParse(response.body).data?.details ?? [];
  const duplicate = details.find(({ field }) => field?.toUpperCase() === 'SENDER_BATCH_ID');
  if (!duplicate) return null;
  const batchId = findLinkedId(duplicate.link, 'payouts');
  if (!batchId) throw new PayPalUnavailableError('Duplicate sender_batch_id error links to no batch');
  return batchId;
}

export async function createPayout(
  transport: Transport,
  request: PayoutRequest,
): Promise<AcceptedPayout | PayPalRefusal> {
  const body = {
    sender_batch_header: { sender_batch_id: request.payoutId, email_subject: 'Your withdrawal from Valisa' },
    items: [
      {
        recipient_type: 'EMAIL',
        receiver: request.receiverEmail,
        amount: serializePayoutMoney(request),
        sender_item_id: request.payoutId,
      },
    ],
  };
  const response = await transport.postJson(PAYOUTS_PATH, JSON.stringify(body));
  const refusal = parseRefusal(response);
  if (!refusal) return { status: 'accepted', batchId: parseSuccess(response, batchIdSchema) };

  const originalBatchId = findOriginalBatchId(response);
  if (originalBatchId) return { status: 'accepted', batchId: originalBatchId };
  // Only a validation error proves that every earlier attempt of this request was rejected too.
  return { ...refusal, kind: refusal.issue === 'VALIDATION_ERROR' ? 'permanent' : 'temporary' };
}

export function getPayout(transport: Transport, batchId: string): Promise<PayPalPayout | null> {
  return transport.getResource(PAYOUTS_PATH, batchId, batchSchema);
}
