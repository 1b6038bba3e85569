import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface WrapItemProps {
  /** The width that the content needs at the default text size. */
  baseWidth: number;
  flexGrow?: number;
  children: ReactNode;
}

/** A child of a `flex-row flex-wrap` parent. Its width grows with the text size, so the row wraps sooner. */
export function WrapItem({ baseWidth, flexGrow = 1, children }: WrapItemProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="shrink" style={{ flexGrow, flexBasis: baseWidth * fontScale }}>
      {children}
    </View>
  );
}
