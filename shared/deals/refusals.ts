import { DAY_MS, DURATIONS } from '../limits';
import type { DealState } from './documents';
import { DEAL_STATE_LABELS } from './states';

export const dealRefusals = {
  wrongDealState: (state: DealState): string =>
    `You cannot do this now. The deal’s status is “${DEAL_STATE_LABELS[state]}”.`,
  wrongDealActor: 'This step of the deal is not yours to take.',
  dealWithSelf: 'You cannot make a deal with yourself.',
  dealListingChanged: 'This listing has just been edited. Close this and look at it again.',
  dealTripUnavailable: 'This trip is over or cancelled. Choose another one.',
  termsNotPayable: (reason: string): string => reason,
  handoverTimePassed: (city: string): string =>
    `That time has already passed in ${city}. Propose a later one.`,
  handoverTimeTooFar: `That is too far ahead. Propose a time within ${DURATIONS.handoverHorizon / DAY_MS} days.`,
  proposalNotPending: 'This proposal is no longer open. Look at the latest one.',
  ownProposal: 'This is your own proposal. The other side has to answer it.',
  dealFundedMeanwhile:
    'This deal has just been paid, so cancelling now means a refund. Check the details and confirm again.',
  dealLockedByChargeback:
    'The payment is being disputed at PayPal. The money cannot be released or refunded until that is settled.',
  disputeTooEarly: `You can open a dispute ${DURATIONS.buyerDisputeAfterHandover / DAY_MS} days after the agreed handover time.`,
  disputeWithdrawalProposed: 'Withdrawing this dispute has already been proposed.',
  handoverCodeExpired: 'Code expired, ask the buyer to refresh',
  handoverCodeNotIssued: 'There is no valid code. Ask the buyer to open Show QR.',
  handoverCodeWrong: 'That code is not right. Check it with the buyer and try again.',
  handoverCodeVoided: 'Too many wrong tries for this code. Ask the buyer to refresh it.',
  handoverCodesLocked: 'Too many wrong codes. Scan the QR, or ask the buyer to allow codes again.',
  handoverCodesNotLocked: 'Codes are already allowed on this deal.',
  handoverQrMismatch: 'This QR does not belong to this deal. Check that you both have the same deal open.',
  handoverQrUnknown: 'This is not a Valisa code. Ask the buyer to open Show QR.',
  dealAlreadyRated: 'You have already rated this deal.',
};
