import type { UnitOfWork } from '@/functions/src/store/unitOfWork';

/** Reads `profiles` rather than `users`, which deal commands write, so that the read lock never delays a deal. */
export async function hasAccount(unit: UnitOfWork, memberId: string): Promise<boolean> {
  return (await unit.get('profiles', memberId)) !== null;
}
