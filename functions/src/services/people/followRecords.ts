import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Follow } from '@/shared/people/documents';
import { getRelationId } from '@/shared/people/relationId';

type CountField = 'followerCount' | 'followingCount';

async function incrementCount(unit: UnitOfWork, id: string, field: CountField): Promise<void> {
  const counts = (await unit.get('followCounts', id)) ?? { id, followerCount: 0, followingCount: 0 };
  unit.set('followCounts', { ...counts, [field]: counts[field] + 1 });
}

/** The counts of a deleted account no longer exist, and are not recreated. */
async function decrementCount(unit: UnitOfWork, id: string, field: CountField): Promise<void> {
  const counts = await unit.get('followCounts', id);
  if (counts) unit.update('followCounts', id, { [field]: counts[field] - 1 });
}

/** Writes an approved follow and counts it. The follow must not be approved already. */
export async function createApprovedFollow(
  unit: UnitOfWork,
  followerId: string,
  followeeId: string,
): Promise<void> {
  unit.set('follows', { ...buildPendingFollow(followerId, followeeId, unit.now), status: 'approved' });
  await Promise.all([
    incrementCount(unit, followerId, 'followingCount'),
    incrementCount(unit, followeeId, 'followerCount'),
  ]);
}

export function buildPendingFollow(followerId: string, followeeId: string, createdAt: number): Follow {
  return { id: getRelationId(followerId, followeeId), followerId, followeeId, status: 'pending', createdAt };
}

/** Deletes a follow or a follow request, if there is one, and corrects the counts. */
export async function deleteFollow(unit: UnitOfWork, followerId: string, followeeId: string): Promise<void> {
  const follow = await unit.get('follows', getRelationId(followerId, followeeId));
  if (!follow) return;
  unit.delete('follows', follow.id);
  if (follow.status === 'pending') return;
  await Promise.all([
    decrementCount(unit, followerId, 'followingCount'),
    decrementCount(unit, followeeId, 'followerCount'),
  ]);
}
