import { expect, test } from 'vitest';

import { buildReadOnlyAccess, setUpRulesEnvironment } from '@/test/rules/support/rulesEnvironment';

const rules = setUpRulesEnvironment();

test.each([
  'commandReceipts',
  'rateLimitCounters',
  'downloadGrants',
  'dealCancellations',
  'locks',
  'photos',
  'photoFiles',
  'unknownCollection',
])('no client reads or writes %s', async (collection) => {
  const access = await rules.findDocumentAccess(`${collection}/owner`, { ownerId: 'owner' });
  expect(access).toEqual(buildReadOnlyAccess([]));
});
