import { type ReactElement, use, useEffect } from 'react';

import { MemberRoutes } from '@/components/shell/MemberRoutes';
import { SignInRedirect } from '@/components/shell/SignInRedirect';
import { MemberIdContext } from '@/contexts/MemberIdContext';
import { usePendingLink } from '@/hooks/account/pendingLink';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

export default function MemberLayout(): ReactElement {
  const memberId = use(MemberIdContext);
  useEffect(() => {
    if (memberId) usePendingLink.setState({ isRecording: false });
  }, [memberId]);
  return memberId ? <MemberRoutes key={memberId} /> : <SignInRedirect />;
}
