import type { ReactElement } from 'react';

import { returnToDeal } from '@/components/deals/returnToDeal';
import { EmptyState, Screen } from '@/components/ui';
import type { Refusal } from '@/shared/refusals';

interface StepUnavailableProps {
  screenTitle: string;
  dealId: string;
  refusal: Refusal;
}

/** Replaces the screen of a deal step that the flow does not allow the member to take. */
export function StepUnavailable({ screenTitle, dealId, refusal }: StepUnavailableProps): ReactElement {
  return (
    <Screen title={screenTitle}>
      <EmptyState
        icon="hand-left-outline"
        title="Nothing to do here"
        message={refusal.message}
        action={{ label: 'Back to the deal', onPress: () => returnToDeal(dealId) }}
      />
    </Screen>
  );
}
