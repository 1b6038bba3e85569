import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A view that screen readers can enter only while `isActive`. */
export function FocusLayer({ isActive, ...viewProps }: ViewProps & { isActive: boolean }): ReactElement {
  return <View collapsable={false} aria-hidden={!isActive} {...viewProps} />;
}
