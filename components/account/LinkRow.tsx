import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '@/components/ui';

interface LinkRowProps extends Omit<ComponentProps<typeof ListRow>, 'onPress'> {
  href: string;
}

export function LinkRow({ href, ...rowProps }: LinkRowProps): ReactElement {
  return <ListRow {...rowProps} onPress={() => router.push(href)} />;
}
