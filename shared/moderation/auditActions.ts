/** Every action that the audit log records, with its heading in the log. */
export const AUDIT_ACTION_LABELS = {
  // Moderation
  decideRefund: 'Refunded the buyer',
  decideRelease: 'Released to the traveler',
  dismissReports: 'Dismissed reports',
  takeDownListing: 'Took a listing down',
  suspendMember: 'Suspended a member',
  liftSuspension: 'Lifted a suspension',
  grantModerator: 'Granted the moderator role',
  removeModerator: 'Removed the moderator role',

  // Money
  confirmTransfer: 'Confirmed a transfer',
  rejectTransfer: 'Refused a transfer',
  claimPayout: 'Claimed a payout and saw its details',
  markPayoutSent: 'Marked a payout sent',
  markPayoutFailed: 'Marked a payout failed',
  payOutBalance: 'Paid out a suspended member',
  markRefundReturned: 'Returned money to its sender',
  recordOperatorTransfer: 'Recorded a transfer between accounts',
};

export type AuditAction = keyof typeof AUDIT_ACTION_LABELS;
