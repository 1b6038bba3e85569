import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ButtonAction } from '@/components/ui/controls/Button';
import { Icon, type IconName } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { STATUS_TONES, type StatusTone } from '@/components/ui/primitives/statusTones';
import { Text } from '@/components/ui/primitives/Text';
import { Touchable } from '@/components/ui/primitives/Touchable';
import { useAnnouncement } from '@/components/ui/feedback/useAnnouncement';

const DEFAULT_ICONS: Record<StatusTone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: IconName;
  action?: ButtonAction;
  className?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
  className,
}: NoticeProps): ReactElement {
  const { backgroundClass, textTone } = STATUS_TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={joinClasses('flex-row gap-2.5 rounded-sm p-3', backgroundClass, className)}
    >
      <Icon name={icon} tone={textTone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" tone={textTone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {action && (
          <Touchable
            onPress={action.onPress}
            className="-mb-3 -mt-1.5 min-h-touch min-w-touch justify-center self-start"
          >
            <Text variant="label" tone={textTone} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
