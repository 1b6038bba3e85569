import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/controls/IconButton';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';
import { BareInput, type BareInputProps } from '@/components/ui/fields/BareInput';
import { FieldFrame, type FieldProps } from '@/components/ui/fields/FieldFrame';
import { getFieldBoxClasses } from '@/components/ui/fields/getFieldBoxClasses';

export interface TextFieldProps
  extends FieldProps, Omit<BareInputProps, 'className' | 'maxLength' | 'secureTextEntry' | 'editable'> {
  value: string;
  /** Shows a counter. Longer input is kept, so that validation can reject it without losing text. */
  characterLimit?: number;
  /** The counter's value. Defaults to the number of code points in `value`. */
  characterCount?: number;
  isPassword?: boolean;
  /** A multiline field starts two lines high instead of four. Either grows with its text. */
  isCompact?: boolean;
  isDisabled?: boolean;
  prefix?: string;
  suffix?: string;
}

export function TextField({
  label,
  hint,
  error,
  className,
  value,
  characterLimit,
  characterCount = Array.from(value).length,
  isPassword = false,
  isCompact = false,
  isDisabled = false,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasError = Boolean(error);
  const multilineClasses = joinClasses(
    'max-h-72 web:[field-sizing:content]',
    isCompact ? 'min-h-[72px]' : 'min-h-28',
  );

  const counter = characterLimit !== undefined && (
    <Text variant="caption" tone={characterCount > characterLimit ? 'danger' : 'quiet'} className="shrink-0">
      {characterCount}/{characterLimit}
    </Text>
  );

  return (
    <FieldFrame label={label} hint={hint} error={error} counter={counter} className={className}>
      <View className={getFieldBoxClasses({ hasError, isDisabled, isFocused })}>
        {prefix !== undefined && (
          <Text tone="secondary" className="-mr-1 pl-3">
            {prefix}
          </Text>
        )}
        <BareInput
          aria-label={label}
          aria-invalid={hasError}
          accessibilityHint={error ?? hint}
          value={value}
          readOnly={isDisabled}
          secureTextEntry={isPassword && !isRevealed}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          className="flex-1 px-3"
          heightClassName={inputProps.multiline ? multilineClasses : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix !== undefined && (
          <Text tone="secondary" className="pr-3">
            {suffix}
          </Text>
        )}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            tone="secondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
