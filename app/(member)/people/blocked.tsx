import type { ReactElement } from 'react';

import { MemberActionRow } from '@/components/people/MemberActionRow';
import { MemberCommandButton } from '@/components/people/MemberCommandButton';
import { EmptyState, navigateBack, PagedList, Screen } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';

export default function BlockedMembersRoute(): ReactElement {
  const { data: blockList, ...status } = useLiveDocument('blockLists', useMemberId());
  const blockedIds = [...(blockList?.blockedIds ?? [])].reverse();
  return (
    <Screen title="Blocked members" body="fixed">
      <PagedList
        layout="rows"
        list={{ ...status, items: blockedIds }}
        getKey={(memberId) => memberId}
        renderItem={(memberId) => (
          <MemberActionRow memberId={memberId}>
            <MemberCommandButton
              commandName="unblockMember"
              memberId={memberId}
              label="Unblock"
              variant="secondary"
            />
          </MemberActionRow>
        )}
        empty={
          <EmptyState
            icon="ban-outline"
            title="Nobody is blocked"
            message="You can block a member from their profile. It ends messages, follows and new deals between you."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}
