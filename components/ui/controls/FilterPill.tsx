import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';
import { Touchable } from '@/components/ui/primitives/Touchable';

interface FilterPillProps {
  label: string;
  /** Displayed instead of `label` while the filter is set. */
  value: string | null;
  onPress: () => void;
}

export function FilterPill({ label, value, onPress }: FilterPillProps): ReactElement {
  const isSet = value !== null;
  return (
    <Touchable
      aria-label={isSet ? `${label}: ${value}` : label}
      onPress={onPress}
      className="min-h-touch justify-center"
    >
      <View
        className={joinClasses(
          'min-h-9 flex-row items-center gap-1 rounded-full border py-1 pl-3.5 pr-2.5',
          isSet ? 'border-accent bg-accent-wash' : 'border-line bg-page',
        )}
      >
        <Text variant="label" tone={isSet ? 'accent' : 'ink'}>
          {value ?? label}
        </Text>
        <Icon name="chevron-down" size={14} tone={isSet ? 'accent' : 'secondary'} />
      </View>
    </Touchable>
  );
}
