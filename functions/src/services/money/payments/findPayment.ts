import type { Backend } from '@/functions/src/backend';
import { readFirstPage } from '@/functions/src/store/read';
import type { Payment } from '@/shared/money/documents';
import { buildPaymentByOrderQuery } from '@/shared/money/queries';

/** Returns null for an order that Valisa did not create. */
export async function findPaymentByOrder({ firestore }: Backend, orderId: string): Promise<Payment | null> {
  const [payment] = await readFirstPage(firestore, buildPaymentByOrderQuery(orderId));
  return payment ?? null;
}

export async function findPaymentByCapture(backend: Backend, captureId: string): Promise<Payment | null> {
  const capture = await backend.paypal.getCapture(captureId);
  return capture?.orderId ? findPaymentByOrder(backend, capture.orderId) : null;
}
