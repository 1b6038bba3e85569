import type { ReactElement, Ref } from 'react';
import type { HostInstance } from 'react-native';
import { Icon, type IconName } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';
import { Touchable } from '@/components/ui/primitives/Touchable';
import { FieldFrame, type FieldProps } from '@/components/ui/fields/FieldFrame';
import { getFieldBoxClasses } from '@/components/ui/fields/getFieldBoxClasses';

export interface PickerProps extends FieldProps {
  /** Lets a form focus this field as its first invalid one, rather than a text field further down. */
  ref?: Ref<HostInstance>;
}

interface SelectFieldProps extends PickerProps {
  /** Display text of the selection; `null` or an empty string shows `placeholder`. */
  value: string | null;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

export function SelectField({
  value,
  onPress,
  placeholder = 'Choose',
  icon = 'chevron-down',
  isDisabled = false,
  ref,
  ...field
}: SelectFieldProps): ReactElement {
  const hasValue = value !== null && value !== '';
  const displayText = hasValue ? value : placeholder;
  return (
    <FieldFrame {...field}>
      <Touchable
        ref={ref}
        aria-label={`${field.label}: ${displayText}`}
        disabled={isDisabled}
        onPress={onPress}
        className={joinClasses(
          getFieldBoxClasses({ hasError: Boolean(field.error), isDisabled }),
          'gap-2 px-3 py-2',
        )}
      >
        <Text tone={hasValue ? 'ink' : 'quiet'} className="flex-1">
          {displayText}
        </Text>
        <Icon name={icon} size={18} tone="secondary" />
      </Touchable>
    </FieldFrame>
  );
}
