import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoPickerNotice } from '@/components/photos/PhotoPickerNotice';
import { Avatar, Button, Icon, IconButton, Text } from '@/components/ui';
import { type PhotoOrigin, usePhotoPicker } from '@/hooks/photos/usePhotoPicker';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';

interface AvatarFieldProps {
  /** Supplies the initials that are shown without a photo. */
  name: string;
  photoId: string | null;
  onChange: (photoId: string | null) => void;
}

export function AvatarField({ name, photoId, onChange }: AvatarFieldProps): ReactElement {
  const picker = usePhotoPicker();
  const source = usePhotoSource(photoId, 'thumbnail');

  async function pickAvatar(origin: PhotoOrigin): Promise<void> {
    const [pickedId] = await picker.selectPhotos(origin);
    if (pickedId) onChange(pickedId);
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-4">
        <View className="items-center justify-center">
          <Avatar name={name} source={source} size="large" />
          {!source && name.trim() === '' && (
            <View className="absolute">
              <Icon name="person-outline" size={32} tone="accent" />
            </View>
          )}
        </View>
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-center gap-1">
            <Button
              label={photoId ? 'Change' : 'Choose photo'}
              accessibilityLabel={photoId ? 'Change photo' : 'Choose photo'}
              variant="secondary"
              isCompact
              isLoading={picker.isPicking}
              onPress={() => void pickAvatar('library')}
            />
            <IconButton
              icon="camera-outline"
              label="Take photo"
              tone="accent"
              onPress={() => void pickAvatar('camera')}
            />
            {photoId !== null && (
              <IconButton
                icon="trash-outline"
                label="Remove photo"
                tone="secondary"
                onPress={() => onChange(null)}
              />
            )}
          </View>
          <Text variant="caption" tone="secondary">
            Optional. It helps people find you at a handover.
          </Text>
        </View>
      </View>
      <PhotoPickerNotice error={picker.error} />
    </View>
  );
}
