import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button, Chip, FieldFrame, FieldMessage, Text, TextField } from '@/components/ui';
import { SUGGESTED_INTERESTS } from '@/data/suggestedInterests';
import type { ProfileForm } from '@/hooks/account/useProfileForm';
import {
  includesInterest,
  interestsSchema,
  removeInterest,
  splitInterests,
} from '@/shared/account/interests';
import { LIMITS } from '@/shared/limits';

export function InterestsField({ form }: { form: ProfileForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'interests' });
  const { field: textField } = useController({ control: form.control, name: 'interestText' });
  const interests = field.value;
  const customInterests = interests.filter((interest) => !includesInterest(SUGGESTED_INTERESTS, interest));

  /** Returns false, and shows the reason, when `nextInterests` exceeds a limit. */
  function setInterests(nextInterests: string[]): boolean {
    const { data, error } = interestsSchema.safeParse(nextInterests);
    if (error) {
      form.setError('interests', { message: error.issues[0]?.message });
      return false;
    }
    form.clearErrors('interests');
    field.onChange(data);
    return true;
  }

  function toggleInterest(interest: string): void {
    setInterests(
      includesInterest(interests, interest) ? removeInterest(interests, interest) : [...interests, interest],
    );
  }

  function addTypedInterests(): void {
    if (setInterests([...interests, ...splitInterests(textField.value)])) textField.onChange('');
  }

  const counter = (
    <Text variant="caption" tone="quiet">
      {interests.length}/{LIMITS.interestCount}
    </Text>
  );
  return (
    <View className="gap-2">
      <FieldFrame label="Interests" counter={counter}>
        <View className="flex-row flex-wrap gap-x-2">
          {[...SUGGESTED_INTERESTS, ...customInterests].map((interest) => (
            <Chip
              key={interest}
              label={interest}
              isSelected={includesInterest(interests, interest)}
              onPress={() => toggleInterest(interest)}
            />
          ))}
        </View>
      </FieldFrame>
      <View className="flex-row items-end gap-2">
        <TextField
          label="Another interest"
          className="flex-1"
          value={textField.value}
          submitBehavior="submit"
          onChangeText={textField.onChange}
          onSubmitEditing={addTypedInterests}
        />
        <Button
          label="Add"
          variant="secondary"
          isDisabled={textField.value.trim() === ''}
          onPress={addTypedInterests}
        />
      </View>
      <FieldMessage error={fieldState.error?.message} hint="We suggest people who share your interests." />
    </View>
  );
}
