import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** The pinned action area of a Screen or a Sheet. */
export function Footer({ children }: { children: ReactNode }): ReactElement | null {
  if (!children) return null;
  return <View className="gap-2 border-t border-line bg-page px-4 py-3">{children}</View>;
}
