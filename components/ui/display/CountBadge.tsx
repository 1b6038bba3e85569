import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** Renders nothing for 0. Hidden from screen readers: the parent's label must include the count. */
export function CountBadge({ count, className }: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={joinClasses(
        'min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent px-1',
        className,
      )}
    >
      <Text variant="captionStrong" tone="page" maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
