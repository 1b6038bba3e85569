import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonAction } from '@/components/ui/controls/Button';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';

interface SectionProps {
  title: string;
  description?: string;
  action?: ButtonAction;
  className?: string;
  children?: ReactNode;
}

export function Section({ title, description, action, className, children }: SectionProps): ReactElement {
  return (
    <View className={joinClasses('gap-3 pt-2', className)}>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading" className="shrink">
            {title}
          </Text>
          {action && <Button {...action} variant="quiet" isCompact className="-mx-3 -my-2" />}
        </View>
        {description ? (
          <Text variant="small" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
