import type { Deal, DealRole } from './documents';

type Parties = Pick<Deal, 'buyerId' | 'travelerId'>;

export const DEAL_ROLES: readonly DealRole[] = ['buyer', 'traveler'];

/** Returns null when `memberId` is not a party to the deal. */
export function getDealRole(deal: Parties, memberId: string): DealRole | null {
  return DEAL_ROLES.find((role) => getPartyId(deal, role) === memberId) ?? null;
}

export function getOtherRole(role: DealRole): DealRole {
  return role === 'buyer' ? 'traveler' : 'buyer';
}

export function getPartyId(deal: Parties, role: DealRole): string {
  return role === 'buyer' ? deal.buyerId : deal.travelerId;
}

export function getOtherPartyId(deal: Parties, memberId: string): string {
  return memberId === deal.buyerId ? deal.travelerId : deal.buyerId;
}
