import type { ReactElement } from 'react';

import { LinkRow } from '@/components/account/LinkRow';
import { VISIBILITY_OPTIONS } from '@/components/account/settings/visibilityOptions';
import { RefusalNotice } from '@/components/commands/RefusalNotice';
import { ChoiceRow, RowGroup, Screen } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useCommand } from '@/hooks/commands/useCommand';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { useIsOffline } from '@/hooks/useIsOffline';
import { REFUSALS } from '@/shared/refusals';

const FOOTNOTE =
  'Either way, members see your name, photo, country and rating, and the trips and listings you publish.';

export default function VisibilityRoute(): ReactElement {
  const { user } = useMemberCard(useMemberId());
  const command = useCommand('setVisibility');
  const isOffline = useIsOffline();
  return (
    <Screen title="Profile visibility">
      <RowGroup
        title="Who sees your full profile"
        role="radiogroup"
        footnote={isOffline ? REFUSALS.offline : FOOTNOTE}
      >
        {Object.values(VISIBILITY_OPTIONS).map(({ visibility, ...rowProps }) => (
          <ChoiceRow
            key={visibility}
            {...rowProps}
            isSelected={user?.visibility === visibility}
            isDisabled={isOffline || command.isPending}
            onPress={() => void command.run({ visibility })}
          />
        ))}
      </RowGroup>
      <RefusalNotice refusal={command.refusal} />
      {user?.visibility === 'followers' && (
        <RowGroup>
          <LinkRow href="/people/requests" icon="person-add-outline" title="Follow requests" />
        </RowGroup>
      )}
    </Screen>
  );
}
