import { expect, vi } from 'vitest';

import { throwRefusal } from '@/shared/refusals';
import { expectRefusal, test } from '@/test/functions/support/fixtures';

const COUNTER = { id: 'counter', ownerId: 'member', count: 1, deleteAt: 1_900_000_000_000 };

test('a read after a write returns the written document', async ({ server }) => {
  const counter = await server.runUnit((unit) => {
    unit.set('rateLimitCounters', COUNTER);
    return unit.get('rateLimitCounters', COUNTER.id);
  });
  expect(counter).toEqual(COUNTER);
});

test('a refusal discards the writes and the after-commit effects', async ({ server }) => {
  const effect = vi.fn();
  const work = server.runUnit((unit) => {
    unit.set('rateLimitCounters', COUNTER);
    unit.afterCommit(effect);
    throwRefusal('notFound');
  });

  await expectRefusal(work, 'notFound');
  expect(await server.readCollection('rateLimitCounters')).toEqual([]);
  expect(effect).not.toHaveBeenCalled();
});

test('deleteAt is stored as a Timestamp, which the TTL policy needs', async ({ server }) => {
  await server.runUnit((unit) => unit.set('rateLimitCounters', COUNTER));
  const snapshot = await server.backend.firestore.doc('rateLimitCounters/counter').get();
  expect(snapshot.get('deleteAt').toMillis()).toBe(COUNTER.deleteAt);
});
