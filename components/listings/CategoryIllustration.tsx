import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { CATEGORY_DRAWINGS } from '@/components/listings/categoryDrawings';
import { joinClasses } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { CategoryId } from '@/data/categories';

const BACKGROUND_CLASSES = {
  accent: 'bg-accent-wash',
  danger: 'bg-danger-wash',
  success: 'bg-success-wash',
  warning: 'bg-warning-wash',
} as const;

interface CategoryIllustrationProps {
  category: CategoryId;
  /** Must set the size. */
  className: string;
}

export function CategoryIllustration({ category, className }: CategoryIllustrationProps): ReactElement {
  const { tone, body, solid, lines } = CATEGORY_DRAWINGS[category];
  return (
    <View aria-hidden className={joinClasses('overflow-hidden', BACKGROUND_CLASSES[tone], className)}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle cx={50} cy={50} r={39} fill={colors.page} opacity={0.55} />
        <G stroke={colors[tone]} strokeWidth={1.3} strokeLinecap="round" strokeLinejoin="round">
          <Path d={body} fill={colors.page} />
          <Path d={solid} fill={colors[tone]} />
          <Path d={lines} fill="none" />
        </G>
      </Svg>
    </View>
  );
}
