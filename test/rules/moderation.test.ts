import { doc, getDoc } from 'firebase/firestore';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { LIMITS } from '@/shared/limits';
import {
  buildAuditLogQuery,
  buildCaseReportsQuery,
  buildDisputeStatementsQuery,
  buildModerationJobsQuery,
  buildMyOpenReportQuery,
  buildMyReportsQuery,
  buildOpenChargebackQuery,
  buildOpenDisputesQuery,
  buildOpenReportCaseQuery,
  buildReportQueueQuery,
  buildSuspensionsQuery,
} from '@/shared/moderation/queries';
import { buildReadOnlyAccess, setUpRulesEnvironment } from '@/test/rules/support/rulesEnvironment';

const { seedDocument, findAllowedActors, findQueryReaders, findDocumentAccess } = setUpRulesEnvironment();

const PARTIES = ['owner', 'otherParty'] as const;

const QUERY_READERS = [
  ['open disputes', buildOpenDisputesQuery(), ['moderator']],
  ['the statements of a dispute', buildDisputeStatementsQuery('dispute1'), [...PARTIES, 'moderator']],
  ['the chargeback of a dispute', buildOpenChargebackQuery('payment1'), ['moderator']],
  ['the report queue', buildReportQueueQuery(), ['moderator']],
  ['the reports in a case', buildCaseReportsQuery('case1'), ['moderator']],
  ['a member’s own reports', buildMyReportsQuery('owner'), ['owner']],
  ['a member’s own open report', buildMyOpenReportQuery('owner', 'otherParty'), ['owner']],
  ['the cases on a target', buildOpenReportCaseQuery('user', 'otherParty'), []],
  ['suspensions', buildSuspensionsQuery(), ['moderator']],
  ['the audit log', buildAuditLogQuery(), ['moderator']],
  ['moderation jobs', buildModerationJobsQuery(), []],
] as const;

beforeAll(async () => {
  await seedDocument('disputes/dispute1', { memberIds: PARTIES });
  await seedDocument('reportCases/case1', { memberIds: ['otherParty'] });
  await seedDocument('reportCases/caseAboutModerator', { memberIds: ['moderator'] });
});

test.for([
  ['disputes/id1', { memberIds: PARTIES, openedBy: 'owner' }, [...PARTIES, 'moderator']],
  ['disputeStatements/id1', { disputeId: 'dispute1', ownerId: 'owner' }, []],
  ['reports/case1_owner', { caseId: 'case1', reporterId: 'owner', targetId: 'otherParty' }, ['owner']],
  ['reportCases/id1', { memberIds: ['owner'] }, ['moderator']],
  ['reportQueue/case1', { createdAt: 1 }, []],
  ['suspensions/owner', { ownerId: 'owner' }, ['owner']],
  ['auditEntries/id1', { moderatorId: 'moderator', memberIds: ['owner'] }, []],
  ['moderationJobs/id1', { subjectId: 'owner' }, []],
] as const)('%s has only its expected readers and no writer', async ([path, fields, readers]) => {
  expect(await findDocumentAccess(path, fields)).toEqual(buildReadOnlyAccess(readers));
});

describe.for(QUERY_READERS)('the query for %s', ([, spec, readers]) => {
  test('has only its expected readers', async () => {
    expect(await findQueryReaders(spec)).toEqual(readers);
  });

  test('is denied above the query limit', async () => {
    expect(await findQueryReaders({ ...spec, limit: LIMITS.queryLimit + 1 })).toEqual([]);
  });
});

test('a target cannot list the reports about them', async () => {
  expect(
    await findQueryReaders({ collection: 'reports', where: [['targetId', '==', 'otherParty']], limit: 1 }),
  ).toEqual([]);
});

test('a moderator cannot get a case about themselves', async () => {
  expect(
    await findAllowedActors((firestore) => getDoc(doc(firestore, 'reportCases/caseAboutModerator'))),
  ).toEqual([]);
});

test('a moderator cannot list the reports in a case about themselves', async () => {
  expect(await findQueryReaders(buildCaseReportsQuery('caseAboutModerator'))).toEqual([]);
});

test('a suspended moderator is denied at once, with their old token', async () => {
  await seedDocument('users/moderator', { role: 'moderator', suspended: true });
  onTestFinished(() => seedDocument('users/moderator', { role: 'moderator', suspended: false }));
  expect(await findQueryReaders(buildReportQueueQuery())).toEqual([]);
});
