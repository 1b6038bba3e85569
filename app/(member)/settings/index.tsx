import { type ReactElement, useState } from 'react';

import { LinkRow } from '@/components/account/LinkRow';
import { VISIBILITY_OPTIONS } from '@/components/account/settings/visibilityOptions';
import { SignOutSheet } from '@/components/account/SignOutSheet';
import { ListRow, RowGroup, Screen } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useSignInDetails } from '@/hooks/account/useSignInDetails';
import { useMemberCard } from '@/hooks/people/useMemberCard';

export default function SettingsRoute(): ReactElement {
  const { user } = useMemberCard(useMemberId());
  const details = useSignInDetails();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen title="Settings and privacy">
      <RowGroup title="Account">
        <LinkRow href="/settings/profile" icon="person-outline" title="Edit profile" />
        <LinkRow
          href="/settings/email"
          icon="mail-outline"
          title="E-mail"
          subtitle={details?.email ?? undefined}
          value={details?.hasVerifiedEmail === false ? 'Not verified' : undefined}
        />
        {details?.hasPassword !== false && (
          <LinkRow href="/settings/password" icon="key-outline" title="Change password" />
        )}
        <LinkRow href="/settings/notifications" icon="notifications-outline" title="Notifications" />
      </RowGroup>
      <RowGroup title="Privacy">
        <LinkRow
          href="/settings/visibility"
          icon="eye-outline"
          title="Profile visibility"
          value={user ? VISIBILITY_OPTIONS[user.visibility].title : undefined}
        />
        <LinkRow href="/people/blocked" icon="ban-outline" title="Blocked members" />
        <LinkRow href="/reports" icon="flag-outline" title="My reports" />
        <LinkRow href="/settings/export" icon="download-outline" title="Export my data" />
      </RowGroup>
      <RowGroup>
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => setIsSignOutOpen(true)} />
        <LinkRow href="/settings/delete-account" icon="trash-outline" title="Delete account" isDestructive />
      </RowGroup>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
