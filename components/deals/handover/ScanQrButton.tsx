import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type ButtonAppearance, CommandButton } from '@/components/commands/CommandButton';

export function ScanQrButton({ dealId, ...appearance }: ButtonAppearance & { dealId: string }): ReactElement {
  return (
    <CommandButton
      {...appearance}
      label="Scan QR"
      icon="scan-outline"
      onPress={() => router.push(`/deals/${dealId}/scan-qr`)}
    />
  );
}
