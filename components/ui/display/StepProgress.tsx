import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';

interface StepProgressProps {
  /** Step names, in order. */
  steps: readonly string[];
  currentIndex: number;
}

export function StepProgress({ steps, currentIndex }: StepProgressProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row gap-1">
        {steps.map((step, index) => (
          <View
            key={step}
            className={joinClasses(
              'h-1 flex-1 rounded-full',
              index <= currentIndex ? 'bg-accent' : 'bg-line',
            )}
          />
        ))}
      </View>
      <Text variant="captionStrong" tone="secondary" aria-live="polite">
        Step {currentIndex + 1} of {steps.length} · {steps[currentIndex]}
      </Text>
    </View>
  );
}
