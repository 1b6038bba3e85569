import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/account/LinkRow';
import { InboxBell } from '@/components/inbox/InboxBell';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { FollowRequestsLink } from '@/components/people/FollowRequestsLink';
import { FollowCountsRow } from '@/components/people/profile/FollowCountsRow';
import { MemberSummary } from '@/components/people/profile/MemberSummary';
import { Button, IconButton, RowGroup, Screen } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useMemberCard } from '@/hooks/people/useMemberCard';

export default function ProfileRoute(): ReactElement {
  const memberId = useMemberId();
  const { user } = useMemberCard(memberId);
  const actions = (
    <>
      <IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />
      <InboxBell />
    </>
  );
  return (
    <Screen header="tab" title="Profile" actions={actions}>
      <SuspensionNotice />
      {user && <MemberSummary user={user} />}
      <FollowCountsRow memberId={memberId} />
      <Button
        label="Edit profile"
        variant="secondary"
        isCompact
        onPress={() => router.push('/settings/profile')}
      />
      <FollowRequestsLink />
      {user?.role === 'moderator' && !user.suspended && (
        <RowGroup>
          <LinkRow
            href="/admin"
            icon="shield-checkmark-outline"
            title="Admin"
            subtitle="Disputes, reports and money"
          />
        </RowGroup>
      )}
      <RowGroup title="Marketplace">
        <LinkRow href="/wallet" icon="wallet-outline" title="Wallet" />
        <LinkRow href="/listings/mine" icon="pricetags-outline" title="My listings" />
        <LinkRow href="/listings/saved" icon="heart-outline" title="Saved listings" />
        <LinkRow href="/people/saved-searches" icon="bookmark-outline" title="Saved searches" />
      </RowGroup>
      <RowGroup title="Community">
        <LinkRow
          href="/people"
          icon="people-outline"
          title="People"
          subtitle="Your feed, and members like you"
        />
        <LinkRow href={`/people/${memberId}`} icon="person-circle-outline" title="My public profile" />
      </RowGroup>
      <RowGroup>
        <LinkRow href="/settings" icon="settings-outline" title="Settings and privacy" />
        <LinkRow href="/help" icon="help-circle-outline" title="Help" />
      </RowGroup>
    </Screen>
  );
}
