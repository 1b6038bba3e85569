import { expect } from 'vitest';

import { createSweepTask } from '@/functions/src/services/sweepTask';
import { test } from '@/test/functions/support/fixtures';

test('a sweep task pages through its backlog past a document that fails', async ({ server }) => {
  await server.runUnit((unit) => {
    for (const id of ['a', 'b', 'c', 'd', 'e'])
      unit.set('rateLimitCounters', { id, ownerId: id, count: 1, deleteAt: 1 });
  });
  const processedIds: string[] = [];
  const runTask = createSweepTask({
    name: 'counters',
    buildQuery: () => ({ collection: 'rateLimitCounters', where: [], limit: 2 }),
    async processDocument(_backend, _now, { id }) {
      if (id === 'b') throw new Error('Document "b" is malformed');
      processedIds.push(id);
    },
  });

  expect(await runTask(server.backend, server.getTime())).toBe(1);
  expect(processedIds).toEqual(['a', 'c', 'd', 'e']);
});
