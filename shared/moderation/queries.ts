import { LIMITS } from '../limits';
import type { QuerySpec } from '../store/query';

export function buildOpenDisputesQuery(): QuerySpec<'disputes'> {
  return {
    collection: 'disputes',
    where: [['status', '==', 'open']],
    orderBy: ['createdAt', 'asc'],
    limit: LIMITS.pageSize,
  };
}

/** One page has every statement of both parties. */
export function buildDisputeStatementsQuery(disputeId: string): QuerySpec<'disputeStatements'> {
  return {
    collection: 'disputeStatements',
    where: [['disputeId', '==', disputeId]],
    orderBy: ['createdAt', 'asc'],
    limit: LIMITS.queryLimit,
  };
}

/** A moderator cannot read the deal, so this tells the case file that a chargeback locks it. */
export function buildOpenChargebackQuery(paymentId: string): QuerySpec<'chargebacks'> {
  return {
    collection: 'chargebacks',
    where: [
      ['paymentId', '==', paymentId],
      ['status', '==', 'open'],
    ],
    limit: 1,
  };
}

export function buildReportQueueQuery(): QuerySpec<'reportQueue'> {
  return { collection: 'reportQueue', where: [], orderBy: ['createdAt', 'asc'], limit: LIMITS.pageSize };
}

export function buildOpenReportCaseQuery(targetType: string, targetId: string): QuerySpec<'reportCases'> {
  return {
    collection: 'reportCases',
    where: [
      ['targetType', '==', targetType],
      ['targetId', '==', targetId],
      ['status', '==', 'open'],
    ],
    limit: 1,
  };
}

export function buildCaseReportsQuery(caseId: string): QuerySpec<'reports'> {
  return {
    collection: 'reports',
    where: [['caseId', '==', caseId]],
    orderBy: ['createdAt', 'asc'],
    limit: LIMITS.pageSize,
  };
}

export function buildOpenCaseReportsQuery(caseId: string): QuerySpec<'reports'> {
  return {
    collection: 'reports',
    where: [
      ['caseId', '==', caseId],
      ['status', '==', 'open'],
    ],
    limit: LIMITS.queryLimit,
  };
}

export function buildMyReportsQuery(reporterId: string): QuerySpec<'reports'> {
  return {
    collection: 'reports',
    where: [['reporterId', '==', reporterId]],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildMyOpenReportQuery(reporterId: string, targetId: string): QuerySpec<'reports'> {
  return {
    collection: 'reports',
    where: [
      ['reporterId', '==', reporterId],
      ['targetId', '==', targetId],
      ['status', '==', 'open'],
    ],
    limit: 1,
  };
}

export function buildSuspensionsQuery(): QuerySpec<'suspensions'> {
  return { collection: 'suspensions', where: [], orderBy: ['createdAt', 'desc'], limit: LIMITS.pageSize };
}

export function buildRequestsByVisibilityQuery(memberId: string, isHidden: boolean): QuerySpec<'requests'> {
  return {
    collection: 'requests',
    where: [
      ['buyerId', '==', memberId],
      ['isHidden', '==', isHidden],
    ],
    limit: LIMITS.queryLimit,
  };
}

export function buildOffersByVisibilityQuery(memberId: string, isHidden: boolean): QuerySpec<'offers'> {
  return {
    collection: 'offers',
    where: [
      ['travelerId', '==', memberId],
      ['isHidden', '==', isHidden],
    ],
    limit: LIMITS.queryLimit,
  };
}

export function buildTripsByVisibilityQuery(memberId: string, isHidden: boolean): QuerySpec<'trips'> {
  return {
    collection: 'trips',
    where: [
      ['travelerId', '==', memberId],
      ['isHidden', '==', isHidden],
    ],
    limit: LIMITS.queryLimit,
  };
}

export function buildModerationJobsQuery(): QuerySpec<'moderationJobs'> {
  return { collection: 'moderationJobs', where: [], orderBy: ['createdAt', 'asc'], limit: LIMITS.queryLimit };
}

export function buildAuditLogQuery(): QuerySpec<'auditEntries'> {
  return { collection: 'auditEntries', where: [], orderBy: ['createdAt', 'desc'], limit: LIMITS.pageSize };
}
