import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { IconButton, ListRow, RowGroup, Sheet } from '@/components/ui';

const POST_OPTIONS = [
  {
    title: 'Post a request',
    subtitle: 'Ask for something from abroad',
    icon: 'bag-add-outline',
    route: '/requests/new',
  },
  {
    title: 'Offer an item',
    subtitle: 'Sell something you can bring',
    icon: 'pricetag-outline',
    route: '/offers/new',
  },
  {
    title: 'Add a trip',
    subtitle: 'See what you can earn on the way',
    icon: 'airplane-outline',
    route: '/trips/new',
  },
] as const;

export function PostButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(route: string): void {
    setIsOpen(false);
    router.push(route);
  }

  return (
    <>
      <IconButton icon="add" variant="filled" label="Create" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="What would you like to do?">
        <RowGroup>
          {POST_OPTIONS.map(({ route, ...row }) => (
            <ListRow key={route} {...row} onPress={() => openRoute(route)} />
          ))}
        </RowGroup>
        <RowGroup>
          <ListRow
            title="My listings and drafts"
            icon="albums-outline"
            onPress={() => openRoute('/listings/mine')}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
