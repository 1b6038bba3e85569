import type { Deal, DealAction, DealRole, DealState } from './documents';
import { describeDealEvent } from './events';
import { isActionAllowed } from './flow';
import { getOtherRole } from './roles';
import { isPaymentBeingConfirmed } from './turn';

/** The actions that can be the Deal screen's main button, in order of preference. */
const MAIN_ACTIONS = [
  'accept',
  'propose',
  'startPayment',
  'uploadProof',
  'markInTransit',
  'issueHandoverCode',
  'confirmHandover',
  'rate',
  'addStatement',
] as const satisfies DealAction[];
export type MainAction = (typeof MAIN_ACTIONS)[number];

/** Whose turn it is, and what the member should know about that step. */
interface Guidance {
  headline: string;
  advice: string;
}

const STEP_GUIDANCE: Partial<Record<DealState, Record<DealRole, Guidance>>> = {
  agreed: {
    buyer: {
      headline: 'Your turn: pay into escrow',
      advice: 'The traveler gets the money only when you have the item in hand.',
    },
    traveler: {
      headline: 'Waiting for the buyer to pay',
      advice: 'Do not buy the item until the money is in escrow.',
    },
  },
  funded: {
    buyer: { headline: 'Waiting for the traveler to buy the item', advice: 'You will see the receipt here.' },
    traveler: {
      headline: 'Your turn: buy the item',
      advice:
        'Photograph the receipt at the till and add it straight away. The buyer can cancel until you do.',
    },
  },
  purchased: {
    buyer: {
      headline: 'Waiting for the traveler to set off',
      advice: 'Check the receipt below. You will both need a connection at the handover.',
    },
    traveler: {
      headline: 'Your turn: say when you set off',
      advice: 'That lets the buyer show their QR. You will both need a connection at the handover.',
    },
  },
  in_transit: {
    buyer: {
      headline: 'Meet the traveler and show your QR',
      advice: 'Show it only with the item in your hands. You will both need a connection.',
    },
    traveler: {
      headline: 'Meet the buyer and scan their QR',
      advice: 'Keep the item until your screen says “Released”. You will both need a connection.',
    },
  },
};

const CHARGEBACK_GUIDANCE: Guidance = {
  headline: 'On hold while PayPal reviews the payment',
  advice: 'The money cannot move until that is settled, so do not buy or hand over the item yet.',
};

const PAYMENT_CHECK_GUIDANCE: Guidance = {
  headline: 'Waiting for the payment to be confirmed',
  advice: 'Nothing should be bought yet. We will tell you both when the money is in escrow.',
};

const MEETING_GUIDANCE: Guidance = {
  headline: 'Your turn: answer the new meeting time',
  advice: 'The time you agreed on stands unless you accept.',
};

function getNegotiationGuidance(deal: Deal, role: DealRole, now: number): Guidance {
  const otherRole = getOtherRole(role);
  const isProposer = deal.lastProposedBy === role;
  if (deal.pendingProposal && deal.pendingProposal.handoverAt <= now) {
    return {
      headline: 'The proposed handover time has passed',
      advice: 'Either of you can propose a new one.',
    };
  }
  if (deal.pendingProposal) {
    return isProposer
      ? {
          headline: `Waiting for the ${otherRole} to answer`,
          advice: 'You can change your terms until they do.',
        }
      : {
          headline: `Your turn: answer the ${otherRole}’s terms`,
          advice: 'Either of you can cancel for free until the deal is paid.',
        };
  }
  return isProposer
    ? { headline: 'Your turn: propose new terms', advice: `The ${otherRole} declined your last ones.` }
    : { headline: `Waiting for new terms from the ${otherRole}`, advice: 'You can also propose your own.' };
}

function getDisputeGuidance(deal: Deal, role: DealRole): Guidance {
  const advice = 'The money stays in escrow until the dispute is settled.';
  if (deal.disputeWithdrawalBy === getOtherRole(role)) {
    return { headline: `Your turn: the ${getOtherRole(role)} wants to withdraw the dispute`, advice };
  }
  return {
    headline: deal.statementsBy.includes(role) ? 'Waiting for a moderator' : 'Your turn: tell your side',
    advice,
  };
}

function getOutcomeGuidance(deal: Deal): Guidance {
  const lastEvent = deal.timeline.at(-1);
  const reasonHint = lastEvent?.actor === 'moderator' ? ' Their reason is under “View dispute” below.' : '';
  return {
    headline: deal.state === 'delivered' ? 'This deal is complete' : 'This deal has ended',
    advice: lastEvent ? `${describeDealEvent(deal, lastEvent)}.${reasonHint}` : '',
  };
}

export function getGuidance(deal: Deal, role: DealRole, now: number): Guidance {
  if (deal.isActive && deal.hasOpenChargeback) return CHARGEBACK_GUIDANCE;
  if (deal.pendingMeeting?.proposedBy === getOtherRole(role)) return MEETING_GUIDANCE;
  if (deal.state === 'negotiating') return getNegotiationGuidance(deal, role, now);
  if (deal.state === 'agreed' && isPaymentBeingConfirmed(deal)) return PAYMENT_CHECK_GUIDANCE;
  if (deal.state === 'disputed') return getDisputeGuidance(deal, role);
  return STEP_GUIDANCE[deal.state]?.[role] ?? getOutcomeGuidance(deal);
}

export function getMainAction(deal: Deal, role: DealRole, now: number): MainAction | null {
  return MAIN_ACTIONS.find((action) => isActionAllowed(deal, action, role, now)) ?? null;
}
