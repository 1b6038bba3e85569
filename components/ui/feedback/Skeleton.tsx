import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { joinClasses } from '@/components/ui/primitives/joinClasses';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** One placeholder shape. `className` sets its size and radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={joinClasses('bg-fill', className)} />;
}

/** Pulses its Skeleton children and exposes them as a single "Loading" indicator. */
export function SkeletonGroup({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={isMotionReduced ? undefined : PULSE_ANIMATION}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

function LinesPlaceholder(): ReactElement {
  return (
    <View className="grow gap-2">
      <Skeleton className="h-4 w-1/2 rounded-xs" />
      <Skeleton className="h-3 w-5/6 rounded-xs" />
    </View>
  );
}

function RowPlaceholder(): ReactElement {
  return (
    <View className="w-full flex-row items-center gap-3 px-1.5 py-3">
      <Skeleton className="h-12 w-12 rounded-full" />
      <LinesPlaceholder />
    </View>
  );
}

function CardPlaceholder(): ReactElement {
  return (
    <View className="w-full p-1.5">
      <View className="gap-4 rounded-md border border-line p-4">
        <LinesPlaceholder />
        <Skeleton className="h-10 rounded-sm" />
      </View>
    </View>
  );
}

function TilePlaceholder(): ReactElement {
  return (
    <View className="w-1/2 gap-3 px-1.5 py-2">
      <Skeleton className="aspect-[4/5] w-full rounded-md" />
      <LinesPlaceholder />
    </View>
  );
}

const PLACEHOLDERS = { rows: RowPlaceholder, cards: CardPlaceholder, grid: TilePlaceholder };

export type ListLayout = keyof typeof PLACEHOLDERS;

export function ListSkeleton({ layout, count }: { layout: ListLayout; count: number }): ReactElement {
  const Placeholder = PLACEHOLDERS[layout];
  return (
    <SkeletonGroup className="flex-row flex-wrap px-2.5">
      {Array.from({ length: count }, (_, index) => (
        <Placeholder key={index} />
      ))}
    </SkeletonGroup>
  );
}

export function DocumentSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-6">
      <Skeleton className="h-40 rounded-md" />
      <LinesPlaceholder />
      <LinesPlaceholder />
      <Skeleton className="h-24 rounded-md" />
    </SkeletonGroup>
  );
}
