import { PayPalUnavailableError } from '@/functions/src/services/paypal/errors';
import { serializeMoney } from '@/functions/src/services/paypal/money';
import { getCapture, getOrder } from '@/functions/src/services/paypal/orders';
import { refundSchema } from '@/functions/src/services/paypal/paymentSchemas';
import { parseRefusal, parseSuccess } from '@/functions/src/services/paypal/responses';
import type { Transport } from '@/functions/src/services/paypal/transport';
import type { PayPalRefund, PayPalRefusal, RefundRequest } from '@/functions/src/services/paypal/types';

/** An unlisted issue is `temporary`: the refund stays owed, which cannot pay anyone twice. */
const REFUSAL_KINDS: Partial<Record<string, PayPalRefusal['kind']>> = {
  CAPTURE_FULLY_REFUNDED: 'already_refunded',
  REFUND_AMOUNT_EXCEEDED: 'already_refunded',
  DECIMALS_NOT_SUPPORTED: 'permanent',
  MAX_NUMBER_OF_REFUNDS_EXCEEDED: 'permanent',
  PARTIAL_REFUND_NOT_ALLOWED: 'permanent',
  PAYER_ACCOUNT_LOCKED_OR_CLOSED: 'permanent',
  REFUND_AMOUNT_TOO_LOW: 'permanent',
  REFUND_NOT_ALLOWED: 'permanent',
  REFUND_TIME_LIMIT_EXCEEDED: 'permanent',
};

export function getRefund(transport: Transport, refundId: string): Promise<PayPalRefund | null> {
  return transport.getResource('/v2/payments/refunds', refundId, refundSchema);
}

/** PayPal has no refund search; only the capture's order lists its refunds. */
export async function findRefund(
  transport: Transport,
  { captureId, requestId }: Pick<RefundRequest, 'captureId' | 'requestId'>,
): Promise<PayPalRefund | null> {
  const capture = await getCapture(transport, captureId);
  const order = capture?.orderId ? await getOrder(transport, capture.orderId) : null;
  if (order) return order.refunds.find((refund) => refund.requestId === requestId) ?? null;
  if (!capture || capture.refundState === 'none') return null;
  throw new PayPalUnavailableError(`Capture ${captureId} has refunds, but no order lists them`);
}

export async function refundCapture(
  transport: Transport,
  request: RefundRequest,
): Promise<PayPalRefund | PayPalRefusal> {
  const path = `/v2/payments/captures/${encodeURIComponent(request.captureId)}/refund`;
  const body = { amount: serializeMoney(request), invoice_id: request.requestId };
  const response = await transport.postJson(path, JSON.stringify(body), request.requestId);
  const refusal = parseRefusal(response);
  if (!refusal) return parseSuccess(response, refundSchema);

  // Once PayPal-Request-Id has expired, the retry of a successful refund is refused.
  const earlierRefund = await findRefund(transport, request);
  return earlierRefund ?? { ...refusal, kind: REFUSAL_KINDS[refusal.issue] ?? 'temporary' };
}
