import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CommandButton } from '@/components/commands/CommandButton';
import { RefusalNotice } from '@/components/commands/RefusalNotice';
import { ProposeTermsButton } from '@/components/deals/ProposeTermsButton';
import { Button } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { Deal } from '@/shared/deals/documents';

/** Accept, Counter and Decline, for the party who has to answer the proposal. */
export function ProposalButtons({ deal, proposalId }: { deal: Deal; proposalId: string }): ReactElement {
  const isOffline = useIsOffline();
  const accept = useCommand('acceptTerms');
  const reject = useCommand('rejectTerms');
  const input = { dealId: deal.id, proposalId };
  return (
    <View className="gap-2">
      <RefusalNotice refusal={reject.refusal} onRetry={() => void reject.run(input)} />
      <CommandButton
        label="Accept"
        command={accept}
        isDisabled={reject.isPending}
        onPress={() => void accept.run(input)}
      />
      <View className="flex-row flex-wrap gap-2">
        <ProposeTermsButton deal={deal} label="Counter" isCompact className="grow" />
        <Button
          label="Decline"
          variant="quietDanger"
          isCompact
          className="grow"
          isLoading={reject.isPending}
          isDisabled={isOffline || accept.isPending}
          onPress={() => void reject.run(input)}
        />
      </View>
    </View>
  );
}
