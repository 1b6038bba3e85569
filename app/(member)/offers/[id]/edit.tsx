import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditListingScreen } from '@/components/listings/editor/EditListingScreen';

export default function EditOfferRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditListingScreen kind="offer" id={id} />;
}
