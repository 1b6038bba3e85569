import type { HandlerTable } from '@/functions/src/commands/handler';
import { cancelDeal } from '@/functions/src/services/deals/cancelDeal';
import {
  answerMeeting,
  markInTransit,
  proposeMeeting,
  uploadProof,
} from '@/functions/src/services/deals/delivery';
import {
  allowHandoverCodes,
  confirmHandoverByCode,
  confirmHandoverByToken,
  issueHandoverCode,
} from '@/functions/src/services/deals/handover';
import { acceptTerms, proposeTerms, rejectTerms } from '@/functions/src/services/deals/negotiation';
import { buyItem, makeOffer } from '@/functions/src/services/deals/openDeal';
import { rateDeal } from '@/functions/src/services/deals/rateDeal';
import { repeatDeal } from '@/functions/src/services/deals/repeatDeal';
import type { dealCommands } from '@/shared/deals/commands';

export const dealHandlers: HandlerTable<typeof dealCommands> = {
  makeOffer,
  buyItem,
  repeatDeal,
  proposeTerms,
  acceptTerms,
  rejectTerms,
  cancelDeal,
  uploadProof,
  markInTransit,
  proposeMeeting,
  answerMeeting,
  issueHandoverCode,
  allowHandoverCodes,
  confirmHandoverByToken,
  confirmHandoverByCode,
  rateDeal,
};
