import type { Deal, DealEvent } from './documents';
import { isAnnouncedIn } from './events';
import { getNextState } from './flow';
import { FINAL_STATES } from './states';

/** Bounds the deal document, since meeting changes and withdrawn disputes can repeat. */
const MAX_TIMELINE_LENGTH = 200;

function getActionChanges(deal: Deal, { action, actor, at }: DealEvent): Partial<Deal> {
  const restartedTimer = { timerStartedAt: at, timerPausedMs: 0 };
  switch (action) {
    case 'propose':
      return restartedTimer;
    case 'accept':
    case 'reject':
      return { ...restartedTimer, pendingProposal: null };
    case 'fund':
      return { timerPausedAt: null, timerPausedMs: 0 };
    case 'acceptMeeting': {
      const { pendingMeeting } = deal;
      const meeting = pendingMeeting && { localTime: pendingMeeting.localTime, at: pendingMeeting.at };
      return { ...restartedTimer, meeting, pendingMeeting: null };
    }
    case 'dismissMeeting':
      return { pendingMeeting: null };
    case 'issueHandoverCode':
      return { wrongAttemptsOnCode: 0 };
    case 'allowCodes':
      return { wrongAttemptsOnDeal: 0 };
    case 'rate':
      return { ratedBy: [...deal.ratedBy, actor] };
    case 'openDispute':
      return { stateBeforeDispute: deal.state, statementsBy: [actor], pendingMeeting: null };
    case 'addStatement':
      return { statementsBy: [...new Set([...deal.statementsBy, actor])] };
    case 'proposeDisputeWithdrawal':
      return { disputeWithdrawalBy: actor };
    case 'dismissDisputeWithdrawal':
      return { disputeWithdrawalBy: null };
    case 'withdrawDispute':
      return { ...restartedTimer, disputeWithdrawalBy: null };
    default:
      return {};
  }
}

/** Returns the fields that an allowed `event` changes, apart from those that come from a command's input. */
export function getTransitionChanges(deal: Deal, event: DealEvent): Partial<Deal> {
  const state = getNextState(deal, event.action);
  const timeline = isAnnouncedIn('timeline', event.action)
    ? [...deal.timeline, event].slice(-MAX_TIMELINE_LENGTH)
    : deal.timeline;
  const changes = { ...getActionChanges(deal, event), state, timeline };
  if (!FINAL_STATES.includes(state)) return changes;
  return { ...changes, pendingProposal: null, pendingMeeting: null, disputeWithdrawalBy: null };
}
