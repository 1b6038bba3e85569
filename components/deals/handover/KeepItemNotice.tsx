import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';

export function KeepItemNotice(): ReactElement {
  return <Notice message="Let the buyer check the item, but keep it until this screen says “Released”." />;
}
