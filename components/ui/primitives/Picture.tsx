import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/primitives/Icon';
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
  // A list recycles this component for other photos, so the state names the one that failed.
  const [failedUri, setFailedUri] = useState<string>();
  const hasFailed = failedUri !== undefined && failedUri === source?.uri;
  return (
    <View className={joinClasses('items-center justify-center overflow-hidden bg-fill', className)}>
      {hasFailed && <Icon name="image-outline" size={24} tone="quiet" />}
      <Image
        source={source}
        recyclingKey={source?.uri}
        accessible={label !== ''}
        accessibilityLabel={label}
        contentFit={fit}
        transition={FADE_DURATION_MS}
        onError={() => setFailedUri(source?.uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
