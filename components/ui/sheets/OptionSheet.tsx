import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ui/controls/ChoiceRow';
import { SearchField } from '@/components/ui/fields/SearchField';
import type { IconName } from '@/components/ui/primitives/Icon';
import { Text } from '@/components/ui/primitives/Text';
import { Sheet } from '@/components/ui/sheets/Sheet';

export interface SheetOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Option extends SheetOption> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option[];
  selectedValue: string | null;
  /** `onClose` is called right after it. */
  onSelect: (option: Option) => void;
  /** Adds a search field and virtualises the list. The caller filters `options` by `query`. */
  search?: { label: string; query: string; onChange: (query: string) => void };
  emptyMessage?: string;
  footer?: ReactNode;
}

export function OptionSheet<Option extends SheetOption>({
  options,
  selectedValue,
  onSelect,
  search,
  emptyMessage = 'Nothing matches. Try another spelling.',
  ...sheet
}: OptionSheetProps<Option>): ReactElement {
  function renderOption(option: Option): ReactElement {
    return (
      <ChoiceRow
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        isSelected={option.value === selectedValue}
        onPress={() => {
          onSelect(option);
          sheet.onClose();
        }}
      />
    );
  }

  if (!search) {
    return (
      <Sheet {...sheet}>
        <View role="radiogroup" className="-mx-4">
          {options.map((option) => (
            <View key={option.value}>{renderOption(option)}</View>
          ))}
        </View>
      </Sheet>
    );
  }

  return (
    <Sheet {...sheet} body="fixed">
      <SearchField
        label={search.label}
        value={search.query}
        onChangeText={search.onChange}
        className="mx-4 mb-2"
      />
      <FlashList
        // A new query remounts the list, which resets the scroll offset to the best match.
        key={search.query}
        data={options}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text tone="secondary" className="p-8 text-center">
            {emptyMessage}
          </Text>
        }
      />
    </Sheet>
  );
}
