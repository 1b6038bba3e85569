import { randomBytes } from 'node:crypto';

import { base32crockford } from '@scure/base';

import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Deal } from '@/shared/deals/documents';
import type { Payment } from '@/shared/money/documents';

/** Returns 60 random bits as "VAL-7K3M-9QX2-PD4T", which fits the 18 characters that some banks allow. */
function createPaymentReference(): string {
  const characters = base32crockford.encode(randomBytes(8));
  return ['VAL', characters.slice(0, 4), characters.slice(4, 8), characters.slice(8, 12)].join('-');
}

/** Creates a pending attempt and, for bank and crypto, its pay-to details. */
export function createPayment(
  unit: UnitOfWork,
  deal: Deal,
  fields: Pick<Payment, 'method' | 'accountId' | 'fee' | 'returnUrl'>,
): Payment {
  const account = unit.backend.settings.operator.accounts.find(({ id }) => id === fields.accountId);
  const payment: Payment = {
    ...fields,
    id: unit.createId(),
    dealId: deal.id,
    dealTitle: deal.title,
    buyerId: deal.buyerId,
    memberIds: deal.memberIds,
    providerRef: account ? createPaymentReference() : null,
    captureId: null,
    amount: deal.total,
    receivedAmount: 0,
    currency: deal.currency,
    status: 'pending',
    stage: account ? 'awaiting_transfer' : 'awaiting_approval',
    message: null,
    events: [{ at: unit.now, type: 'pending' }],
    openDisputeIds: [],
    lostDisputes: {},
    externalRefunds: {},
    reversedAmount: 0,
    offsetAmount: 0,
    nextCheckAt: account ? null : unit.now,
    createdAt: unit.now,
  };
  unit.set('payments', payment);
  if (account) {
    unit.set('transfers', {
      id: payment.id,
      ownerId: deal.buyerId,
      travelerId: deal.travelerId,
      account,
      reportedRef: null,
      isContested: false,
      rejectionReason: null,
    });
  }
  return payment;
}
