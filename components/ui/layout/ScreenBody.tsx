import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from '@/components/ui/layout/Footer';

/** Distance kept between the caret and the footer, so that the field's error stays visible. */
const CARET_CLEARANCE = 56;

const styles = StyleSheet.create({ fill: { flex: 1 }, scrollContent: { flexGrow: 1 } });

interface ScreenBodyProps {
  children: ReactNode;
  footer: ReactNode;
}

export function ScrollingBody({ children, footer }: ScreenBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.scrollContent}
      >
        <View className="grow gap-4 px-4 pb-6 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </>
  );
}

export function FixedBody({ children, footer }: ScreenBodyProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <View className="flex-1">{children}</View>
      <Footer>{footer}</Footer>
    </KeyboardAvoidingView>
  );
}
