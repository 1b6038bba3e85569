import { type ReactElement, use, useState } from 'react';

import { MemberRoutes } from '@/components/shell/MemberRoutes';
import { SignInRedirect } from '@/components/shell/SignInRedirect';
import { MemberIdContext } from '@/contexts/MemberIdContext';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

export default function MemberLayout(): ReactElement {
  const memberId = use(MemberIdContext);
  // After a sign-out, the next member must not land on the previous member's screen.
  const [wasOpenedSignedOut] = useState(memberId === null);
  return memberId ? <MemberRoutes key={memberId} /> : <SignInRedirect keepsLink={wasOpenedSignedOut} />;
}
