import assert from 'node:assert/strict';

import type { Deal } from '@/shared/deals/documents';
import { test as serverTest } from '@/test/functions/support/fixtures';
import type { TestMember } from '@/test/functions/support/testMember';

interface DealFixtures {
  buyer: TestMember;
  traveler: TestMember;
  /** A third member, as a rival or as a stranger. */
  otherMember: TestMember;
  readDeal: (dealId: string) => Promise<Deal>;
}

export const test = serverTest.extend<DealFixtures>({
  buyer: async ({ server }, provide) => provide(await server.createMember()),
  traveler: async ({ server }, provide) => provide(await server.createMember()),
  otherMember: async ({ server }, provide) => provide(await server.createMember()),
  readDeal: ({ server }, provide) =>
    provide(
      async (dealId) => (await server.readDocument('deals', dealId)) ?? assert.fail(`No deal ${dealId}`),
    ),
});
