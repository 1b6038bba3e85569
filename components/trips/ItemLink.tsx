import { router } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ListingPicture } from '@/components/listings/ListingPicture';
import { Icon, Text, Touchable } from '@/components/ui';

interface ItemLinkProps extends Pick<ComponentProps<typeof ListingPicture>, 'photoId' | 'category'> {
  title: string;
  route: string;
  /** Lines below the title. */
  children: ReactNode;
}

/** The picture and title of a listing or a deal, as a link to its screen. */
export function ItemLink({ title, route, photoId, category, children }: ItemLinkProps): ReactElement {
  return (
    <Touchable role="link" onPress={() => router.push(route)} className="flex-row items-center gap-3">
      <ListingPicture photoId={photoId} category={category} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {children}
      </View>
      <Icon name="chevron-forward" size={16} tone="quiet" />
    </Touchable>
  );
}
