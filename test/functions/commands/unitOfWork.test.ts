import { setTimeout as sleep } from 'node:timers/promises';

import { Transaction } from 'firebase-admin/firestore';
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

test('a read that fails because its transaction was closed reruns the work', async ({ server }) => {
  const error = Object.assign(new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'), {
    code: 3,
  });
  const work = vi.fn().mockRejectedValueOnce(error).mockResolvedValue('committed');

  expect(await server.runUnit(work)).toBe('committed');
});

test('any other invalid argument fails without a rerun', async ({ server }) => {
  const error = Object.assign(new Error('3 INVALID_ARGUMENT: Entity is too big.'), { code: 3 });
  const work = vi.fn().mockRejectedValue(error);

  await expect(server.runUnit(work)).rejects.toBe(error);
  expect(work).toHaveBeenCalledOnce();
});

test('a refusal waits for a read in flight before the transaction ends', async ({ server }) => {
  const events: string[] = [];
  vi.spyOn(Transaction.prototype, 'get').mockImplementation(async () => {
    await sleep(50);
    events.push('read finished');
    return { docs: [] } as never;
  });

  const work = server.runUnit((unit) =>
    Promise.all([
      unit.query({ collection: 'rateLimitCounters', where: [], limit: 1 }),
      Promise.resolve().then(() => throwRefusal('notFound')),
    ]),
  );
  await expectRefusal(work, 'notFound');
  events.push('transaction ended');

  expect(events).toEqual(['read finished', 'transaction ended']);
});

test('a read cannot start after its unit of work has ended', async ({ server }) => {
  const endedUnit = await server.runUnit((unit) => unit);
  await expect(endedUnit.get('rateLimitCounters', COUNTER.id)).rejects.toThrow(
    'after its unit of work had ended',
  );
});
