import { formatCount } from '../text/formatCount';

export const moneyRefusals = {
  methodUnavailable: (reason: string): string => reason,
  accountUnavailable: 'That option is no longer offered. Choose another one.',
  feeChanged: 'The fee has changed. Check the new amount and try again.',
  paymentUnderWay:
    'A payment for this deal is already under way. Let it finish, so that you do not pay twice.',
  returnUrlNotAllowed: 'PayPal cannot return to this copy of Valisa. Use the official app or website.',
  paypalUnavailable: 'PayPal is not answering, and you have not been charged. Try again in a moment.',
  paymentFailed: (providerMessage: string): string => providerMessage,
  transferClosed: 'This payment is closed. If you already sent the money, we will book it when it arrives.',
  transferNotReported: 'This transfer is no longer waiting for a decision.',
  transferAlreadyBooked: 'This transfer has already been counted. One transfer pays for one deal.',
  wrongNetwork: (network: string): string =>
    `This is not an address on ${network}. Check the network in your wallet`,
  payoutMethodMissing: 'Add a payout method first.',
  payoutMethodDelayed: (hourCount: number): string =>
    `The payout method was changed recently. For safety, withdrawals start in ${formatCount(hourCount, 'hour')}.`,
  payoutCurrencyUnavailable: (currency: string): string =>
    `This payout method cannot receive ${currency}. Choose one that can.`,
  balanceTooLow: 'There is not that much to withdraw.',
  payoutBelowFee: 'This amount is too small to cover the payout fee.',
  remainderBelowFee: 'What would be left is too small to withdraw later. Withdraw all of it, or leave more.',
  payoutClaimedByOther: 'Another moderator is already sending this payout.',
  payoutNotClaimed: 'Claim this payout first.',
  payoutRefQuoted: 'Leave out the member’s account or address. What you write here is stored unencrypted.',
  payoutFinished: 'This has already been settled.',
  payoutNeedsSuspension: 'This member is not suspended, so they withdraw their own money.',
};
