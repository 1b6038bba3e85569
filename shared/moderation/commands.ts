import * as z from 'zod';

import { type CommandTable, emptySchema } from '../commands/definition';
import { LIMITS } from '../limits';
import { idSchema } from '../store/id';
import { createOptionalTextSchema, createRequiredTextSchema } from '../text/schemas';
import { DISPUTE_DECISIONS, REPORT_CATEGORIES, REPORT_TARGET_TYPES } from './documents';

export const reasonSchema = createRequiredTextSchema('Reason', LIMITS.reasonLength);

const evidenceSchema = z
  .array(idSchema)
  .max(LIMITS.photosPerStatement, `Add at most ${LIMITS.photosPerStatement} photos at a time`)
  .transform((photoIds) => [...new Set(photoIds)])
  .default([]);

const disputeReferenceSchema = z.object({ disputeId: idSchema });
const caseDecisionSchema = z.object({ caseId: idSchema, reason: reasonSchema });

const reportSchema = z
  .object({
    targetType: z.enum(REPORT_TARGET_TYPES),
    targetId: idSchema,
    category: z.enum(REPORT_CATEGORIES, 'Choose what is wrong'),
    reason: createOptionalTextSchema('Details', LIMITS.reasonLength).default(''),
  })
  .refine(({ category, reason }) => category !== 'other' || reason !== '', {
    path: ['reason'],
    message: 'Tell us what is wrong',
  });

/** A suspended member can still dispute a funded deal and report, so those commands need only `member`. */
export const moderationCommands = {
  openDispute: {
    access: 'member',
    input: z.object({ dealId: idSchema, reason: reasonSchema, evidence: evidenceSchema }),
    result: z.object({ disputeId: z.string() }),
  },
  addDisputeStatement: {
    access: 'member',
    input: disputeReferenceSchema.extend({
      text: createRequiredTextSchema('Statement', LIMITS.reasonLength),
      photoIds: evidenceSchema,
    }),
    result: emptySchema,
  },
  concedeDispute: { access: 'member', input: disputeReferenceSchema, result: emptySchema },
  proposeDisputeWithdrawal: { access: 'member', input: disputeReferenceSchema, result: emptySchema },
  acceptDisputeWithdrawal: { access: 'member', input: disputeReferenceSchema, result: emptySchema },
  dismissDisputeWithdrawal: { access: 'member', input: disputeReferenceSchema, result: emptySchema },
  decideDispute: {
    access: 'moderator',
    input: disputeReferenceSchema.extend({ decision: z.enum(DISPUTE_DECISIONS), reason: reasonSchema }),
    result: emptySchema,
  },

  submitReport: {
    access: 'member',
    input: reportSchema,
    result: z.object({ caseId: z.string() }),
    rateLimit: 'reports',
  },
  dismissReports: { access: 'moderator', input: caseDecisionSchema, result: emptySchema },
  takeDownReportedListing: { access: 'moderator', input: caseDecisionSchema, result: emptySchema },

  suspendMember: {
    access: 'moderator',
    input: z.object({
      memberId: idSchema,
      source: z.object({ collection: z.enum(['reportCases', 'disputes']), id: idSchema }),
      reason: reasonSchema,
    }),
    result: emptySchema,
  },
  liftSuspension: {
    access: 'moderator',
    input: z.object({ memberId: idSchema, reason: reasonSchema }),
    result: emptySchema,
  },
} satisfies CommandTable;
