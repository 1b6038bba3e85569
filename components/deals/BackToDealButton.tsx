import type { ReactElement } from 'react';

import { returnToDeal } from '@/components/deals/returnToDeal';
import { Button } from '@/components/ui';

export function BackToDealButton({ dealId }: { dealId: string }): ReactElement {
  return <Button label="Back to the deal" onPress={() => returnToDeal(dealId)} />;
}
