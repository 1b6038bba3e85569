import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { STATUS_TONES, type StatusTone } from '@/components/ui/primitives/statusTones';
import { Touchable } from '@/components/ui/primitives/Touchable';

const BORDER_CLASSES: Record<StatusTone, string> = {
  neutral: 'border-line',
  info: 'border-accent',
  success: 'border-success',
  warning: 'border-warning',
  danger: 'border-danger',
};

interface CardProps {
  /** Colours the border, or the background when `isFilled`. */
  tone?: StatusTone;
  isFilled?: boolean;
  /** Makes the card a button, which must not contain other controls. */
  onPress?: () => void;
  /** Accessible name of a pressable card. Defaults to its text content. */
  label?: string;
  className?: string;
  children: ReactNode;
}

export function Card({
  tone = 'neutral',
  isFilled = false,
  onPress,
  label,
  className,
  children,
}: CardProps): ReactElement {
  const surfaceClass = isFilled
    ? STATUS_TONES[tone].backgroundClass
    : `border bg-page ${BORDER_CLASSES[tone]}`;
  const cardClasses = joinClasses('gap-3 rounded-md p-4', surfaceClass, className);
  if (!onPress) return <View className={cardClasses}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} className={cardClasses}>
      {children}
    </Touchable>
  );
}
