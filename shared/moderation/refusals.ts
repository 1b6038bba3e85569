import { LIMITS } from '../limits';

export const moderationRefusals = {
  conflictOfInterest: 'You are involved in this, so another moderator has to decide it.',
  disputeResolved: 'This dispute has already ended.',
  statementLimitReached: `You have reached the limit of ${LIMITS.statementsPerParty} statements in one dispute.`,
  ownReportTarget: 'You cannot report yourself or your own listing.',
  alreadyReported: 'You have already reported this. A moderator will look at it.',
  reportCaseResolved: 'These reports have already been decided.',
  targetNotListing: 'Only a request or an offered item can be taken down.',
  memberAlreadySuspended: 'This member is already suspended.',
  memberNotSuspended: 'This member is not suspended.',
};
