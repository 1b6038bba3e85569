import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { ListRow, showToast } from '@/components/ui';
import { getProductHost } from '@/shared/listings/productUrl';

/** Shows the host of `productUrl`, and opens it in the browser. */
export function ProductLinkRow({ productUrl }: { productUrl: string }): ReactElement {
  function openProductPage(): void {
    openURL(productUrl).catch(() => showToast('We could not open this link.', 'danger'));
  }

  return (
    <ListRow
      icon="link-outline"
      title="Product page"
      subtitle={getProductHost(productUrl)}
      onPress={openProductPage}
    />
  );
}
