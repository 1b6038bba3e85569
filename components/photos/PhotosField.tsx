import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { PhotoPickerNotice } from '@/components/photos/PhotoPickerNotice';
import { Button, FieldFrame, type FieldProps, IconButton } from '@/components/ui';
import { type PhotoOrigin, usePhotoPicker } from '@/hooks/photos/usePhotoPicker';

interface PhotosFieldProps extends FieldProps {
  /** Photo ids. */
  value: string[];
  onChange: (photoIds: string[]) => void;
  maxCount: number;
}

export function PhotosField({ value, onChange, maxCount, ...fieldProps }: PhotosFieldProps): ReactElement {
  const picker = usePhotoPicker();

  async function addPhotos(origin: PhotoOrigin): Promise<void> {
    const photoIds = await picker.selectPhotos(origin, maxCount - value.length);
    if (photoIds.length > 0) onChange([...value, ...photoIds]);
  }

  return (
    <FieldFrame {...fieldProps}>
      <View className="gap-2">
        {value.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {value.map((photoId, index) => (
              <View key={photoId}>
                <Photo photoId={photoId} label={`Photo ${index + 1}`} className="h-32 w-28 rounded-sm" />
                <View className="absolute right-0 top-0">
                  <IconButton
                    icon="close"
                    variant="outlined"
                    label={`Remove photo ${index + 1}`}
                    isDisabled={picker.isPicking}
                    onPress={() => onChange(value.filter((id) => id !== photoId))}
                  />
                </View>
              </View>
            ))}
          </View>
        )}
        {value.length < maxCount && (
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={maxCount > 1 ? 'Choose photos' : 'Choose photo'}
              icon="images-outline"
              variant="secondary"
              isCompact
              isLoading={picker.isPicking}
              className="grow"
              onPress={() => void addPhotos('library')}
            />
            <Button
              label="Take photo"
              icon="camera-outline"
              variant="secondary"
              isCompact
              isLoading={picker.isPicking}
              className="grow"
              onPress={() => void addPhotos('camera')}
            />
          </View>
        )}
        <PhotoPickerNotice error={picker.error} />
      </View>
    </FieldFrame>
  );
}
