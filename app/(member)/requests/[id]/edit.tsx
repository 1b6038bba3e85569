import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditListingScreen } from '@/components/listings/editor/EditListingScreen';

export default function EditRequestRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditListingScreen kind="request" id={id} />;
}
