import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { DURATIONS, RATE_LIMITS, type RateLimitName } from '@/shared/limits';
import { throwRefusal } from '@/shared/refusals';

export function getRateLimitCounterId(memberId: string, name: RateLimitName): string {
  return `${memberId}_${name}`;
}

/** Counts one action in the member's current window, and refuses when the window is full. */
export async function consumeRateLimit(
  unit: UnitOfWork,
  memberId: string,
  name: RateLimitName,
): Promise<void> {
  const id = getRateLimitCounterId(memberId, name);
  const counter = await unit.get('rateLimitCounters', id);
  if (!counter || counter.deleteAt <= unit.now) {
    unit.set('rateLimitCounters', {
      id,
      ownerId: memberId,
      count: 1,
      deleteAt: unit.now + DURATIONS.rateLimitWindow,
    });
    return;
  }
  if (counter.count >= RATE_LIMITS[name].maxCount) throwRefusal('rateLimitReached', name);
  unit.update('rateLimitCounters', id, { count: counter.count + 1 });
}
