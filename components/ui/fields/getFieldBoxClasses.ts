import { joinClasses } from '@/components/ui/primitives/joinClasses';

interface FieldBoxState {
  hasError: boolean;
  isDisabled: boolean;
  isFocused?: boolean;
}

export function getFieldBoxClasses({ hasError, isDisabled, isFocused = false }: FieldBoxState): string {
  const validBorderClass = isFocused ? 'border-accent' : 'border-line';
  return joinClasses(
    'min-h-control flex-row items-center rounded-sm border-[1.5px]',
    hasError ? 'border-danger' : validBorderClass,
    isDisabled ? 'bg-fill' : 'bg-page',
  );
}
