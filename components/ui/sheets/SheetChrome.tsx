import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { use, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii } from '@/constants/theme';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Text } from '@/components/ui/primitives/Text';
import { SheetContext } from '@/components/ui/sheets/SheetContext';

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: { backgroundColor: colors.page, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
});

export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const sheet = use(SheetContext);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={() => sheet?.onClose()} className="flex-1" />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

/** The draggable area: grabber, title and close button. */
export function SheetHeader(): ReactElement | null {
  const sheet = use(SheetContext);
  if (!sheet) return null;
  return (
    <View className="pt-2">
      <View className="h-1 w-9 self-center rounded-full bg-line" />
      <View className="min-h-header flex-row items-center gap-2 py-1 pl-4 pr-1.5">
        <Text variant="heading" maxFontSizeMultiplier={1.5} className="flex-1">
          {sheet.title}
        </Text>
        <IconButton icon="close" label="Close" tone="secondary" onPress={sheet.onClose} />
      </View>
    </View>
  );
}
