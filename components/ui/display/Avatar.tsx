import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { extractInitials } from '@/components/ui/display/extractInitials';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';

const SIZES = {
  small: { sizeClass: 'h-8 w-8', variant: 'captionStrong' },
  medium: { sizeClass: 'h-12 w-12', variant: 'bodyStrong' },
  large: { sizeClass: 'h-20 w-20', variant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  source?: ImageSource | null;
  size?: keyof typeof SIZES;
}

/** Decorative. The initials stay visible while `source` is absent, loading or failed. */
export function Avatar({ name, source, size = 'medium' }: AvatarProps): ReactElement {
  const { sizeClass, variant } = SIZES[size];
  return (
    <View
      aria-hidden
      className={joinClasses(
        'items-center justify-center overflow-hidden rounded-full bg-accent-wash',
        sizeClass,
      )}
    >
      <Text variant={variant} tone="accent" isHeading={false} allowFontScaling={false}>
        {extractInitials(name)}
      </Text>
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
