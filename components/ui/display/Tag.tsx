import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { STATUS_TONES, type StatusTone } from '@/components/ui/primitives/statusTones';
import { Text } from '@/components/ui/primitives/Text';

interface TagProps {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
  className?: string;
}

export function Tag({ label, tone = 'neutral', icon, className }: TagProps): ReactElement {
  const { backgroundClass, textTone } = STATUS_TONES[tone];
  return (
    // The outer row keeps the tag at its content width without overriding the parent's alignment.
    <View className={joinClasses('max-w-full flex-row items-start', className)}>
      <View
        className={joinClasses('shrink flex-row items-center gap-1 rounded-xs px-2 py-1', backgroundClass)}
      >
        {icon && <Icon name={icon} size={13} tone={textTone} />}
        <Text variant="captionStrong" tone={textTone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
