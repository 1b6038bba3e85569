import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ComponentProps, ComponentType } from 'react';
import type { TextInput } from 'react-native';

cssInterop(BottomSheetTextInput, { className: 'style' });

/**
 * Reports its focus to the enclosing sheet, which then moves above the keyboard. The cast corrects the
 * library's `ref` type, which names the component instead of its instance.
 */
export const SheetTextInput = BottomSheetTextInput as ComponentType<ComponentProps<typeof TextInput>>;
