import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';

/** A stack whose screens draw their own header. */
export function AppStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />;
}
