import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ThreadScreen } from '@/components/chat/ThreadScreen';
import { useMemberId } from '@/contexts/MemberIdContext';
import { idSchema } from '@/shared/store/id';

export default function DirectChatRoute(): ReactElement {
  const ownId = useMemberId();
  const otherMemberId = idSchema.safeParse(useLocalSearchParams().memberId).data;
  if (!otherMemberId || otherMemberId === ownId) return <Redirect href="/chats" />;
  return <ThreadScreen key={otherMemberId} otherMemberId={otherMemberId} deal={null} />;
}
