import { LIMITS } from '../limits';
import type { QuerySpec } from '../store/query';

interface DueClauses {
  where: ['nextCheckAt', '<=', number][];
  orderBy: ['nextCheckAt', 'asc'];
  limit: number;
}

function buildDueClauses(now: number): DueClauses {
  return { where: [['nextCheckAt', '<=', now]], orderBy: ['nextCheckAt', 'asc'], limit: LIMITS.queryLimit };
}

export function buildDuePaymentsQuery(now: number): QuerySpec<'payments'> {
  return { collection: 'payments', ...buildDueClauses(now) };
}

export function buildDueRefundsQuery(now: number): QuerySpec<'refunds'> {
  return { collection: 'refunds', ...buildDueClauses(now) };
}

export function buildDuePayoutsQuery(now: number): QuerySpec<'payouts'> {
  return { collection: 'payouts', ...buildDueClauses(now) };
}

export function buildDueChargebacksQuery(now: number): QuerySpec<'chargebacks'> {
  return { collection: 'chargebacks', ...buildDueClauses(now) };
}

export function buildDueReconciliationsQuery(now: number): QuerySpec<'reconciliations'> {
  return { collection: 'reconciliations', ...buildDueClauses(now) };
}

export function buildPaymentByOrderQuery(orderId: string): QuerySpec<'payments'> {
  return {
    collection: 'payments',
    where: [
      ['method', '==', 'paypal'],
      ['providerRef', '==', orderId],
    ],
    limit: 1,
  };
}

export function buildPendingPaymentQuery(memberId: string): QuerySpec<'payments'> {
  return {
    collection: 'payments',
    where: [
      ['memberIds', 'array-contains', memberId],
      ['status', '==', 'pending'],
    ],
    limit: 1,
  };
}

export function buildReportedTransfersQuery(): QuerySpec<'payments'> {
  return {
    collection: 'payments',
    where: [
      ['method', 'in', ['bank', 'crypto']],
      ['stage', '==', 'awaiting_moderator'],
    ],
    orderBy: ['createdAt', 'asc'],
    limit: LIMITS.pageSize,
  };
}

export function buildAllTransfersQuery(): QuerySpec<'payments'> {
  return {
    collection: 'payments',
    where: [['method', 'in', ['bank', 'crypto']]],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildTransferByReferenceQuery(reference: string): QuerySpec<'payments'> {
  return {
    collection: 'payments',
    where: [
      ['method', 'in', ['bank', 'crypto']],
      ['providerRef', '==', reference],
    ],
    limit: LIMITS.pageSize,
  };
}

export function buildTransfersByReportQuery(reportedRef: string): QuerySpec<'transfers'> {
  return { collection: 'transfers', where: [['reportedRef', '==', reportedRef]], limit: LIMITS.pageSize };
}

export function buildRefundsQuery(memberId: string): QuerySpec<'refunds'> {
  return {
    collection: 'refunds',
    where: [['ownerId', '==', memberId]],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildDealRefundsQuery(memberId: string, dealId: string): QuerySpec<'refunds'> {
  return {
    collection: 'refunds',
    where: [
      ['ownerId', '==', memberId],
      ['dealId', '==', dealId],
    ],
    limit: LIMITS.pageSize,
  };
}

export function buildPaymentRefundsQuery(paymentId: string): QuerySpec<'refunds'> {
  return { collection: 'refunds', where: [['paymentId', '==', paymentId]], limit: LIMITS.queryLimit };
}

export function buildQueuedRefundsQuery(): QuerySpec<'refunds'> {
  return { collection: 'refunds', where: [['needsModerator', '==', true]], limit: LIMITS.pageSize };
}

export function buildStatementQuery(memberId: string): QuerySpec<'statementLines'> {
  return {
    collection: 'statementLines',
    where: [['ownerId', '==', memberId]],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildPayoutsQuery(memberId: string): QuerySpec<'payouts'> {
  return {
    collection: 'payouts',
    where: [['ownerId', '==', memberId]],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildQueuedPayoutsQuery(): QuerySpec<'payouts'> {
  return {
    collection: 'payouts',
    where: [['needsModerator', '==', true]],
    orderBy: ['createdAt', 'asc'],
    limit: LIMITS.pageSize,
  };
}

export function buildSentManualPayoutsQuery(): QuerySpec<'payouts'> {
  return {
    collection: 'payouts',
    where: [
      ['isManual', '==', true],
      ['status', '==', 'sent'],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildOutdatedSecretsQuery(currentKeyVersion: number): QuerySpec<'payoutSecrets'> {
  return {
    collection: 'payoutSecrets',
    where: [['keyVersion', '<', currentKeyVersion]],
    orderBy: ['keyVersion', 'asc'],
    limit: LIMITS.queryLimit,
  };
}

export function buildPaymentEntriesQuery(paymentId: string): QuerySpec<'ledgerEntries'> {
  return { collection: 'ledgerEntries', where: [['paymentId', '==', paymentId]], limit: LIMITS.queryLimit };
}

export function buildPayoutEntriesQuery(payoutId: string): QuerySpec<'ledgerEntries'> {
  return { collection: 'ledgerEntries', where: [['payoutId', '==', payoutId]], limit: LIMITS.queryLimit };
}

/** `endAt` is exclusive. */
export function buildPeriodEntriesQuery(startAt: number, endAt: number): QuerySpec<'ledgerEntries'> {
  return {
    collection: 'ledgerEntries',
    where: [
      ['createdAt', '>=', startAt],
      ['createdAt', '<', endAt],
    ],
    orderBy: ['createdAt', 'asc'],
    limit: LIMITS.queryLimit,
  };
}

export function buildUnsummarizedEntriesQuery(): QuerySpec<'unsummarizedEntries'> {
  return { collection: 'unsummarizedEntries', where: [], limit: LIMITS.queryLimit };
}

export function buildBooksQuery(): QuerySpec<'books'> {
  return { collection: 'books', where: [], limit: LIMITS.queryLimit };
}

export function buildDifferencesQuery(): QuerySpec<'reconciliations'> {
  return { collection: 'reconciliations', where: [['hasDifferences', '==', true]], limit: LIMITS.pageSize };
}

export function buildChargebacksQuery(statuses: string[]): QuerySpec<'chargebacks'> {
  return {
    collection: 'chargebacks',
    where: [['status', 'in', statuses]],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}
