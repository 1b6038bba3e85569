import type { Deal, DealFields } from './documents';
import { getPartyId } from './roles';
import { FINAL_STATES } from './states';
import { computeTotal } from './terms';
import { getDealTimer, trackTimerPause } from './timer';
import { getTurnRoles } from './turn';

/** Returns the document to store for `fields` at `now`. Every write of a deal goes through it. */
export function deriveDeal(fields: DealFields, now: number): Deal {
  const deal = { ...fields, ...trackTimerPause(fields, now), updatedAt: now };
  const isActive = !FINAL_STATES.includes(deal.state);
  const turnMemberIds = getTurnRoles(deal).map((role) => getPartyId(deal, role));
  return {
    ...deal,
    total: computeTotal(deal, deal.quantity),
    isActive,
    turnMemberIds,
    waitingMemberIds: isActive ? deal.memberIds.filter((id) => !turnMemberIds.includes(id)) : [],
    timerAt: getDealTimer(deal)?.at ?? null,
  };
}
