import { closeListing, reserveListing, restoreListing } from '@/functions/src/services/listings/reservations';
import { closePendingPayments, refundEscrow, releaseEscrow } from '@/functions/src/services/money/escrow';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Deal, DealAction, DealPaymentSummary } from '@/shared/deals/documents';
import { getNextState } from '@/shared/deals/flow';

type PaymentChanges = Partial<DealPaymentSummary>;

async function addTripReservation(unit: UnitOfWork, { tripId }: Deal, weightGrams: number): Promise<void> {
  const trip = tripId ? await unit.get('trips', tripId) : null;
  if (trip) unit.update('trips', trip.id, { reservedGrams: trip.reservedGrams + weightGrams });
}

async function countCompletedDeal(unit: UnitOfWork, memberId: string): Promise<void> {
  const user = await unit.get('users', memberId);
  if (user) unit.update('users', memberId, { completedDealCount: user.completedDealCount + 1 });
}

async function reserveDeal(unit: UnitOfWork, deal: Deal): Promise<PaymentChanges> {
  await Promise.all([reserveListing(unit, deal), addTripReservation(unit, deal, deal.weightGrams)]);
  return {};
}

async function completeDeal(unit: UnitOfWork, deal: Deal): Promise<PaymentChanges> {
  const [paymentChanges] = await Promise.all([
    releaseEscrow(unit, deal),
    closeListing(unit, deal),
    ...deal.memberIds.map((memberId) => countCompletedDeal(unit, memberId)),
  ]);
  return paymentChanges;
}

async function returnPayment(unit: UnitOfWork, deal: Deal, action: DealAction): Promise<PaymentChanges> {
  // A lost chargeback has already taken the money back.
  if (action === 'loseChargeback') return {};
  return deal.state === 'agreed' ? closePendingPayments(unit, deal) : refundEscrow(unit, deal);
}

async function revertDeal(unit: UnitOfWork, deal: Deal, action: DealAction): Promise<PaymentChanges> {
  if (deal.pendingProposal) unit.patch('termProposals', deal.pendingProposal.id, { status: 'superseded' });
  if (deal.state === 'negotiating') return {};
  const [paymentChanges] = await Promise.all([
    returnPayment(unit, deal, action),
    restoreListing(unit, deal),
    addTripReservation(unit, deal, -deal.weightGrams),
  ]);
  return paymentChanges;
}

/** Changes the listing, trip, members and money for the state that `action` takes `deal` to. */
export async function runStateEffects(
  unit: UnitOfWork,
  deal: Deal,
  action: DealAction,
): Promise<PaymentChanges> {
  const nextState = getNextState(deal, action);
  if (nextState === deal.state) return {};
  if (deal.state === 'in_transit') unit.delete('handoverSecrets', deal.id);

  switch (nextState) {
    case 'agreed':
      return reserveDeal(unit, deal);
    case 'delivered':
      return completeDeal(unit, deal);
    case 'cancelled':
    case 'refunded':
      return revertDeal(unit, deal, action);
    default:
      return {};
  }
}
