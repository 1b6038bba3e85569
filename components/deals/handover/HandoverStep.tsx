import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { StepUnavailable } from '@/components/deals/StepUnavailable';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import type { Deal } from '@/shared/deals/documents';

interface HandoverStepProps {
  deal: Deal;
  action: 'issueHandoverCode' | 'confirmHandover';
  screenTitle: string;
  children: ReactElement;
}

/** Renders `children` while the member may take `action`, and leads to Rating once the deal is delivered. */
export function HandoverStep({ deal, action, screenTitle, children }: HandoverStepProps): ReactElement {
  const { isAllowed, findRefusal } = useDealFlow(deal);
  if (isAllowed('rate')) return <Redirect href={`/deals/${deal.id}/rating`} />;
  const refusal = findRefusal(action);
  return refusal ? (
    <StepUnavailable screenTitle={screenTitle} dealId={deal.id} refusal={refusal} />
  ) : (
    children
  );
}
