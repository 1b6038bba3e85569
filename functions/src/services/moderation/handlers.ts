import type { HandlerTable } from '@/functions/src/commands/handler';
import { decideDispute } from '@/functions/src/services/moderation/disputes/decideDispute';
import { openDispute } from '@/functions/src/services/moderation/disputes/openDispute';
import {
  addDisputeStatement,
  createDisputeActionHandler,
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
  concedeDispute: createDisputeActionHandler('concede'),
  proposeDisputeWithdrawal: createDisputeActionHandler('proposeDisputeWithdrawal'),
  acceptDisputeWithdrawal: createDisputeActionHandler('withdrawDispute'),
  dismissDisputeWithdrawal: createDisputeActionHandler('dismissDisputeWithdrawal'),
  decideDispute,
  submitReport,
  dismissReports,
  takeDownReportedListing,
  suspendMember,
  liftSuspension,
};
