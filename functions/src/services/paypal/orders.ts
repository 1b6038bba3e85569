import * as z from 'zod';

import { PayPalUnavailableError } from '@/functions/src/services/paypal/errors';
import { serializeMoney } from '@/functions/src/services/paypal/money';
import { captureSchema, orderSchema, selectCapture } from '@/functions/src/services/paypal/paymentSchemas';
import { linksSchema, parseRefusal, parseSuccess } from '@/functions/src/services/paypal/responses';
import type { Transport } from '@/functions/src/services/paypal/transport';
import type {
  CreatedOrder,
  OrderRequest,
  PayPalCapture,
  PayPalOrder,
  PayPalRefusal,
} from '@/functions/src/services/paypal/types';

const ORDERS_PATH = '/v2/checkout/orders';
const DESCRIPTION_LENGTH_LIMIT = 127;
const TEMPORARY_CAPTURE_ISSUES = ['ORDER_NOT_APPROVED', 'ORDER_COMPLETION_IN_PROGRESS'];

const createdOrderSchema = z.object({ id: z.string(), status: z.string(), links: linksSchema });

const capturedOrderSchema = z.object({
  purchase_units: z.tuple([z.object({ payments: z.object({ captures: z.array(captureSchema) }) })]),
});

function getApprovalUrl(order: z.infer<typeof createdOrderSchema>, returnUrl: string): string {
  // A replayed request can return an order that the payer has approved since. It has no approval link.
  if (order.status === 'APPROVED' || order.status === 'COMPLETED') {
    const url = new URL(returnUrl);
    url.searchParams.set('token', order.id);
    return url.href;
  }
  const approvalLink = order.links.find(({ rel }) => rel === 'payer-action' || rel === 'approve');
  if (!approvalLink) throw new PayPalUnavailableError(`Order ${order.id} has no approval link`);
  return approvalLink.href;
}

export async function createOrder(
  transport: Transport,
  request: OrderRequest,
): Promise<CreatedOrder | PayPalRefusal> {
  const body = {
    intent: 'CAPTURE',
    purchase_units: [
      {
        custom_id: request.paymentId,
        description: Array.from(request.description).slice(0, DESCRIPTION_LENGTH_LIMIT).join(''),
        amount: serializeMoney(request),
      },
    ],
    payment_source: {
      paypal: {
        experience_context: {
          brand_name: 'Valisa',
          shipping_preference: 'NO_SHIPPING',
          user_action: 'PAY_NOW',
          return_url: request.returnUrl,
          cancel_url: request.cancelUrl,
        },
      },
    },
  };
  const response = await transport.postJson(ORDERS_PATH, JSON.stringify(body), request.paymentId);
  const refusal = parseRefusal(response);
  if (refusal) return { ...refusal, kind: 'permanent' };

  const order = parseSuccess(response, createdOrderSchema);
  return { status: 'created', orderId: order.id, approvalUrl: getApprovalUrl(order, request.returnUrl) };
}

export function getOrder(transport: Transport, orderId: string): Promise<PayPalOrder | null> {
  return transport.getResource(ORDERS_PATH, orderId, orderSchema);
}

export function getCapture(transport: Transport, captureId: string): Promise<PayPalCapture | null> {
  return transport.getResource('/v2/payments/captures', captureId, captureSchema);
}

export async function captureOrder(
  transport: Transport,
  orderId: string,
): Promise<PayPalCapture | PayPalRefusal> {
  const encodedId = encodeURIComponent(orderId);
  const response = await transport.postJson(
    `${ORDERS_PATH}/${encodedId}/capture`,
    '{}',
    `capture-${encodedId}`,
  );
  const refusal = parseRefusal(response);
  const isAlreadyCaptured = refusal?.issue === 'ORDER_ALREADY_CAPTURED';
  if (refusal && !isAlreadyCaptured) {
    return { ...refusal, kind: TEMPORARY_CAPTURE_ISSUES.includes(refusal.issue) ? 'temporary' : 'permanent' };
  }

  const capture = isAlreadyCaptured
    ? (await getOrder(transport, orderId))?.capture
    : selectCapture(parseSuccess(response, capturedOrderSchema).purchase_units[0].payments.captures);
  if (!capture) throw new PayPalUnavailableError(`Captured order ${orderId} lists no capture`);
  return { ...capture, orderId };
}
