import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ListingScreen } from '@/components/listings/detail/ListingScreen';

export default function OfferRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ListingScreen kind="offer" id={id} />;
}
