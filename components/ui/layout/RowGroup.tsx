import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/primitives/Text';
import { Divider } from '@/components/ui/layout/Divider';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  /** Set to `radiogroup` when the children are ChoiceRows. */
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** A bordered group of rows with a divider between each pair. */
export function RowGroup({ title, footnote, role = 'group', children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="label" tone="secondary">
          {title}
        </Text>
      ) : null}
      <View role={role} aria-label={title} className="overflow-hidden rounded-md border border-line bg-page">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className="ml-4" />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote ? (
        <Text variant="small" tone="secondary">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
