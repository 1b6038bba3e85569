import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';

interface FigureTileProps {
  label: string;
  value: string;
  caption?: string;
  icon?: IconName;
  isEmphasized?: boolean;
  /** Set it on both tiles of a pair, to give them equal widths. */
  isHalfWidth?: boolean;
}

/** A labelled number. Tiles in a `flex-row flex-wrap` parent share its width and wrap when a value is long. */
export function FigureTile({
  label,
  value,
  caption,
  icon,
  isEmphasized = false,
  isHalfWidth = false,
}: FigureTileProps): ReactElement {
  const labelTone = isEmphasized ? 'page' : 'secondary';
  return (
    <View
      accessible
      className={joinClasses(
        'max-w-full grow gap-1 rounded-md border p-3',
        isHalfWidth ? 'min-w-[48%]' : 'min-w-[28%]',
        isEmphasized ? 'border-accent bg-accent' : 'border-line bg-page',
      )}
    >
      <View className="flex-row items-center gap-1">
        {icon && <Icon name={icon} size={14} tone={labelTone} />}
        <Text variant="captionStrong" tone={labelTone} className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="title" isHeading={false} tone={isEmphasized ? 'page' : 'ink'}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" tone={labelTone}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
