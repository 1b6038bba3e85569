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
}: RowContentProps): ReactElement {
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
        <Text tone={isDestructive ? 'danger' : 'ink'}>{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}
