import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MessageComposer } from '@/components/chat/MessageComposer';
import { MainButton } from '@/components/deals/detail/MainButton';
import { ProposeTermsButton } from '@/components/deals/ProposeTermsButton';
import { Notice } from '@/components/ui';
import { type ReadOnlyReason, useReadOnlyReason } from '@/hooks/chat/useReadOnlyReason';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import type { ThreadAddress } from '@/shared/chat/thread';
import type { Deal } from '@/shared/deals/documents';
import { getMainAction } from '@/shared/deals/guidance';

const READ_ONLY_MESSAGES: Record<ReadOnlyReason, string> = {
  memberDeleted: 'This member has left Valisa, so you cannot send messages here.',
  memberBlocked: 'You have blocked this member. Unblock them on their profile to send messages.',
  suspended: 'Your account is suspended, so you cannot start a new chat.',
};

/** The member's next step on `deal`. A pending proposal is answered on its own card. */
function NextStepButton({ deal }: { deal: Deal }): ReactElement | null {
  const { role, now } = useDealFlow(deal);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const mainAction = getMainAction(deal, role, now);
  if (!mainAction) return null;
  return (
    // Hidden rather than unmounted: it holds the terms sheet, whose fields open the keyboard too.
    <View className={isKeyboardVisible ? 'hidden' : 'flex'}>
      {deal.state === 'negotiating' ? (
        <ProposeTermsButton deal={deal} isCompact />
      ) : (
        <MainButton deal={deal} action={mainAction} />
      )}
    </View>
  );
}

interface ThreadFooterProps {
  thread: ThreadAddress;
  otherMemberId: string;
  deal: Deal | null;
}

export function ThreadFooter({ thread, otherMemberId, deal }: ThreadFooterProps): ReactElement {
  const readOnlyReason = useReadOnlyReason(otherMemberId, deal);
  if (readOnlyReason)
    return <Notice tone="neutral" icon="lock-closed-outline" message={READ_ONLY_MESSAGES[readOnlyReason]} />;
  return (
    <>
      {deal?.isActive && <NextStepButton deal={deal} />}
      <MessageComposer thread={thread} />
    </>
  );
}
