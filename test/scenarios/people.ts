import type { CommandClient } from '@/test/support/commandClient';

export async function followMember(follower: CommandClient, followee: CommandClient) {
  await follower.runCommand('followMember', { memberId: followee.id });
}

/** Makes the profile of `followee` followers-only, and leaves the request of `follower` pending. */
export async function requestFollow(follower: CommandClient, followee: CommandClient) {
  await followee.runCommand('setVisibility', { visibility: 'followers' });
  await followMember(follower, followee);
}

export async function blockMember(owner: CommandClient, blockedMember: CommandClient) {
  await owner.runCommand('blockMember', { memberId: blockedMember.id });
}
