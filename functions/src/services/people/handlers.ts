import type { HandlerTable } from '@/functions/src/commands/handler';
import { blockMember, unblockMember } from '@/functions/src/services/people/blocks';
import {
  approveFollower,
  followMember,
  removeFollower,
  unfollowMember,
} from '@/functions/src/services/people/follows';
import { suggestMembers } from '@/functions/src/services/people/suggestMembers';
import type { peopleCommands } from '@/shared/people/commands';

export const peopleHandlers: HandlerTable<typeof peopleCommands> = {
  followMember,
  unfollowMember,
  approveFollower,
  removeFollower,
  blockMember,
  unblockMember,
  suggestMembers,
};
