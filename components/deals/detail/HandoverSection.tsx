import { type ReactElement, useState } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { LocalTimeField } from '@/components/deals/LocalTimeField';
import { HandoverTerms } from '@/components/deals/terms/HandoverTerms';
import { Button, Card, RouteLine, Section, Sheet, showToast, Text } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import type { Deal } from '@/shared/deals/documents';
import { getMeetingTime } from '@/shared/deals/terms';
import { formatOrigin } from '@/shared/listings/format';

function NewMeetingSheet({ deal, onClose }: { deal: Deal; onClose: () => void }): ReactElement {
  const proposeMeeting = useCommand('proposeMeeting');
  const currentLocalTime = getMeetingTime(deal).localTime;
  const [localTime, setLocalTime] = useState(currentLocalTime);

  async function sendProposal(): Promise<void> {
    if (!(await proposeMeeting.run({ dealId: deal.id, localTime }))) return;
    showToast('New time proposed', 'success');
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="New meeting time"
      footer={
        <CommandButton
          label="Propose this time"
          command={proposeMeeting}
          isDisabled={localTime === currentLocalTime}
          onPress={() => void sendProposal()}
        />
      }
    >
      <Text tone="secondary">
        Has a flight moved? The new time counts once you both agree. The price and the reward stay the same.
      </Text>
      <LocalTimeField value={localTime} onChange={setLocalTime} city={deal.destCity} />
    </Sheet>
  );
}

export function HandoverSection({ deal }: { deal: Deal }): ReactElement {
  const { isAllowed } = useDealFlow(deal);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title="Handover">
      <Card>
        <RouteLine from={formatOrigin(deal.originCountry)} to={deal.destCity} />
        <HandoverTerms
          terms={{ ...deal, handoverLocalTime: getMeetingTime(deal).localTime }}
          previousTerms={deal}
          city={deal.destCity}
        />
        {isAllowed('proposeMeeting') && (
          <Button
            label="Propose a new time"
            variant="secondary"
            isCompact
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Card>
      {isSheetOpen && <NewMeetingSheet deal={deal} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
