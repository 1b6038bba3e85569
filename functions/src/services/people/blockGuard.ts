import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { throwRefusal } from '@/shared/refusals';

/** Refuses when either member has blocked the other, without saying which. */
export async function assertNotBlocked(unit: UnitOfWork, firstId: string, secondId: string): Promise<void> {
  const blocks = await Promise.all([
    unit.get('blocks', `${firstId}_${secondId}`),
    unit.get('blocks', `${secondId}_${firstId}`),
  ]);
  if (blocks.some(Boolean)) throwRefusal('memberUnavailable');
}
