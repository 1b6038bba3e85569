import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { getRelationId } from '@/shared/people/relationId';
import { throwRefusal } from '@/shared/refusals';

export async function hasBlockBetween(unit: UnitOfWork, firstId: string, secondId: string): Promise<boolean> {
  const blocks = await Promise.all([
    unit.get('blocks', getRelationId(firstId, secondId)),
    unit.get('blocks', getRelationId(secondId, firstId)),
  ]);
  return blocks.some(Boolean);
}

/** Refuses when either member has blocked the other, without saying which. */
export async function assertNotBlocked(unit: UnitOfWork, firstId: string, secondId: string): Promise<void> {
  if (await hasBlockBetween(unit, firstId, secondId)) throwRefusal('memberUnavailable');
}
