import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/theme';
import { CountBadge, formatBadgeLabel } from '@/components/ui/display/CountBadge';
import { Icon, type IconName } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Touchable } from '@/components/ui/primitives/Touchable';

const VARIANT_CLASSES = {
  plain: 'active:bg-fill',
  outlined: 'border border-line bg-page',
  filled: 'bg-accent',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: ColorName;
  count?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'filled' ? 'page' : 'ink',
  count = 0,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={formatBadgeLabel(label, count)}
      disabled={isDisabled}
      onPress={onPress}
      className={joinClasses(
        'h-touch w-touch items-center justify-center rounded-full',
        VARIANT_CLASSES[variant],
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 20} tone={tone} />
      <CountBadge count={count} className="absolute right-0.5 top-0.5" />
    </Touchable>
  );
}
