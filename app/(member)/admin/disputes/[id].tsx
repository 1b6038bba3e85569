import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DisputeCaseScreen } from '@/components/moderation/admin/DisputeCaseScreen';
import { DisputeDocument } from '@/components/moderation/disputes/DisputeDocument';

export default function DisputeCaseRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DisputeDocument disputeId={id}>{(dispute) => <DisputeCaseScreen dispute={dispute} />}</DisputeDocument>
  );
}
