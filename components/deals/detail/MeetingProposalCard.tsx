import type { ReactElement } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { Card, Text } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import { formatLocalTime } from '@/shared/calendar/format';
import type { Deal } from '@/shared/deals/documents';
import { getOtherRole } from '@/shared/deals/roles';

/** A proposed meeting time, which the other party accepts or declines and its proposer may take back. */
export function MeetingProposalCard({ deal, localTime }: { deal: Deal; localTime: string }): ReactElement {
  const { role, isAllowed } = useDealFlow(deal);
  const accept = useCommand('answerMeeting');
  const dismiss = useCommand('answerMeeting');
  const isOwnProposal = deal.pendingMeeting?.proposedBy === role;
  const input = { dealId: deal.id, localTime };
  return (
    <Card tone="warning">
      <Text variant="bodyStrong">
        {isOwnProposal ? 'You' : `The ${getOtherRole(role)}`} proposed a new meeting time
      </Text>
      <Text>{formatLocalTime(localTime, deal.destCity)}</Text>
      {isAllowed('acceptMeeting') && (
        <CommandButton
          label="Accept new time"
          variant="secondary"
          command={accept}
          onPress={() => void accept.run({ ...input, isAccepted: true })}
        />
      )}
      <CommandButton
        label="Keep the current time"
        variant="quiet"
        isCompact
        command={dismiss}
        onPress={() => void dismiss.run({ ...input, isAccepted: false })}
      />
    </Card>
  );
}
