import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { CountBadge, formatBadgeLabel } from '@/components/ui/display/CountBadge';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';
import { Touchable } from '@/components/ui/primitives/Touchable';

/** Leaves part of the previous segment visible, which shows that the control scrolls. */
const SCROLL_MARGIN = 64;

interface SegmentedControlProps<Value extends string> {
  /** Accessible name of the tab list. */
  label: string;
  segments: readonly { value: Value; label: string; count?: number; hasMore?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN), animated: false });
  }, [selectedOffset]);

  return (
    <View className={joinClasses('overflow-hidden rounded-full bg-fill', className)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View role="tablist" aria-label={label} className="grow flex-row">
          {segments.map(({ count = 0, ...segment }) => {
            const isSelected = segment.value === value;
            return (
              <Touchable
                key={segment.value}
                role="tab"
                aria-selected={isSelected}
                aria-label={formatBadgeLabel(segment.label, count, segment.hasMore)}
                onPress={() => onChange(segment.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setOffsets((current) => ({ ...current, [segment.value]: layout.x }))
                }
                className="min-h-touch grow p-1"
              >
                <View
                  className={joinClasses(
                    'flex-row items-center justify-center gap-1.5 rounded-full px-3 py-2',
                    isSelected ? 'bg-page' : 'bg-fill',
                  )}
                >
                  <Text variant="label" tone={isSelected ? 'accent' : 'secondary'}>
                    {segment.label}
                  </Text>
                  <CountBadge count={count} hasMore={segment.hasMore} />
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
