import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { brandMark, PLANE_PATH } from '@/constants/brandMark';
import { colors } from '@/constants/theme';
import { Text } from '@/components/ui/primitives/Text';

const STROKE = {
  fill: 'none',
  stroke: colors.page,
  strokeWidth: brandMark.strokeWidth,
  strokeLinecap: 'round',
} as const;

/** The app icon beside the wordmark. */
export function Logo({ isLarge = false }: { isLarge?: boolean }): ReactElement {
  const markSize = isLarge ? 52 : 32;
  return (
    <View accessible role="img" aria-label="Valisa" className="flex-row items-center gap-2.5">
      <Svg width={markSize} height={markSize} viewBox={`0 0 ${brandMark.size} ${brandMark.size}`}>
        <Rect
          width={brandMark.size}
          height={brandMark.size}
          rx={brandMark.cornerRadius}
          fill={colors.accent}
        />
        <Path d={brandMark.arcPath} strokeDasharray={brandMark.dashPattern} {...STROKE} />
        <Circle {...brandMark.origin} {...STROKE} />
        <Circle {...brandMark.destination} fill={colors.page} />
        <Path d={PLANE_PATH} transform={brandMark.planeTransform} fill={colors.page} />
      </Svg>
      <Text variant={isLarge ? 'display' : 'title'} tone="accent" isHeading={false} allowFontScaling={false}>
        Valisa
      </Text>
    </View>
  );
}
