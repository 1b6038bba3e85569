import type { HandlerTable } from '@/functions/src/commands/handler';
import { decideDispute } from '@/functions/src/services/moderation/disputes/decideDispute';
import { openDispute } from '@/functions/src/services/moderation/disputes/openDispute';
import {
  acceptDisputeWithdrawal,
  addDisputeStatement,
  concedeDispute,
  proposeDisputeWithdrawal,
} from '@/functions/src/services/moderation/disputes/partyActions';
import {
  dismissReports,
  takeDownReportedListing,
} from '@/functions/src/services/moderation/reports/decideReports';
import { submitReport } from '@/functions/src/services/moderation/reports/submitReport';
import {
  liftSuspension,
  suspendMember,
} from '@/functions/src/services/moderation/suspensions/decideSuspension';
import type { moderationCommands } from '@/shared/moderation/commands';

export const moderationHandlers: HandlerTable<typeof moderationCommands> = {
  openDispute,
  addDisputeStatement,
  concedeDispute,
  proposeDisputeWithdrawal,
  acceptDisputeWithdrawal,
  decideDispute,
  submitReport,
  dismissReports,
  takeDownReportedListing,
  suspendMember,
  liftSuspension,
};
