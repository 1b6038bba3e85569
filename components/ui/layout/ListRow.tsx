import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Touchable } from '@/components/ui/primitives/Touchable';
import { RowContent, type RowContentProps } from '@/components/ui/layout/RowContent';

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Must not be a control when `onPress` is set. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  value,
  trailing,
  onPress,
  isDisabled = false,
  ...content
}: ListRowProps): ReactElement {
  const rowClasses = joinClasses(
    'min-h-header flex-row items-center gap-3 px-4 py-3',
    isDisabled && 'opacity-40',
  );
  const cells = (
    <>
      <RowContent {...content} value={value} />
      {trailing ? <View className="max-w-[50%]">{trailing}</View> : null}
    </>
  );
  if (!onPress) return <View className={rowClasses}>{cells}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={onPress} className={rowClasses}>
      {cells}
      <Icon name="chevron-forward" size={16} tone="outline" />
    </Touchable>
  );
}
