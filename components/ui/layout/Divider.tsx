import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinClasses } from '@/components/ui/primitives/joinClasses';

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={joinClasses('h-px bg-line', className)} />;
}
