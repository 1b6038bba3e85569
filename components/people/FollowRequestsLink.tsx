import type { ReactElement } from 'react';

import { LinkRow } from '@/components/account/LinkRow';
import { RowGroup } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import { buildFollowersQuery } from '@/shared/people/queries';

/** Renders nothing while no request is pending. */
export function FollowRequestsLink(): ReactElement | null {
  const { items, hasMore } = useLiveList(buildFollowersQuery(useMemberId(), 'pending'));
  if (items.length === 0) return null;
  return (
    <RowGroup>
      <LinkRow
        href="/people/requests"
        icon="person-add-outline"
        title="Follow requests"
        value={`${items.length}${hasMore ? '+' : ''}`}
      />
    </RowGroup>
  );
}
