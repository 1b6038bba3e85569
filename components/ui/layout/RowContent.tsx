import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { STATUS_TONES } from '@/components/ui/primitives/statusTones';
import { Text } from '@/components/ui/primitives/Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** An avatar or thumbnail, as an alternative to `icon`. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

/** The icon and text shared by ListRow, SwitchRow and ChoiceRow. */
export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  isDestructive = false,
  value,
}: RowContentProps & { value?: string }): ReactElement {
  const { backgroundClass, textTone } = STATUS_TONES[isDestructive ? 'danger' : 'info'];
  return (
    <>
      {leading}
      {icon && (
        <View className={joinClasses('h-8 w-8 items-center justify-center rounded-sm', backgroundClass)}>
          <Icon name={icon} size={18} tone={textTone} />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text tone={isDestructive ? 'danger' : 'ink'} className="max-w-full">
            {title}
          </Text>
          {value ? (
            <Text variant="small" tone="secondary" className="max-w-full">
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}
