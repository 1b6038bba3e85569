import { getDispute } from '@/functions/src/services/paypal/disputes';
import { captureOrder, createOrder, getCapture, getOrder } from '@/functions/src/services/paypal/orders';
import { createPayout, getPayout } from '@/functions/src/services/paypal/payouts';
import { findRefund, getRefund, refundCapture } from '@/functions/src/services/paypal/refunds';
import { createTransport } from '@/functions/src/services/paypal/transport';
import type { PayPalClient, PayPalSettings } from '@/functions/src/services/paypal/types';
import { verifyWebhook } from '@/functions/src/services/paypal/webhookVerification';

/** The client caches its access token, so create one per process. */
export function createPayPalClient(settings: PayPalSettings): PayPalClient {
  const transport = createTransport(settings);
  return {
    createOrder: (request) => createOrder(transport, request),
    getOrder: (orderId) => getOrder(transport, orderId),
    captureOrder: (orderId) => captureOrder(transport, orderId),
    getCapture: (captureId) => getCapture(transport, captureId),
    refundCapture: (request) => refundCapture(transport, request),
    getRefund: (refundId) => getRefund(transport, refundId),
    findRefund: (query) => findRefund(transport, query),
    createPayout: (request) => createPayout(transport, request),
    getPayout: (batchId) => getPayout(transport, batchId),
    getDispute: (disputeId) => getDispute(transport, disputeId),
    verifyWebhook: (request) => verifyWebhook(transport, settings.webhookId, request),
  };
}
