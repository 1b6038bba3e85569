import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';
import { FieldMessage, type FieldMessageProps } from '@/components/ui/fields/FieldMessage';

export interface FieldProps extends FieldMessageProps {
  label: string;
  className?: string;
}

interface FieldFrameProps extends FieldProps {
  /** Rendered at the end of the label row. */
  counter?: ReactNode;
  children: ReactNode;
}

/** The label above a control, and the hint or error below it. */
export function FieldFrame({
  label,
  hint,
  error,
  counter,
  className,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View className={joinClasses('gap-1.5', className)}>
      <View className="flex-row items-end justify-between gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {counter}
      </View>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}
