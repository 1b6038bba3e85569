import type { Deal, DealRole } from '../deals/documents';
import type { AuditAction } from './auditActions';

export const DISPUTE_DECISIONS = ['refund', 'release'] as const;
export type DisputeDecision = (typeof DISPUTE_DECISIONS)[number];

/** The part of a deal that a moderator may read. It has neither the chat nor the handover place. */
export type CaseFile = Pick<
  Deal,
  | 'title'
  | 'description'
  | 'productUrl'
  | 'category'
  | 'photoId'
  | 'itemPrice'
  | 'quantity'
  | 'reward'
  | 'total'
  | 'currency'
  | 'destCity'
  | 'handoverLocalTime'
  | 'meeting'
  | 'paymentId'
  | 'paymentMethod'
  | 'proofUrl'
  | 'timeline'
>;

export interface Dispute extends Pick<Deal, 'buyerId' | 'travelerId' | 'memberIds'> {
  id: string;
  dealId: string;
  /** The id of the party who opened it, or null when the deal's timer did. */
  openedBy: string | null;
  reason: string;
  /** The ids of the photos that came with `reason`. */
  evidence: string[];
  /** Once the dispute is resolved, the last event of its timeline says how. */
  caseFile: CaseFile;
  statementCounts: Record<DealRole, number>;
  /** The withdrawn dispute that preceded this one on the same deal. */
  previousDisputeId: string | null;
  status: 'open' | 'resolved';
  /** Null unless a moderator resolved the dispute. */
  decision: DisputeDecision | null;
  decisionReason: string | null;
  createdAt: number;
}

export interface StatementContent {
  text: string;
  photoIds: string[];
}

/** What a party adds to a dispute after it was opened. */
export interface DisputeStatement extends StatementContent {
  id: string;
  disputeId: string;
  /** The author. */
  ownerId: string;
  createdAt: number;
}

export const REPORT_TARGET_TYPES = ['user', 'request', 'offer', 'deal'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_CATEGORIES = [
  'scam',
  'outsideEscrow',
  'prohibited',
  'abuse',
  'impersonation',
  'spam',
  'other',
] as const;
export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

export type ReportOutcome = 'dismissed' | 'takenDown' | 'suspended';

export interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
}

/** The id is `${caseId}_${reporterId}`, so a member has one report in a case. */
export interface Report extends ReportTarget {
  id: string;
  caseId: string;
  reporterId: string;
  /** Null for a member, whose name is never copied. */
  targetTitle: string | null;
  category: ReportCategory;
  reason: string;
  status: 'open' | 'resolved';
  /** What the reporter is told of the decision. */
  reply: string | null;
  createdAt: number;
}

/** The reported listing or deal at the time of the first report, which later edits do not change. */
export interface ReportedContent {
  title: string;
  description: string;
  /** Emptied when the case is resolved. */
  photoIds: string[];
}

/** Groups the reports on one target until a moderator decides. A later report opens a new case. */
export interface ReportCase extends ReportTarget {
  id: string;
  /** The reported member, the listing's owner, or the deal's buyer and traveler in that order. */
  memberIds: string[];
  /** Null for a member. */
  content: ReportedContent | null;
  reportCount: number;
  categories: ReportCategory[];
  status: 'open' | 'resolved';
  decision: { outcome: ReportOutcome; reason: string } | null;
  createdAt: number;
}

/**
 * The position of an open case in the queue. The id is the case's. Rules cannot leave a case out of a list,
 * so moderators list these entries, which name no target, and then get each case that is not about them.
 */
interface ReportQueueEntry {
  id: string;
  createdAt: number;
}

/** The case in which a moderator suspended a member. */
export interface CaseReference {
  collection: 'reportCases' | 'disputes';
  id: string;
}

/** Exists while its member is suspended. The id is the member's. */
export interface Suspension {
  id: string;
  ownerId: string;
  source: CaseReference;
  reason: string;
  createdAt: number;
}

/** The unfinished consequences of a decision, which can span more documents than one transaction should. */
export interface ModerationJob {
  id: string;
  kind: 'syncSuspension' | 'resolveReports';
  /** The member's id for `syncSuspension`, and the case's for `resolveReports`. */
  subjectId: string;
  createdAt: number;
}

export interface AuditEntry {
  id: string;
  action: AuditAction;
  /** Null for the operator's script. */
  moderatorId: string | null;
  /** The members who are told of the decision. Never a reporter. */
  memberIds: string[];
  /** The document that was decided, such as "disputes/abc". */
  subjectPath: string;
  /** Identifies the subject to a reader, such as an item's title or an amount. It has no personal data. */
  summary: string | null;
  /** Null for `claimPayout`, which logs a reading and decides nothing. */
  reason: string | null;
  createdAt: number;
}

export interface ModerationCollections {
  disputes: Dispute;
  disputeStatements: DisputeStatement;
  reports: Report;
  reportCases: ReportCase;
  reportQueue: ReportQueueEntry;
  suspensions: Suspension;
  moderationJobs: ModerationJob;
  auditEntries: AuditEntry;
}
