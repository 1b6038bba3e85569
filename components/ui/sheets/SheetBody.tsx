import { BottomSheetView, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from '@/components/ui/layout/Footer';
import type { SheetContent } from '@/components/ui/sheets/sheetStack';

/** The body and footer, limited to the height between the sheet's header and the keyboard. */
export function SheetBody({ body = 'scroll', footer, children }: SheetContent): ReactElement {
  const { animatedLayoutState } = useBottomSheetInternal();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const insets = useSafeAreaInsets();

  const heightStyle = useAnimatedStyle(() => {
    const { containerHeight, handleHeight } = animatedLayoutState.get();
    const availableHeight = Math.max(0, containerHeight - handleHeight - keyboardHeight);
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
