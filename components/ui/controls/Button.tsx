import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { Icon, type IconName } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';
import { Touchable } from '@/components/ui/primitives/Touchable';

const VARIANTS = {
  primary: { surfaceClass: 'border-accent bg-accent active:bg-accent-pressed', tone: 'page' },
  secondary: { surfaceClass: 'border-accent bg-page active:bg-accent-wash', tone: 'accent' },
  quiet: { surfaceClass: 'border-transparent active:bg-accent-wash', tone: 'accent' },
  danger: { surfaceClass: 'border-danger bg-danger', tone: 'page' },
  quietDanger: { surfaceClass: 'border-transparent active:bg-danger-wash', tone: 'danger' },
} as const;

/** A button that a container (Notice, EmptyState, Section) renders on its caller's behalf. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** Accessible name, when `label` alone is ambiguous on the screen. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { surfaceClass, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={joinClasses(
        'max-w-full justify-center rounded-sm border py-2',
        isCompact ? 'min-h-touch px-3' : 'min-h-control px-4',
        surfaceClass,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {/* The label keeps its space while loading, so the button does not change size. */}
      <View className={joinClasses('flex-row items-center justify-center gap-2', isLoading && 'opacity-0')}>
        {icon && <Icon name={icon} size={isCompact ? 18 : 20} tone={tone} />}
        <Text variant={isCompact ? 'label' : 'bodyStrong'} tone={tone} className="shrink text-center">
          {label}
        </Text>
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}
