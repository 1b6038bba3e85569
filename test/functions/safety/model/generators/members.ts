import { isEmptyBalance } from '@/functions/src/services/money/ledger/wallets';
import type { accountCommands } from '@/shared/account/commands';
import type { chatCommands } from '@/shared/chat/commands';
import type { peopleCommands } from '@/shared/people/commands';
import type { photoCommands } from '@/shared/photos/commands';
import { targetFundedDeal } from '@/test/functions/safety/model/generators/deals';
import {
  defineTarget,
  findUnattachedPhoto,
  type GeneratorTable,
  targetMember,
} from '@/test/functions/safety/model/generators/generator';
import { DISPLAY_NAME, pickMemberId } from '@/test/functions/safety/model/world';

type MemberCommands = typeof accountCommands &
  typeof chatCommands &
  typeof peopleCommands &
  typeof photoCommands;

/** Mostly a member whose money is settled but can still arrive or come back. */
const targetLeavingMember = defineTarget('users', ({ id, role }, { store, random }) => {
  const isSettled = Object.values(store.find('wallets', id)?.balances ?? {}).every(isEmptyBalance);
  const hasMoneyHistory = [...store.list('payouts'), ...store.list('transfers')].some(
    ({ ownerId }) => ownerId === id,
  );
  return role === 'member' && random.pickBoolean(isSettled && hasMoneyHistory ? 0.5 : 0.02);
});
const targetFollow = defineTarget('follows');
const targetBlock = defineTarget('blocks');

const emptyInputGenerator = targetMember(1, ({ id }) => [id, {}]);
const otherMemberGenerator = targetMember(1, ({ id }, world) => [id, { memberId: pickMemberId(world) }]);
const followerGenerator = targetFollow(2, ({ followeeId, followerId }) => [
  followeeId,
  { memberId: followerId },
]);

export const memberGenerators: GeneratorTable<MemberCommands> = {
  saveProfile: targetMember(1, ({ id }) => [
    id,
    { displayName: DISPLAY_NAME, country: 'BR', interests: ['Tea'] },
  ]),
  setVisibility: targetMember(1, ({ id }, { random }) => [
    id,
    { visibility: random.pickItem(['public', 'followers']) },
  ]),
  createDataExport: emptyInputGenerator,
  checkAccountDeletion: emptyInputGenerator,
  deleteAccount: targetLeavingMember(12, ({ id }) => [id, {}]),
  uploadPhoto: targetFundedDeal(16, ({ travelerId }, world) =>
    findUnattachedPhoto(world, travelerId)
      ? undefined
      : [travelerId, { photoId: `${travelerId}_${world.random.createHex()}`, base64: world.photoBase64 }],
  ),
  sendTextMessage: targetMember(1, ({ id }, world) => [
    id,
    { thread: { recipientId: pickMemberId(world) }, messageId: world.random.createHex(), text: 'Hello' },
  ]),
  sendPhotoMessage: targetFundedDeal(6, ({ id, travelerId }, world) => {
    const photo = findUnattachedPhoto(world, travelerId);
    return (
      photo && [
        travelerId,
        { thread: { dealId: id }, messageId: world.random.createHex(), photoId: photo.id },
      ]
    );
  }),
  suggestMembers: emptyInputGenerator,
  followMember: otherMemberGenerator,
  unfollowMember: targetFollow(1, ({ followerId, followeeId }) => [followerId, { memberId: followeeId }]),
  approveFollower: followerGenerator,
  removeFollower: followerGenerator,
  blockMember: otherMemberGenerator,
  unblockMember: targetBlock(2, ({ ownerId, blockedId }) => [ownerId, { memberId: blockedId }]),
};
