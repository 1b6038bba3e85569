import { use, type ComponentProps, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { colors } from '@/constants/theme';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { SheetContext } from '@/components/ui/sheets/SheetContext';
import { SheetTextInput } from '@/components/ui/sheets/SheetTextInput';

export type BareInputProps = Omit<ComponentProps<typeof TextInput>, 'style'>;

/** A text input with the theme's font and no frame. It works on a screen and inside a Sheet. */
export function BareInput({
  className,
  heightClassName = 'min-h-touch',
  ...inputProps
}: BareInputProps & { heightClassName?: string }): ReactElement {
  const isInsideSheet = use(SheetContext) !== null;
  const Input = isInsideSheet ? SheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accent}
      className={joinClasses(
        'min-w-0 py-2.5 font-sans text-[16px] text-ink web:outline-none',
        heightClassName,
        className,
      )}
      {...inputProps}
    />
  );
}
