import type { ReactElement } from 'react';

import { Button } from '@/components/ui';

/** Apple's own button is a native view that exists only on iOS. */
export function AppleButtonStandIn({ onPress }: { onPress: () => void }): ReactElement {
  return <Button label="Continue with Apple" icon="logo-apple" variant="secondary" onPress={onPress} />;
}
