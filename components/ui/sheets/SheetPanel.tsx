import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dimensions, motion } from '@/constants/theme';
import { SheetBody } from '@/components/ui/sheets/SheetBody';
import { SheetBackdrop, SheetBackground, SheetHeader } from '@/components/ui/sheets/SheetChrome';
import type { SheetContent } from '@/components/ui/sheets/sheetStack';

const ANIMATION_CONFIG = { duration: motion.sheetDurationMs, easing: Easing.out(Easing.cubic) };

interface SheetPanelProps {
  content: SheetContent;
  isOpen: boolean;
}

/** Keeps one BottomSheet's position in step with `isOpen`. */
export function SheetPanel({ content, isOpen }: SheetPanelProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const topInset = useSafeAreaInsets().top + dimensions.gutter;
  const [swipeCloseCount, setSwipeCloseCount] = useState(0);

  useLayoutEffect(() => Keyboard.dismiss(), [isOpen]);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
    // The owner declined a swipe's close request, for example to confirm discarding input first.
    else if (swipeCloseCount > 0) sheetRef.current?.expand();
  }, [isOpen, swipeCloseCount]);

  function handleClosed(): void {
    if (!isOpen) return;
    content.onClose();
    setSwipeCloseCount((count) => count + 1);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={topInset}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose
      enableContentPanningGesture={false}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHeader}
      onClose={handleClosed}
    >
      <SheetBody {...content} topInset={topInset} />
    </BottomSheet>
  );
}
