import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { recordPendingLink } from '@/hooks/account/pendingLink';

/** Opens Welcome. The route of a link opens again after the sign-in. */
export function SignInRedirect(): ReactElement {
  const [href] = useState(useUnstableGlobalHref());
  useEffect(() => recordPendingLink(href), [href]);
  return <Redirect href="/welcome" />;
}
