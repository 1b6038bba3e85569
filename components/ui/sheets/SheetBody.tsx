import { BottomSheetView, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from '@/components/ui/layout/Footer';
import type { SheetContent } from '@/components/ui/sheets/sheetStack';

/** Height of SheetHeader with a one-line title, used until the header is measured. */
const MIN_HEADER_HEIGHT = 68;

interface SheetBodyProps extends SheetContent {
  topInset: number;
}

/** The body and footer, limited to the height between the sheet's header and the keyboard. */
export function SheetBody({ body = 'scroll', footer, children, topInset }: SheetBodyProps): ReactElement {
  const { animatedLayoutState } = useBottomSheetInternal();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const insets = useSafeAreaInsets();
  const maxSheetHeight = useSafeAreaFrame().height - topInset - keyboardHeight;

  const heightStyle = useAnimatedStyle(() => {
    const availableHeight =
      maxSheetHeight - Math.max(animatedLayoutState.get().handleHeight, MIN_HEADER_HEIGHT);
    return body === 'fixed' ? { height: availableHeight } : { maxHeight: availableHeight };
  });

  return (
    <BottomSheetView>
      <Animated.View style={[{ paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom }, heightStyle]}>
        {body === 'fixed' ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerClassName="gap-4 px-4 pb-4"
          >
            {children}
          </ScrollView>
        )}
        <Footer>{footer}</Footer>
      </Animated.View>
    </BottomSheetView>
  );
}
