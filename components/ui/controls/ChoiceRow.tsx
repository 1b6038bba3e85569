import type { ReactElement } from 'react';
import { RowContent, type RowContentProps } from '@/components/ui/layout/RowContent';
import { Icon } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Touchable } from '@/components/ui/primitives/Touchable';

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ChoiceRow({
  isSelected,
  onPress,
  isDisabled = false,
  ...content
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={joinClasses(
        'min-h-header flex-row items-center gap-3 px-4 py-3',
        isDisabled && 'opacity-40',
      )}
    >
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        tone={isSelected ? 'accent' : 'outline'}
      />
    </Touchable>
  );
}
