import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppStack } from '@/components/shell/AppStack';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { UiProvider } from '@/components/ui';

export default function RootLayout(): ReactElement {
  return (
    <UiProvider>
      <SafeAreaView edges={['top']} style={{ flex: 1 }}>
        <OfflineBanner />
        <AppStack />
      </SafeAreaView>
    </UiProvider>
  );
}
