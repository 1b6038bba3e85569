import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { fontFamilies } from '@/constants/theme';
import { ToastHost } from '@/components/ui/feedback/Toast';
import { SheetHost } from '@/components/ui/sheets/SheetHost';
import '@/global.css';

const FONT_SOURCES = {
  [fontFamilies.serif]: CormorantGaramond_600SemiBold,
  [fontFamilies.sans]: DMSans_400Regular,
  [fontFamilies.sansMedium]: DMSans_500Medium,
  [fontFamilies.sansBold]: DMSans_700Bold,
  ...Ionicons.font,
};

/** The root of the kit. Mount it once, below every context that sheet content reads. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <View className="flex-1 items-center bg-fill">
            <View className="w-full max-w-column flex-1 bg-page web:overflow-clip">
              <SheetHost>{children}</SheetHost>
              <ToastHost />
            </View>
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
