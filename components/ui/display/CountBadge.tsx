import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';

const MAX_DISPLAYED_COUNT = 99;

function formatBadgeCount(count: number, hasMore = false): string {
  return hasMore || count > MAX_DISPLAYED_COUNT ? `${Math.min(count, MAX_DISPLAYED_COUNT)}+` : String(count);
}

/** Returns the accessible name of a control that displays a CountBadge. */
export function formatBadgeLabel(label: string, count: number, hasMore?: boolean): string {
  return count === 0 ? label : `${label}, ${formatBadgeCount(count, hasMore)}`;
}

interface CountBadgeProps {
  count: number;
  /** Marks `count` as a lower bound. */
  hasMore?: boolean;
  className?: string;
}

/** Renders nothing for 0. Hidden from screen readers: name the parent with `formatBadgeLabel`. */
export function CountBadge({ count, hasMore, className }: CountBadgeProps): ReactElement | null {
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
        {formatBadgeCount(count, hasMore)}
      </Text>
    </View>
  );
}
