import { expect } from 'vitest';

import { selectNameKeyword } from '@/shared/account/nameKeywords';
import { buildMemberSearchQuery } from '@/shared/people/queries';
import { markSuspended, test } from '@/test/functions/people/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';

async function searchNames(server: TestBackend, query: string) {
  const users = await server.runUnit((unit) =>
    unit.query(buildMemberSearchQuery(selectNameKeyword(query) ?? '')),
  );
  return users.map(({ displayName }) => displayName);
}

test.for(['joao', ' JOÃO ', 'conceic', 'conceicao jo'])(
  '"%s" finds João Conceição',
  async (query, { server }) => {
    await server.createMember({ displayName: 'João Conceição' });
    await server.createMember({ displayName: 'Joana Costa' });
    expect(await searchNames(server, query)).toEqual(['João Conceição']);
  },
);

test('the search omits a suspended member', async ({ server, kenji }) => {
  await markSuspended(server, kenji);
  expect(await searchNames(server, 'Kenji')).toEqual([]);
});
