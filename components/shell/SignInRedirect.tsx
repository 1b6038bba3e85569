import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { usePendingLink } from '@/hooks/account/pendingLink';

/** Opens Welcome. With `keepsLink`, the current route opens again after the sign-in. */
export function SignInRedirect({ keepsLink }: { keepsLink: boolean }): ReactElement {
  const [href] = useState(useUnstableGlobalHref());
  useEffect(() => usePendingLink.setState({ href: keepsLink ? href : null }), [href, keepsLink]);
  return <Redirect href="/welcome" />;
}
