import { Redirect } from 'expo-router';
import { type ReactElement, use, useEffect } from 'react';

import { AppStack } from '@/components/shell/AppStack';
import { MemberIdContext } from '@/contexts/MemberIdContext';
import { usePendingLink } from '@/hooks/account/pendingLink';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

export default function SignedOutLayout(): ReactElement {
  const memberId = use(MemberIdContext);
  const pendingHref = usePendingLink((state) => state.href);
  useEffect(() => {
    if (!memberId) usePendingLink.setState({ isRecording: true });
  }, [memberId]);
  return memberId ? <Redirect href={pendingHref ?? '/'} /> : <AppStack />;
}
