import type { ReactElement } from 'react';

import { CurrentEmailCard } from '@/components/account/settings/CurrentEmailCard';
import { EmailChangeForm } from '@/components/account/settings/EmailChangeForm';
import { ListSkeleton, Notice, Screen, Section } from '@/components/ui';
import { useSignInDetails } from '@/hooks/account/useSignInDetails';

export default function EmailRoute(): ReactElement {
  const details = useSignInDetails();
  if (!details) {
    return (
      <Screen title="E-mail">
        <ListSkeleton layout="rows" count={2} />
      </Screen>
    );
  }
  return (
    <Screen title="E-mail">
      {details.email !== null && (
        <CurrentEmailCard email={details.email} isVerified={details.hasVerifiedEmail} />
      )}
      {details.hasPassword ? (
        <Section title="Change it" description="We send a link to the new address to make sure it is yours.">
          <EmailChangeForm />
        </Section>
      ) : (
        <Notice
          icon="logo-apple"
          message="You sign in with Apple, so your e-mail comes from your Apple ID."
        />
      )}
    </Screen>
  );
}
