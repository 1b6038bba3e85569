import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { WrapItem } from '@/components/ui/layout/WrapItem';

const MIN_FIELD_WIDTH = 150;

/** Lays short fields side by side. They stack on a narrow screen or at a large text size. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {Children.map(children, (field) => (
        <WrapItem baseWidth={MIN_FIELD_WIDTH}>{field}</WrapItem>
      ))}
    </View>
  );
}
