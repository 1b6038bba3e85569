import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface RailProps {
  /** Pass `-mx-4` inside a padded parent, so that the content scrolls to the screen's edges. */
  className?: string;
  children: ReactNode;
}

/** A horizontally scrolling row of chips, pills or thumbnails. */
export function Rail({ className, children }: RailProps): ReactElement {
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
