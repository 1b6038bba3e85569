import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateBack } from '@/components/ui/layout/navigateBack';
import { FixedBody, ScrollingBody } from '@/components/ui/layout/ScreenBody';
import { TopBar } from '@/components/ui/layout/TopBar';

interface ScreenProps {
  title?: string;
  /** `tab` has a large title, no back button and no bottom inset, which the tab bar applies. */
  header?: 'stack' | 'tab' | 'none';
  /** Replaces the default back navigation; `null` hides the back button. */
  onBack?: (() => void) | null;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** `scroll` is padded and follows the focused input. `fixed` is unpadded, for a list or a camera. */
  body?: 'scroll' | 'fixed';
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every route. The app shell applies the top safe-area inset. */
export function Screen({
  title,
  header = 'stack',
  onBack = navigateBack,
  actions,
  body = 'scroll',
  footer,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTabRoot = header === 'tab';
  const Body = body === 'scroll' ? ScrollingBody : FixedBody;
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: isTabRoot ? 0 : insets.bottom }}>
      {header !== 'none' && (
        <TopBar title={title} isLarge={isTabRoot} onBack={isTabRoot ? null : onBack} actions={actions} />
      )}
      <Body footer={footer}>{children}</Body>
    </View>
  );
}
