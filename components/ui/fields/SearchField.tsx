import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Icon } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { BareInput, type BareInputProps } from '@/components/ui/fields/BareInput';

interface SearchFieldProps extends BareInputProps {
  /** Accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, className, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <View
      className={joinClasses('min-h-control flex-row items-center rounded-full bg-fill pl-4 pr-1', className)}
    >
      <Icon name="search-outline" tone="secondary" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="flex-1 px-2"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear text"
          tone="quiet"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
