import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/controls/IconButton';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';
import { FieldFrame, type FieldProps } from '@/components/ui/fields/FieldFrame';
import { getFieldBoxClasses } from '@/components/ui/fields/getFieldBoxClasses';

interface StepperProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
}

export function Stepper({ value, onChange, min = 1, max, ...field }: StepperProps): ReactElement {
  return (
    <FieldFrame {...field}>
      <View
        className={joinClasses(
          getFieldBoxClasses({ hasError: Boolean(field.error), isDisabled: false }),
          'self-start',
        )}
      >
        <IconButton
          icon="remove"
          label={`Decrease ${field.label}`}
          tone="accent"
          isDisabled={value <= min}
          onPress={() => onChange(Math.min(value - 1, max))}
        />
        <Text variant="bodyStrong" aria-live="polite" className="px-4">
          {value}
        </Text>
        <IconButton
          icon="add"
          label={`Increase ${field.label}`}
          tone="accent"
          isDisabled={value >= max}
          onPress={() => onChange(Math.max(value + 1, min))}
        />
      </View>
    </FieldFrame>
  );
}
