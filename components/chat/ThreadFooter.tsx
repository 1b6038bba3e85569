import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MessageComposer } from '@/components/chat/MessageComposer';
import { ProposeTermsButton } from '@/components/deals/ProposeTermsButton';
import { Notice } from '@/components/ui';
import { type ThreadClosure, useThreadClosure } from '@/hooks/chat/useThreadClosure';
import type { ThreadAddress } from '@/shared/chat/thread';
import type { Deal } from '@/shared/deals/documents';

const CLOSURE_MESSAGES: Record<ThreadClosure, string> = {
  memberDeleted: 'This member has left Valisa, so you cannot send messages here.',
  memberBlocked: 'You have blocked this member. Unblock them on their profile to send messages.',
  suspended: 'Your account is suspended, so you cannot start a new chat.',
};

interface ThreadFooterProps {
  thread: ThreadAddress;
  otherMemberId: string;
  deal: Deal | null;
}

export function ThreadFooter({ thread, otherMemberId, deal }: ThreadFooterProps): ReactElement {
  const closure = useThreadClosure(otherMemberId, deal);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (closure)
    return <Notice tone="neutral" icon="lock-closed-outline" message={CLOSURE_MESSAGES[closure]} />;
  return (
    <>
      {deal?.state === 'negotiating' && (
        // Hidden rather than unmounted: it holds the terms sheet, whose fields open the keyboard too.
        <View className={isKeyboardVisible ? 'hidden' : 'flex'}>
          <ProposeTermsButton deal={deal} isCompact />
        </View>
      )}
      <MessageComposer thread={thread} />
    </>
  );
}
