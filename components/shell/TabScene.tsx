import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { joinClasses } from '@/components/ui';

/** On web, visited tabs stay behind the selected one, where screen readers and the Tab key would reach them. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View aria-hidden={!isFocused} className={joinClasses('flex-1', !isFocused && 'web:invisible')}>
      {children}
    </View>
  );
}
