import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { dimensions, shadows } from '@/constants/theme';
import { Icon } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';
import { useAnnouncement } from '@/components/ui/feedback/useAnnouncement';

const TOAST_TONES = {
  success: { icon: 'checkmark-circle', backgroundClass: 'bg-ink', durationMs: 3500 },
  info: { icon: 'information-circle', backgroundClass: 'bg-ink', durationMs: 5000 },
  danger: { icon: 'alert-circle', backgroundClass: 'bg-danger', durationMs: 7000 },
} as const;

type ToastTone = keyof typeof TOAST_TONES;

const useToastStore = create<{ toast: { message: string; tone: ToastTone } | null }>(() => ({ toast: null }));

/** Displays a transient message above screens and sheets, replacing the current one. */
export function showToast(message: string, tone: ToastTone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function ToastHost(): ReactElement {
  const toast = useToastStore((store) => store.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToastStore.setState({ toast: null }),
      TOAST_TONES[toast.tone].durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      className="absolute inset-x-4"
      style={{ top: insets.top + dimensions.header, pointerEvents: 'none' }}
    >
      {toast && (
        <Animated.View key={toast.message} entering={FadeInUp}>
          <View
            className={joinClasses(
              'max-w-full flex-row items-center gap-2 self-center rounded-lg py-3 pl-3 pr-4',
              TOAST_TONES[toast.tone].backgroundClass,
            )}
            style={{ boxShadow: shadows.raised }}
          >
            <Icon name={TOAST_TONES[toast.tone].icon} tone="page" />
            <Text variant="label" tone="page" className="shrink">
              {toast.message}
            </Text>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
