import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';
import { Touchable } from '@/components/ui/primitives/Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When defined, the chip is a checkbox; otherwise it is a button. */
  isSelected?: boolean;
  /** Adds a cross and names the control "Remove <label>". */
  isRemovable?: boolean;
}

export function Chip({ label, onPress, icon, isSelected, isRemovable = false }: ChipProps): ReactElement {
  const tone = isSelected ? 'page' : 'ink';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={isRemovable ? `Remove ${label}` : label}
      onPress={onPress}
      className="min-h-touch max-w-full justify-center py-1"
    >
      <View
        className={joinClasses(
          'flex-row items-center gap-1.5 rounded-full px-3.5 py-2',
          isSelected ? 'bg-accent' : 'bg-fill',
        )}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
        {isRemovable && <Icon name="close" size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}
