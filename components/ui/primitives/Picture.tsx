import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinClasses } from '@/components/ui/primitives/joinClasses';

const FADE_DURATION_MS = 150;

interface PictureProps {
  /** `null` shows the placeholder fill. */
  source: ImageSource | null;
  /** Alternative text. Omit it when adjacent text already names the image. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** Must set the size, for example `w-full aspect-[4/5] rounded-md`. */
  className: string;
}

export function Picture({ source, label = '', fit = 'cover', className }: PictureProps): ReactElement {
  return (
    <View className={joinClasses('overflow-hidden bg-fill', className)}>
      <Image
        source={source}
        recyclingKey={source?.uri}
        accessible={label !== ''}
        accessibilityLabel={label}
        contentFit={fit}
        transition={FADE_DURATION_MS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
