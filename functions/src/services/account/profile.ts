import { attachPhotos, detachPhotos } from '@/functions/src/services/photos/attachments';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { buildNameKeywords } from '@/shared/account/nameKeywords';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { foldText } from '@/shared/text/foldText';

export async function saveProfile(
  unit: UnitOfWork,
  memberId: string,
  { displayName, country, avatarUrl, bio, interests }: CommandInput<'saveProfile'>,
): Promise<EmptyResult> {
  const user = await unit.get('users', memberId);
  const documentPath = `users/${memberId}`;
  if (user?.avatarUrl && user.avatarUrl !== avatarUrl)
    await detachPhotos(unit, [user.avatarUrl], documentPath);
  if (avatarUrl)
    await attachPhotos(unit, [avatarUrl], { ownerId: memberId, documentPath, audience: 'public' });

  const visibility = user?.visibility ?? 'public';
  unit.set('users', {
    id: memberId,
    visibility,
    ratingAvg: 0,
    ratingCount: 0,
    completedDealCount: 0,
    role: 'member',
    suspended: false,
    createdAt: unit.now,
    ...user,
    displayName,
    nameKeywords: buildNameKeywords(displayName),
    country,
    avatarUrl,
  });
  unit.set('profiles', { id: memberId, bio, interests, interestKeys: interests.map(foldText), visibility });
  return {};
}

export function setVisibility(
  unit: UnitOfWork,
  memberId: string,
  { visibility }: CommandInput<'setVisibility'>,
): EmptyResult {
  unit.update('users', memberId, { visibility });
  unit.patch('profiles', memberId, { visibility });
  return {};
}
