import type { Backend } from '@/functions/src/backend';
import { buildQuery } from '@/functions/src/store/read';
import type { Payment } from '@/shared/money/documents';
import { buildPaymentByOrderQuery } from '@/shared/money/queries';
import { decodeSnapshot } from '@/shared/store/decodeSnapshot';

/** Returns null for an order that Valisa did not create. */
export async function findPaymentByOrder({ firestore }: Backend, orderId: string): Promise<Payment | null> {
  const { docs } = await buildQuery(firestore, buildPaymentByOrderQuery(orderId)).get();
  return docs[0] ? decodeSnapshot<'payments'>(docs[0]) : null;
}

export async function findPaymentByCapture(backend: Backend, captureId: string): Promise<Payment | null> {
  const capture = await backend.paypal.getCapture(captureId);
  return capture?.orderId ? findPaymentByOrder(backend, capture.orderId) : null;
}
